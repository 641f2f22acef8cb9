import type { Refusal } from '@visitor-sign/core/diagnostics';
import { ConsolePage, formatDateTime, line, RuledRow } from '@/features/console';
import { PrinterHealth } from '@/features/printing';
import { useStrings } from '@/i18n';
import { Text } from '@/ui';
import { Backups } from './backups';
import { Delivery } from './delivery';
import { KioskHealth } from './kiosk-health';
import { Latest } from './latest';
import { MessageRow } from './message-row';
import { Network } from './network';
import { strings } from './strings';

export function DiagnosticsScreen() {
  const t = useStrings(strings);
  return (
    <ConsolePage title={t('title')} subtitle={t('subtitle')} least="reception">
      <Latest
        resource="notifications"
        query={{ status: 'failed' }}
        title={t('failedTitle')}
        hint={t('failedHint')}
        empty={t('noneFailed')}
      >
        {(message) => <MessageRow key={message.id} message={message} linkToVisit />}
      </Latest>
      <KioskHealth />
      <PrinterHealth />
      <Network />
      <Backups />
      <Delivery />
      <Latest
        resource="notifications"
        query={{ status: 'waiting' }}
        title={t('waitingTitle')}
        hint={t('waitingHint')}
        empty={t('noneWaiting')}
      >
        {(message) => <MessageRow key={message.id} message={message} linkToVisit />}
      </Latest>
      <Latest resource="refusals" title={t('refusals')} hint={t('refusalsHint')} empty={t('noRefusals')}>
        {(refusal) => <RefusalRow key={refusal.id} refusal={refusal} />}
      </Latest>
    </ConsolePage>
  );
}

function RefusalRow({ refusal }: { refusal: Refusal }) {
  const t = useStrings(strings);
  return (
    <RuledRow>
      <Text>{refusal.message}</Text>
      <Text variant="hint" tabular selectable>
        {line(refusal.actor, formatDateTime(refusal.at), refusal.action)}
      </Text>
      <Text tone="muted">{t(refusal.code === 'not_permitted' ? 'refusalRole' : 'refusalFact')}</Text>
    </RuledRow>
  );
}
