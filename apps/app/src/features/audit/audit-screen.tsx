import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { AUDIT_CATEGORIES, type AuditEntry } from '@visitor-sign/core/audit';
import type { Page } from '@visitor-sign/core/common';
import { DAY, toIso } from '@visitor-sign/core/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ConsolePage, formatDateTime, Loaded, useUrlParams } from '@/features/console';
import { useSettledText } from '@/features/editor';
import { useSession } from '@/features/session';
import { translator } from '@/i18n';
import { Button, EmptyState, makeStyles, Row, Select, StatusTag, TextField } from '@/ui';
import { type Column, Table } from '@/ui/table';
import { deedOf, detailsOf, isFailure } from './describe';
import { strings } from './strings';

const t = translator(strings, 'en');
const PERIODS = [1, 7, 30, 90, 365];
const ANY = 'any';

const visitButton = ({ targetId }: AuditEntry) => (
  <Row>
    <Button
      variant="secondary"
      small
      label={t('openVisit')}
      onPress={() => router.navigate(`/admin?visit=${targetId}`)}
    />
  </Row>
);

const COLUMNS: Column<AuditEntry>[] = [
  {
    key: 'what',
    title: t('what'),
    flex: 3,
    render: ({ action }) =>
      isFailure(action) ? <StatusTag tone="danger" label={deedOf(action)} /> : deedOf(action),
  },
  {
    key: 'details',
    title: t('details'),
    flex: 4,
    render: (entry) => (entry.category === 'decisions' ? visitButton(entry) : detailsOf(entry)),
  },
  { key: 'who', title: t('who'), flex: 2, render: (entry) => entry.actorName },
  {
    key: 'address',
    title: t('address'),
    width: 130,
    hideBelow: 900,
    phone: 'hidden',
    render: (entry) => entry.address,
  },
  { key: 'when', title: t('when'), width: 160, render: (entry) => formatDateTime(entry.at) },
];

export function AuditScreen() {
  return (
    <ConsolePage title={t('title')} subtitle={t('subtitle')} least="admin" scroll={false}>
      <Log />
    </ConsolePage>
  );
}

function useEntries(filter: { category?: string; days?: number; q: string }) {
  const { api, accountPath } = useSession();
  const { days, ...query } = filter;
  return useInfiniteQuery({
    queryKey: ['audit', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<AuditEntry>>(`${accountPath}/audit`, {
        query: { ...query, cursor, since: days && toIso(Date.now() - days * DAY) },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

function Log() {
  const styles = useStyles();
  const [params, setParams] = useUrlParams<'category' | 'days'>();
  const [search, setSearch] = useState('');
  const category = AUDIT_CATEGORIES.find((known) => known === params.category);
  const days = PERIODS.find((known) => known === Number(params.days));
  const entries = useEntries({ category, days, q: useSettledText(search.trim()) });
  const choose = (name: 'category' | 'days') => (value: string) =>
    setParams({ [name]: value === ANY ? null : value });
  function clear() {
    setSearch('');
    setParams({ category: null, days: null });
  }

  return (
    <>
      <Row gap="sm" wrap>
        <View style={styles.search}>
          <TextField
            kind="search"
            label={t('search')}
            placeholder={t('search')}
            hideLabel
            value={search}
            onChange={setSearch}
          />
        </View>
        <View style={styles.choice}>
          <Select
            label={t('category')}
            hideLabel
            options={[
              { value: ANY, label: t('all') },
              ...AUDIT_CATEGORIES.map((value) => ({ value, label: t(value) })),
            ]}
            value={category ?? ANY}
            onChange={choose('category')}
          />
        </View>
        <View style={styles.choice}>
          <Select
            label={t('period')}
            hideLabel
            options={[
              { value: ANY, label: t('ever') },
              ...PERIODS.map((count) => ({ value: String(count), label: t('lastDays', { count }) })),
            ]}
            value={String(days ?? ANY)}
            onChange={choose('days')}
          />
        </View>
      </Row>
      <Loaded query={entries}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              icon="search"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('clear'), onPress: clear }}
            />
          ) : (
            <Table
              label={t('title')}
              columns={COLUMNS}
              rows={rows}
              rowKey={(entry) => entry.id}
              onEndReached={() =>
                void (entries.hasNextPage && entries.fetchNextPage({ cancelRefetch: false }))
              }
            />
          )
        }
      </Loaded>
    </>
  );
}

const useStyles = makeStyles(({ compact }) => ({
  search: { flexGrow: 2, flexBasis: 240, maxWidth: compact ? undefined : 360 },
  choice: { flexGrow: 1, flexBasis: 150, maxWidth: 220 },
}));
