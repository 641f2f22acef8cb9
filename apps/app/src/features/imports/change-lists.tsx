import type { Change, ChangeReport, Listed, Problem } from '@visitor-sign/core/imports';
import { useState } from 'react';
import { line } from '@/features/console';
import { makeStyles, Row, Stack, StatusTag, Tabs, Text } from '@/ui';
import { figure, t } from './strings';

/** What needs the closest look comes first. */
const LISTS = ['withheld', 'removed', 'problems', 'added', 'changed'] as const;
type ListName = (typeof LISTS)[number];
type Lists = Partial<Record<ListName, { count: number; items: (Listed | Problem)[] }>>;

const describe = ({ field, from, to }: Change) =>
  from
    ? t('replaced', { field: t(field), from, to: to ?? '' })
    : t('filled', { field: t(field), to: to ?? '' });

function Item({ item }: { item: Listed | Problem }) {
  const styles = useStyles();
  const isProblem = 'message' in item;
  const changes = isProblem ? [] : item.changes.map(describe);
  return (
    <Stack role="listitem" padY="sm" style={styles.item}>
      <Row gap="md">
        <Stack grow>
          <Text variant="strong">
            {isProblem && item.row ? line(t('row', { row: item.row }), item.name) : item.name}
          </Text>
        </Stack>
        {isProblem && (
          <StatusTag
            tone={item.leftOut ? 'danger' : 'caution'}
            label={t(item.leftOut ? 'leftOut' : 'takenWithout')}
          />
        )}
      </Row>
      <Text variant="hint">{isProblem ? item.message : changes.join('\n') || line(...item.details)}</Text>
    </Stack>
  );
}

/** Who is new, changed or at fault, under a tab each. */
export function ChangeLists({ report }: { report: Lists & Partial<Pick<ChangeReport, 'unchanged'>> }) {
  const [picked, setPicked] = useState<ListName>();
  const names = LISTS.filter((name) => report[name]?.count);
  const current = names.find((name) => name === picked) ?? names[0];
  const { count = 0, items = [] } = (current && report[current]) ?? {};
  const { unchanged } = report;
  const tabs = names.map((value) => ({
    value,
    label: t('tab', { name: t(value), count: figure(report[value]?.count ?? 0) }),
  }));
  return (
    <Stack gap="sm">
      {current ? (
        <Stack>
          <Tabs label={t('lists')} options={tabs} value={current} onChange={setPicked} />
          <Stack role="list">
            {items.map((item, index) => (
              <Item key={index} item={item} />
            ))}
          </Stack>
        </Stack>
      ) : (
        <Text variant="strong">{t('noChanges')}</Text>
      )}
      {count > items.length && (
        <Text tone="muted">{t('more', { number: figure(count - items.length) })}</Text>
      )}
      {unchanged ? (
        <Text tone="muted">{t('unchanged', { count: unchanged, number: figure(unchanged) })}</Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  item: { borderBottomWidth: 1, borderColor: colors.hairline },
}));
