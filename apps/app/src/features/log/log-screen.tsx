import { visitFilter } from '@visitor-sign/core/log';
import { ConsolePage, formatDateTime, Loaded, line } from '@/features/console';
import { DownloadStatus, useDownload } from '@/features/downloads';
import { useSession } from '@/features/session';
import { useOpenVisit, WithPanel } from '@/features/visits';
import { useStrings } from '@/i18n';
import { Button, EmptyState, Notice, Stack, useTheme } from '@/ui';
import { Table } from '@/ui/table';
import { BadAddress } from './bad-address';
import { FilterBar } from './filter-bar';
import { describePeriod } from './period/describe';
import { strings } from './strings';
import { useColumns } from './use-columns';
import { FILTERS, type LogView, useLogView } from './use-log-view';
import { useLiveReports, useVisitCount, useVisitPages } from './use-visits';

export function LogScreen() {
  const t = useStrings(strings);
  const { compact } = useTheme();
  const view = useLogView();
  const { query, period, at, clock } = view;
  const download = useDownload();
  const [fault] = visitFilter.safeParse(query).error?.issues ?? [];
  const counted = useVisitCount(query, useSession().can('reception') && !fault);
  const count = fault ? undefined : counted.data?.count;
  useLiveReports();

  function summary(count: number) {
    const number = count.toLocaleString('en');
    if (at) return t('inside', { count, number, moment: formatDateTime(at, clock) });
    return line(t('visits', { count, number }), period && describePeriod(period));
  }
  const exportButton = (format: 'csv' | 'pdf', label: string) => (
    <Button
      variant="secondary"
      icon="download"
      small={compact}
      label={compact ? t(format) : label}
      spokenLabel={label}
      disabled={download.busy || fault !== undefined || count === 0}
      onPress={() => {
        const name = ['visits', ...new Set([period?.from, period?.to])].filter(Boolean).join('_');
        download.start({ path: `visits.${format}`, query, name: `${name}.${format}` });
      }}
    />
  );

  return (
    <ConsolePage
      title={t('title')}
      subtitle={count === undefined ? undefined : summary(count)}
      least="reception"
      scroll={false}
      actions={
        <>
          {exportButton('csv', t('exportCsv'))}
          {exportButton('pdf', t('exportPdf'))}
        </>
      }
    >
      <DownloadStatus download={download} />
      {fault ? (
        <BadAddress view={view} fault={fault} />
      ) : (
        <WithPanel>
          <FilterBar view={view} />
          <Visits view={view} />
        </WithPanel>
      )}
    </ConsolePage>
  );
}

function Visits({ view }: { view: LogView }) {
  const t = useStrings(strings);
  const pages = useVisitPages(view.query);
  const columns = useColumns(view.buildings);
  const [openId, open] = useOpenVisit();
  const loadMore = () => pages.hasNextPage && !pages.isFetchingNextPage && void pages.fetchNextPage();
  const retry = () => void (pages.isFetchNextPageError ? pages.fetchNextPage() : pages.refetch());
  return (
    <>
      {pages.isError && pages.data && (
        <Notice tone="caution" message={t('moreFailed')} action={{ label: t('retry'), onPress: retry }} />
      )}
      <Stack grow>
        <Loaded query={pages}>
          {(visits) => (
            <Table
              key={JSON.stringify(view.query)}
              label={t('title')}
              columns={columns}
              rows={visits}
              rowKey={({ id }) => id}
              selectedKey={openId}
              onRowPress={({ id }) => open(id)}
              onEndReached={loadMore}
              empty={<NoVisits view={view} />}
            />
          )}
        </Loaded>
      </Stack>
    </>
  );
}

function NoVisits({ view }: { view: LogView }) {
  const t = useStrings(strings);
  const narrowed = view.inForce.length > 0 || view.query.q !== undefined;
  const reason = view.at ? 'nobodyInside' : narrowed ? 'noMatch' : 'noVisits';
  const widen = {
    label: t('showAllDates'),
    onPress: () => view.setParams({ period: 'all', from: null, to: null }),
  };
  const clear = { label: t('clearFilters'), onPress: () => view.clear([...FILTERS, 'q']) };
  return (
    <EmptyState
      icon={narrowed ? 'search' : 'calendar'}
      title={t(reason)}
      message={t(`${reason}Hint`)}
      action={view.period ? widen : narrowed ? clear : undefined}
    />
  );
}
