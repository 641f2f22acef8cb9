import { ListAndEditor, ListPage, useUsedBy } from '@/features/editor';
import { useStrings } from '@/i18n';
import { AgreementEditor } from './agreement-editor';
import { strings } from './strings';

function Agreements() {
  const t = useStrings(strings);
  const usedBy = useUsedBy('agreementIds');
  return (
    <ListAndEditor
      resource="agreements"
      icon="document"
      words={t}
      columns={[
        { key: 'title', title: t('name'), text: (agreement) => agreement.title, flex: 2 },
        {
          key: 'version',
          title: t('version'),
          text: (agreement) => t('versionNumber', { number: agreement.version }),
          rank: (agreement) => agreement.version,
        },
        { key: 'used', title: t('usedBy'), text: usedBy, flex: 2, phone: 'hidden' },
      ]}
      editor={(slot) => <AgreementEditor slot={slot} />}
    />
  );
}

export function AgreementsScreen() {
  const t = useStrings(strings);
  return (
    <ListPage title={t('title')} subtitle={t('subtitle')}>
      <Agreements />
    </ListPage>
  );
}
