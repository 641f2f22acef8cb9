import type { Person } from '@visitor-sign/core/people';
import { useState } from 'react';
import { errorMessage, Loaded, RuledRow, useAction, useList } from '@/features/console';
import { Section, useSettledText } from '@/features/editor';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, ChoiceRow, ConfirmDialog, Dialog, Notice, Row, Stack, Text, TextField } from '@/ui';
import { detailsOf, fullyNamed } from './describe';
import { strings } from './strings';

const SHOWN = 7;

type Picking = { person: Person; onPick(duplicate: Person): void };

function Finder({ person, onPick }: Picking) {
  const t = useStrings(strings);
  const [typed, setTyped] = useState('');
  const found = useList('people', { q: useSettledText(typed.trim()), limit: SHOWN });
  return (
    <>
      <TextField kind="search" label={t('mergeSearch')} value={typed} onChange={setTyped} autoFocus />
      <Loaded query={found}>
        {(people) => {
          const others = people.filter(({ id }) => id !== person.id);
          if (others.length === 0) return <Text tone="muted">{t('mergeNone')}</Text>;
          return (
            <Stack>
              {others.map((other) => (
                <ChoiceRow
                  key={other.id}
                  label={other.name}
                  detail={detailsOf(other)}
                  onPress={() => onPick(other)}
                />
              ))}
            </Stack>
          );
        }}
      </Loaded>
    </>
  );
}

function MergeQuestion({
  person,
  duplicate,
  onDone,
  onCancel,
}: {
  person: Person;
  duplicate: Person;
  onDone(): void;
  onCancel(): void;
}) {
  const t = useStrings(strings);
  const merge = useAction('people', (api, accountPath, duplicateId: string) =>
    api.post(`${accountPath}/people/${person.id}/merge`, { duplicateId }),
  );
  function onSuccess() {
    toast(t('merged'), 'done');
    onDone();
  }
  return (
    <ConfirmDialog
      open
      title={t('mergeQuestion')}
      message={t('mergeMessage', { duplicate: fullyNamed(duplicate), kept: fullyNamed(person) })}
      confirmLabel={t('merge')}
      busy={merge.isPending}
      onConfirm={() => merge.mutate(duplicate.id, { onSuccess })}
      onCancel={onCancel}
    >
      {merge.error && <Notice tone="danger" message={errorMessage(merge.error)} />}
    </ConfirmDialog>
  );
}

export function Merging({ person, lookalikes }: { person: Person; lookalikes: Person[] }) {
  const t = useStrings(strings);
  const [finding, setFinding] = useState(false);
  const [duplicate, setDuplicate] = useState<Person>();
  const drop = () => setDuplicate(undefined);
  function finish() {
    drop();
    setFinding(false);
  }
  const question = duplicate && <MergeQuestion {...{ person, duplicate }} onDone={finish} onCancel={drop} />;
  return (
    <Section title={t('duplicates')} hint={t(lookalikes.length > 0 ? 'lookalikes' : 'noLookalikes')}>
      <Stack>
        {lookalikes.map((other) => (
          <RuledRow
            key={other.id}
            actions={
              <Button
                variant="secondary"
                small
                label={t('merge')}
                spokenLabel={t('mergeOne', { name: other.name })}
                onPress={() => setDuplicate(other)}
              />
            }
          >
            <Text variant="strong">{other.name}</Text>
            <Text variant="hint">{detailsOf(other)}</Text>
          </RuledRow>
        ))}
        <Row>
          <Button
            variant="quiet"
            small
            icon="search"
            label={t('mergeOther')}
            onPress={() => setFinding(true)}
          />
        </Row>
      </Stack>
      {/* iOS shows a dialog over another only if it is nested in it. */}
      <Dialog open={finding} title={t('mergeTitle', { name: person.name })} onClose={finish}>
        <Finder person={person} onPick={setDuplicate} />
        {question}
      </Dialog>
      {!finding && question}
    </Section>
  );
}
