import { type Directory, SYNC_HOURS, type SyncRun } from '@visitor-sign/core/directory';
import { useState } from 'react';
import { formatDateTime, showError } from '@/features/console';
import { Section } from '@/features/editor';
import { figure } from '@/features/imports';
import { useSession } from '@/features/session';
import { Button, Notice, Row, Select, Stack, Text } from '@/ui';
import { useDirectoryCall } from './queries';
import { t } from './strings';
import { SyncDialog } from './sync-dialog';

const OFF = 'off';
const SCHEDULES = [
  { value: OFF, label: t('never') },
  ...SYNC_HOURS.map((count) => ({ value: String(count), label: t('every', { count }) })),
];

function LastRun({ run, onOpen }: { run: SyncRun; onOpen(): void }) {
  const { failure, changes } = run;
  const title = t('lastRun', { time: formatDateTime(run.at) });
  if (!changes)
    return (
      <Notice tone="danger" title={title} message={t('nothingChanged', { reason: failure?.message ?? '' })} />
    );
  const { added, changed, removed, withheld } = changes;
  const message = withheld.count
    ? t('withheld', { count: withheld.count, number: figure(withheld.count) })
    : t('summary', {
        added: figure(added.count),
        changed: figure(changed.count),
        removed: figure(removed.count),
      });
  return (
    <Notice
      tone={withheld.count ? 'caution' : 'info'}
      title={title}
      message={message}
      action={{ label: t('report'), onPress: onOpen }}
    />
  );
}

export function SyncSection({ stored, unsaved }: { stored: Directory; unsaved: boolean }) {
  const { ldapVerifiedAt, everyHours, nextSyncAt, lastRun } = stored;
  const isOwner = useSession().can('owner');
  const schedule = useDirectoryCall<Directory>('put', '/schedule');
  const preview = useDirectoryCall<SyncRun>('post', '/sync');
  const [shown, setShown] = useState<SyncRun>();
  const hindrance = (!isOwner && t('ownersOnly')) || (!ldapVerifiedAt && !everyHours && t('testFirst'));
  const next = nextSyncAt && t('next', { time: formatDateTime(nextSyncAt) });
  return (
    <Section title={t('sync')} hint={t('syncHint')}>
      <Stack gap="xs">
        <Row gap="md" align="end">
          <Stack grow>
            <Select
              label={t('schedule')}
              options={SCHEDULES}
              value={String(everyHours ?? OFF)}
              disabled={Boolean(hindrance) || schedule.isPending}
              onChange={(value) =>
                schedule.mutate({ everyHours: value === OFF ? null : Number(value) }, { onError: showError })
              }
            />
          </Stack>
          <Button
            variant="secondary"
            label={t('preview')}
            disabled={Boolean(hindrance) || unsaved}
            busy={preview.isPending}
            onPress={() => preview.mutate({ dryRun: true }, { onSuccess: setShown, onError: showError })}
          />
        </Row>
        {hindrance || next ? <Text variant="hint">{hindrance || next}</Text> : null}
      </Stack>
      {lastRun && <LastRun run={lastRun} onOpen={() => setShown(lastRun)} />}
      {shown && <SyncDialog run={shown} onRun={setShown} onClose={() => setShown(undefined)} />}
    </Section>
  );
}
