import type { StaffMember } from '@visitor-sign/core/kiosks';
import { isWaiting } from '@visitor-sign/core/queue';
import { localTime, tableOffsets } from '@visitor-sign/core/time';
import { useState } from 'react';
import { leaveKioskMode, unpair } from '@/features/device';
import { DeviceChecks } from '@/features/device-checks';
import { retryParked, useQueue, wakeSender } from '@/features/queue';
import { useStrings } from '@/i18n';
import { Button, ConfirmDialog, Notice, Row, Text } from '@/ui';
import { EmergencyActions } from '../emergency/staff-actions';
import { Question } from '../question';
import type { SceneProps } from '../scenes';
import { strings } from './strings';

const PARKED_SHOWN = 5;

export function StaffMenu({
  config: { kiosk, building, entryPoint },
  onHome,
  member,
}: SceneProps & { member: StaffMember }) {
  const t = useStrings(strings);
  const { entries } = useQueue();
  const [confirming, setConfirming] = useState(false);
  const [failure, setFailure] = useState<string>();
  const parked = entries.filter((entry) => !isWaiting(entry, building.id));
  const waiting = entries.length - parked.length;
  const timeOf = (at: number) => localTime(tableOffsets(building.offsets), at).format('D MMM, HH:mm');

  function confirmUnpair() {
    setConfirming(false);
    unpair().then(
      (unpaired) => unpaired || setFailure(t('unpairRefused')),
      () => setFailure(t('unpairFailed')),
    );
  }

  const footer = (
    <Row gap="sm" justify="between" wrap>
      <Button variant="secondary" small icon="door" label={t('leave')} onPress={leaveKioskMode} />
      <Button
        variant="secondary"
        small
        icon="plug"
        label={t('unpair')}
        onPress={() => (entries.length > 0 ? setFailure(t('unpairRefused')) : setConfirming(true))}
      />
    </Row>
  );
  const sync = <Button variant="secondary" small icon="refresh" label={t('syncNow')} onPress={wakeSender} />;
  const retry = {
    label: t('retry'),
    onPress: () => void retryParked().catch(() => setFailure(t('retryFailed'))),
  };
  return (
    <Question title={kiosk.label} onBack={onHome} aside={sync} failure={failure} footer={footer}>
      <EmergencyActions member={member} />
      {parked.length > 0 && (
        <Notice tone="caution" title={t('parked', { count: parked.length })} action={retry}>
          {parked.slice(0, PARKED_SHOWN).map(({ seq, kind, at, refusal }) => (
            <Text key={seq} variant="hint">
              {t('parkedLine', {
                kind: t(kind),
                time: timeOf(at),
                reason: refusal?.message ?? t('otherBuilding'),
              })}
            </Text>
          ))}
          {parked.length > PARKED_SHOWN && (
            <Text variant="hint">{t('parkedMore', { count: parked.length - PARKED_SHOWN })}</Text>
          )}
        </Notice>
      )}
      <DeviceChecks {...{ building, entryPoint, waiting, timeOf }} />
      <ConfirmDialog
        open={confirming}
        danger
        title={t('unpairTitle')}
        message={t('unpairMessage')}
        confirmLabel={t('unpair')}
        onConfirm={confirmUnpair}
        onCancel={() => setConfirming(false)}
      />
    </Question>
  );
}
