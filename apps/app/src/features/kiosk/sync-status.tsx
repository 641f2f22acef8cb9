import { isWaiting } from '@visitor-sign/core/queue';
import { useEffect, useRef } from 'react';
import { useDevice } from '@/features/device';
import { useQueue } from '@/features/queue';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Icon, Row, Text } from '@/ui';
import { strings } from './strings';

/** Says nothing while all is well, since a visitor has no use for it. */
export function SyncStatus() {
  const t = useStrings(strings);
  const offline = useDevice((device) => device.offline);
  const buildingId = useDevice((device) => device.config?.building.id ?? '');
  const waiting = useQueue(({ entries }) => entries.some((entry) => isWaiting(entry, buildingId)));
  const behind = useRef(false);
  useEffect(() => {
    if (offline && waiting) behind.current = true;
    if (waiting || !behind.current) return;
    behind.current = false;
    toast(t('caughtUp'), 'done');
  }, [offline, waiting, t]);

  const text = offline ? t('offline') : waiting ? t('sending') : null;
  return (
    <Row role="status" gap="sm" style={{ flexShrink: 1 }}>
      {text && (
        <>
          <Icon name={offline ? 'offline' : 'refresh'} tone="muted" />
          <Text variant="hint">{text}</Text>
        </>
      )}
    </Row>
  );
}
