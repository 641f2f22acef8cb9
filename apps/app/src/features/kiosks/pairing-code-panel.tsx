import type { Kiosk, KioskWithCode } from '@visitor-sign/core/kiosks';
import { phoneObstacle } from '@visitor-sign/core/phone';
import { MINUTE } from '@visitor-sign/core/time';
import { Linking } from 'react-native';
import { needsServerAddress } from '@/api';
import { errorMessage, useAction, useNow } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, makeStyles, Notice, QrCode, Row, Stack, Text } from '@/ui';
import { strings } from './strings';

const QR_SIZE = 148;

/** A kiosk's one-use code, as text and as a link in a QR code. Only the answer that made a code holds it. */
export function PairingCodePanel({ kiosk }: { kiosk: Kiosk | KioskWithCode }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { api } = useSession();
  const now = useNow();
  const renew = useAction('kiosks', (client, accountPath, id: string) =>
    client.post<KioskWithCode>(`${accountPath}/kiosks/${id}/code`),
  );
  const coded = renew.data ?? ('pairingCode' in kiosk ? kiosk : undefined);
  const left = coded ? Date.parse(coded.pairingCodeExpiresAt) - Math.max(now, Date.now()) : 0;
  const newCode = {
    label: t('newCode'),
    icon: 'refresh',
    busy: renew.isPending,
    onPress: () => renew.mutate(kiosk.id),
  } as const;
  const failure = renew.error && <Notice tone="danger" message={errorMessage(renew.error)} />;

  if (!coded || left <= 0) {
    return (
      <Stack gap="sm">
        <Notice icon="qr" message={t(coded ? 'expired' : 'noCode')} action={newCode} />
        {failure}
      </Stack>
    );
  }

  const address = coded.kioskUrl ?? api.url('/kiosk');
  const link = `${address}?code=${coded.pairingCode}`;
  return (
    <Stack gap="md" pad="lg" style={styles.panel}>
      <Row gap="lg" wrap justify="center">
        <QrCode value={link} size={QR_SIZE} label={t('pairingQr')} />
        <Stack gap="xs" style={styles.words}>
          <Text variant="caps">{t('pairingCode')}</Text>
          <Text selectable live testID="pairing-code" variant="strong" tabular style={styles.code}>
            {coded.pairingCode}
          </Text>
          <Text selectable>{t('pairingSteps', { address })}</Text>
          <Text variant="hint">{t('expires', { count: Math.ceil(left / MINUTE) })}</Text>
        </Stack>
      </Row>
      {phoneObstacle(link) === 'loopback' && <Text variant="hint">{t('loopback')}</Text>}
      <Row gap="sm" wrap>
        {!needsServerAddress && (
          <Button
            variant="secondary"
            small
            icon="tablet"
            label={t('useBrowser')}
            onPress={() => void Linking.openURL(api.url('/kiosk', { code: coded.pairingCode }))}
          />
        )}
        <Button variant="quiet" small {...newCode} />
      </Row>
      {failure}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, type }) => ({
  panel: { borderWidth: 1, borderRadius: radius, borderColor: colors.brass },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  code: { fontSize: type.title.fontSize, lineHeight: type.title.lineHeight, letterSpacing: 3 },
}));
