import { useState } from 'react';
import { Divider, Heading, Row, Stack, StatusTag, Tabs } from '@/ui';
import { nameOf } from './describe';
import { PeopleList } from './people-list';
import { t } from './strings';
import type { useRollCall } from './use-roll-call';

const NAMES_SHOWN = 3;
const SIDES = ['missing', 'safe'] as const;
type Side = (typeof SIDES)[number];

/** MISSING beside SAFE, or on a phone one at a time. */
export function Columns({ roll, narrow }: { roll: ReturnType<typeof useRollCall>; narrow: boolean }) {
  const [tab, setTab] = useState<Side>('missing');
  const { counts, shown, handlers, rows } = roll;
  const titleOf = (side: Side) => t('listTitle', { title: t(side), count: counts[side] });
  const emptyOf = (side: Side) => {
    const other = side === 'safe' ? 'missing' : 'safe';
    // A phone shows one list, and "nobody" would read as "not in the building".
    if (narrow && roll.filter.query.trim() && shown[other].length > 0) {
      const names = shown[other].slice(0, NAMES_SHOWN).map(({ person }) => nameOf(person));
      return t('foundUnder', { title: t(other), names: names.join(', ') });
    }
    if (counts[side] > 0) return t('noMatch');
    return t(side === 'safe' ? 'nobodySafe' : rows.length > 0 ? 'nobodyMissing' : 'nobodyListed');
  };
  const listOf = (side: Side) => (
    <PeopleList key={side} label={t(side)} empty={emptyOf(side)} rows={shown[side]} handlers={handlers} />
  );

  if (narrow)
    return (
      <Stack grow>
        <Tabs
          label={t('lists')}
          value={tab}
          onChange={setTab}
          options={SIDES.map((value) => ({ value, label: titleOf(value) }))}
        />
        {listOf(tab)}
      </Stack>
    );
  return (
    <Row grow gap="xxl" padX="xl" align="stretch">
      {SIDES.map((side) => (
        <Stack key={side} grow>
          <Row justify="between" padY="sm">
            <Heading level={2} tabular tone={side === 'safe' ? 'good' : 'danger'}>
              {titleOf(side)}
            </Heading>
            {side === 'missing' && counts.needsHelp > 0 && (
              <StatusTag tone="danger" label={t('needHelp', { count: counts.needsHelp })} />
            )}
          </Row>
          <Divider />
          {listOf(side)}
        </Stack>
      ))}
    </Row>
  );
}
