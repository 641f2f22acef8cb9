import type { Poster, PosterLink } from '@visitor-sign/core/phone';
import { Loaded, showError, useAccountQuery, useList } from '@/features/console';
import { PhoneWarning } from '@/features/kiosks';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { printPage } from '@/platform/print';
import { Button, Notice, QrCode, Row, Stack, Text } from '@/ui';
import { posterPage } from './poster-page';
import { strings } from './strings';

const CODE_SIDE = 168;

export function PosterCode({ poster }: { poster: Poster }) {
  const t = useStrings(strings);
  const { account } = useSession().me;
  const link = useAccountQuery<PosterLink>('posters', `posters/${poster.id}/link`);
  const entryPoint = useList('entry-points').data?.find(({ id }) => id === poster.entryPointId);
  const building = useList('buildings').data?.find(({ id }) => id === entryPoint?.buildingId);
  const place = [building?.name, entryPoint?.name].filter(Boolean).join(' · ');
  const print = (url: string) =>
    printPage(poster.label, posterPage({ accountName: account.name, place, url })).catch(showError);
  return (
    <Loaded query={link}>
      {({ url }) => (
        <Stack gap="md">
          <Row gap="lg">
            <QrCode value={url} size={CODE_SIDE} label={t('code')} />
            <Stack grow gap="md" align="start">
              <Text variant="hint">{t('lasting')}</Text>
              <Button variant="secondary" icon="printer" label={t('print')} onPress={() => void print(url)} />
            </Stack>
          </Row>
          {building?.phoneSignIn === false && <Notice tone="caution" message={t('switchedOff')} />}
          <PhoneWarning link={url} />
        </Stack>
      )}
    </Loaded>
  );
}
