import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStrings } from '@/i18n';
import { Button, Select, Stack, Text } from '@/ui';
import { deliverWaiting } from '../sitting/delivery';
import { recall } from '../sitting/open-sitting';
import { type Entry, isOver, putEntry, putMemory, type Sitting } from '../sitting/sitting';
import { IssuedPass } from './issued-pass';
import { strings } from './strings';
import { Undelivered } from './undelivered';

const nameOf = ({ unsent, issued }: Entry) => unsent?.person?.name ?? issued?.pass.name;

async function startAgain(sitting: Sitting): Promise<void> {
  const { store } = sitting;
  await recall(sitting);
  const past = store.getState().entries;
  store.setState(({ memory }) => ({ view: memory?.earlier ? 'home' : 'steps', entries: [] }));
  for (const { id } of past) void putEntry(sitting, id, undefined);
}

function Others({ sitting, entries }: { sitting: Sitting; entries: Entry[] }) {
  const t = useStrings(strings);
  const remembered = useStore(sitting.store, ({ memory }) => memory !== undefined);
  const [forgotten, setForgotten] = useState(false);
  const forget = () => void putMemory(sitting, undefined).then(() => setForgotten(true));
  const over = entries.every(isOver);
  const left = entries.some(({ issued }) => issued?.pass.status === 'signedOut');
  const another = () => sitting.store.setState({ view: 'steps' });
  return (
    <Stack>
      {sitting.fresh && !over && (
        <Button variant="quiet" small icon="plus" label={t('another')} onPress={another} />
      )}
      {sitting.fresh && over && left && (
        <Button variant="secondary" label={t('again')} onPress={() => void startAgain(sitting)} />
      )}
      {remembered && <Button variant="quiet" small label={t('forget')} onPress={forget} />}
      {forgotten && (
        <Text variant="hint" align="center" live>
          {t('forgotten')}
        </Text>
      )}
    </Stack>
  );
}

/** The finished page. A phone that has signed in a group holds a pass for each of them. */
export function Passes({ sitting }: { sitting: Sitting }) {
  const t = useStrings(strings);
  const entries = useStore(sitting.store, (state) => state.entries);
  const [pickedId, setPickedId] = useState<string>();
  useEffect(() => {
    const stop = new AbortController();
    void deliverWaiting(sitting, stop.signal);
    return () => stop.abort();
  }, [sitting]);

  const entry = entries.find(({ id }) => id === pickedId) ?? entries.at(-1);
  if (!entry) return null;
  const options = entries.map((one, index) => ({
    value: one.id,
    label: nameOf(one) ?? t('person', { number: index + 1 }),
  }));
  const picker = entries.length > 1 && (
    <Select label={t('passOf')} options={options} value={entry.id} onChange={setPickedId} />
  );
  if (!entry.issued) return <Undelivered sitting={sitting} entry={entry} picker={picker} />;
  return (
    <IssuedPass key={entry.id} {...{ sitting, entry, entries, picker }} issued={entry.issued}>
      <Others sitting={sitting} entries={entries} />
    </IssuedPass>
  );
}
