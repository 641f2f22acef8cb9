import { endAction, type Ongoing, type RollCallRow } from '@visitor-sign/core/emergency';
import { toIso } from '@visitor-sign/core/time';
import { useEffect, useState } from 'react';
import { formatAgo, formatRecent, useNow } from '@/features/console';
import { Button, ConfirmDialog, Icon, type IconName, Notice, Row, Text, useTheme } from '@/ui';
import { nameOf } from './describe';
import { t } from './strings';
import { useAct } from './use-act';
import type { RollCallProps, Warden } from './warden';

/** A start that the server has not answered for this long is treated like one made offline. */
const PATIENCE_MS = 2500;
const TEXTS_SHOWN = 2;

/** Says so for as long as the server has not confirmed that it is messaging people. */
export function UnsentNotice({ ongoing, offline }: { ongoing: Ongoing; offline: boolean }) {
  const unsent = ongoing.status === 'unsent';
  // On a phone, the room is needed for the list.
  const brief = useTheme().compact;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!unsent) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [unsent]);
  if (ongoing.status === 'unconfirmed')
    return <Notice tone="danger" title={t('unsent')} message={t('askStaff')} />;
  if (!unsent || !(offline || slow)) return null;
  return <Notice tone="danger" title={t('unsent')} message={brief ? undefined : t('unsentDetail')} />;
}

function LateNotice({ warden, ongoing }: RollCallProps) {
  const { save, failed } = useAct(warden);
  const [asking, setAsking] = useState(false);
  const { id, message, drill, evacuate } = ongoing;
  function raise() {
    setAsking(false);
    void save({ kind: 'emergencyStart', message, drill, evacuate, confirms: id });
  }
  return (
    <Notice tone="caution" title={t('late')} message={t(failed ? 'notSaved' : 'lateDetail')}>
      <Row gap="sm" padY="xs" wrap>
        <Button small variant="danger" label={t('raise')} onPress={() => setAsking(true)} />
        <Button
          small
          variant="secondary"
          label={t('close')}
          onPress={() => void save(endAction(ongoing, warden.offline))}
        />
      </Row>
      <ConfirmDialog
        open={asking}
        danger
        title={t('raiseTitle')}
        message={t('raiseMessage')}
        confirmLabel={t('raise')}
        onConfirm={raise}
        onCancel={() => setAsking(false)}
      />
    </Notice>
  );
}

function Caveat({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row role="status" gap="sm">
      <Icon name={icon} tone="caution" />
      <Text variant="hint" tone="caution">
        {text}
      </Text>
    </Row>
  );
}

/** How far the list can be trusted. */
export function Caveats({ warden: { list, offline, refused, now } }: { warden: Warden }) {
  useNow();
  const when = (iso: string) => formatRecent(iso, now(), list.building);
  const asOf = toIso(list.asOf);
  const kiosks = list.silentKiosks
    .map(({ label, lastSeenAt }) =>
      lastSeenAt ? t('silentSince', { label, time: when(lastSeenAt) }) : label,
    )
    .join(', ');
  return (
    <>
      {offline && (
        <Caveat icon="offline" text={t('offline', { time: when(asOf), ago: formatAgo(asOf, now()) })} />
      )}
      {list.restoredFrom !== undefined && (
        <Caveat icon="warning" text={t('restored', { time: when(toIso(list.restoredFrom)) })} />
      )}
      {kiosks ? <Caveat icon="tablet" text={t('silent', { kiosks })} /> : null}
      {refused > 0 && <Caveat icon="warning" text={t('refused', { count: refused })} />}
    </>
  );
}

type NoticesProps = RollCallProps & { safe: RollCallRow[]; onRead: (row: RollCallRow) => void };

export function Notices({ warden, ongoing, safe, onRead }: NoticesProps) {
  // Nobody watches the safe list, so its unread texts are brought forward.
  const unread = safe.filter(({ attention }) => attention).slice(0, TEXTS_SHOWN);
  return (
    <>
      {ongoing.status === 'unconfirmed' ? (
        <LateNotice warden={warden} ongoing={ongoing} />
      ) : (
        <UnsentNotice ongoing={ongoing} offline={warden.offline} />
      )}
      {unread.map((row) => {
        const text = row.heads.flatMap((mark) => (mark.attention ? (mark.text ?? []) : [])).join(' · ');
        const action = { label: t('read'), onPress: () => onRead(row) };
        return (
          <Notice
            key={row.person.id}
            tone="danger"
            icon="message"
            message={t('wrote', { name: nameOf(row.person), text })}
            action={action}
          />
        );
      })}
      <Caveats warden={warden} />
    </>
  );
}
