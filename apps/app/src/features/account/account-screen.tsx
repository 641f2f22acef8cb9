import { zodResolver } from '@hookform/resolvers/zod';
import { accountInput } from '@visitor-sign/core/accounts';
import { useForm } from 'react-hook-form';
import {
  applyServerError,
  ConsolePage,
  Copyable,
  FormError,
  formatDateTime,
  PageSection,
  useAction,
} from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, makeStyles, Row, Stack } from '@/ui';
import { FormTextField } from '@/ui/form';
import { strings } from './strings';

export function AccountScreen() {
  const t = useStrings(strings);
  const styles = useStyles();
  const { account } = useSession().me;
  return (
    <ConsolePage
      title={t('title')}
      subtitle={t('since', { at: formatDateTime(account.createdAt) })}
      least="owner"
    >
      <Stack gap="lg" style={styles.column}>
        <NameForm name={account.name} />
        <PageSection title={t('api')} hint={t('apiHint')}>
          <Copyable text={account.id} />
        </PageSection>
      </Stack>
    </ConsolePage>
  );
}

function NameForm({ name }: { name: string }) {
  const t = useStrings(strings);
  const form = useForm({ resolver: zodResolver(accountInput), values: { name } });
  const rename = useAction('users', (api, accountPath, body: object) => api.patch(accountPath, body));
  const save = form.handleSubmit((body) =>
    rename.mutateAsync(body).then(
      () => toast(t('saved')),
      (error) => applyServerError(form, error),
    ),
  );
  const submit = () => void save();
  const { isSubmitting, isDirty } = form.formState;
  return (
    <PageSection title={t('name')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('company')}
        hint={t('companyHint')}
        onSubmit={submit}
      />
      <FormError form={form} />
      <Row>
        <Button label={t('save')} busy={isSubmitting} disabled={!isDirty} onPress={submit} />
      </Row>
    </PageSection>
  );
}

const useStyles = makeStyles(() => ({ column: { maxWidth: 560 } }));
