import { type InviteeFile, sample } from '@visitor-sign/core/imports';
import { type Invitee, MAX_INVITEES } from '@visitor-sign/core/invitations';
import { useState } from 'react';
import { formatDay } from '@/features/console';
import { Button, Dialog, Notice, Row, Select } from '@/ui';
import { ChangeLists } from './change-lists';
import { FileStep } from './file-step';
import { t } from './strings';
import { useFilePreview } from './use-file-preview';

interface Props {
  /** With the day that the file gives these people, if it gives one. */
  onPick(invitees: Invitee[], day: string | null): void;
  onClose(): void;
}

const UNDATED = 'undated';

export function InviteesFromFile({ onPick, onClose }: Props) {
  const reading = useFilePreview<InviteeFile>('pre-auths/import');
  const [picked, setPicked] = useState<string>();
  const all = reading.preview.data?.people ?? [];
  const on = (day?: string) => all.filter((person) => (person.day ?? UNDATED) === day);
  const days = [...new Set(all.map(({ day }) => day ?? UNDATED))].sort();
  const day = days.find((one) => one === picked) ?? days[0];
  const people = on(day);
  const tooMany = people.length > MAX_INVITEES;

  const add = () => {
    onPick(people, people[0]?.day ?? null);
    onClose();
  };
  const actions = reading.preview.data && (
    <>
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      <Button
        label={t('inviteAdd', { count: people.length })}
        disabled={people.length === 0 || tooMany || !reading.current}
        onPress={add}
      />
    </>
  );
  const dayOptions = days.map((value) => ({
    value,
    label: value === UNDATED ? t('noDay') : formatDay(value),
    detail: t('people', { count: on(value).length }),
  }));
  const added = sample(people, ({ name, email, company }) => ({
    name: name ?? email,
    details: company ? [email, company] : [email],
    changes: [],
  }));
  return (
    <Dialog open wide title={t('inviteTitle')} onClose={onClose} actions={actions}>
      <FileStep reading={reading} columns={t('inviteColumns')}>
        {({ problems }) => (
          <>
            {days.length > 1 && (
              <Select label={t('whichDay')} options={dayOptions} value={day ?? null} onChange={setPicked} />
            )}
            {tooMany && <Notice tone="danger" message={t('tooMany', { most: MAX_INVITEES })} />}
            <ChangeLists report={{ added, problems }} />
          </>
        )}
      </FileStep>
    </Dialog>
  );
}

export function FromFileButton({ onPress }: { onPress(): void }) {
  return (
    <Row>
      <Button variant="secondary" small icon="upload" label={t('inviteOpen')} onPress={onPress} />
    </Row>
  );
}
