import { phoneObstacle } from '@visitor-sign/core/phone';
import { useState } from 'react';
import { getServerAddress } from '@/api';
import { PageSection } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, Dialog, Notice, QrCode, Row, Stack, Text } from '@/ui';
import { strings } from './strings';

/** Its code waits behind a button, so that a kiosk's camera sees only the pass on this page. */
export function PhoneApp() {
  const t = useStrings(strings);
  const [open, setOpen] = useState(false);
  const address = getServerAddress();
  return (
    <PageSection title={t('app')} hint={t('appHint')}>
      <Row>
        <Button variant="secondary" small icon="qr" label={t('setUpApp')} onPress={() => setOpen(true)} />
      </Row>
      <Dialog open={open} title={t('setUpApp')} onClose={() => setOpen(false)}>
        <Text>{t('appSteps')}</Text>
        <Stack gap="sm" align="center">
          <QrCode value={`${address}/admin`} label={t('appCode', { address })} />
          <Text variant="hint" selectable>
            {address}
          </Text>
        </Stack>
        {phoneObstacle(address) === 'loopback' && <Notice tone="caution" message={t('appLoopback')} />}
      </Dialog>
    </PageSection>
  );
}
