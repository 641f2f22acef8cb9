import { type Analytics, analyticsQuery, MAX_ANALYTICS_YEARS } from '@visitor-sign/core/analytics';
import { previousPeriod } from '@visitor-sign/core/log';
import { ConsolePage, Loaded } from '@/features/console';
import {
  BadAddress,
  BuildingSelect,
  describePeriod,
  FilterSlot,
  PeriodSelect,
  useLiveReports,
  useLogView,
  useReport,
} from '@/features/log';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { EmptyState, Row } from '@/ui';
import { Charts } from './charts';
import { strings } from './strings';

export function AnalyticsScreen() {
  const t = useStrings(strings);
  const view = useLogView();
  const { buildingId } = view.params;
  const query = { ...view.period, buildingId };
  const { data: period, error } = analyticsQuery.safeParse(query);
  const [fault] = error?.issues ?? [];
  const report = useReport<Analytics>('analytics', query, useSession().can('reception') && !fault);
  useLiveReports();

  return (
    <ConsolePage
      title={t('title')}
      subtitle={
        period &&
        t('against', { period: describePeriod(period), previous: describePeriod(previousPeriod(period)) })
      }
      least="reception"
    >
      {fault ? (
        <BadAddress view={view} fault={fault} />
      ) : (
        <>
          <Row gap="sm" wrap>
            <FilterSlot>
              <PeriodSelect view={view} maxYears={MAX_ANALYTICS_YEARS} />
            </FilterSlot>
            <BuildingSelect view={view} />
          </Row>
          <Loaded query={report}>
            {(data) =>
              data.visits > 0 ? (
                <Charts report={data} buildingId={buildingId} />
              ) : (
                <EmptyState icon="chart" title={t('noVisits')} message={t('noVisitsHint')} />
              )
            }
          </Loaded>
        </>
      )}
    </ConsolePage>
  );
}
