import type { Counts } from '@visitor-sign/core/analytics';
import type { LogParams } from '@/features/log';
import { translator } from '@/i18n';
import { strings } from './strings';

const t = translator(strings, 'en');

/** One column or bar, and the filter that gives its visits in the log. */
export interface Datum extends Counts {
  label: string;
  /** Under its column, where there is room. */
  tick?: string;
  detail?: string;
  filter: LogParams;
}

export const formatCount = (count: number): string =>
  count.toLocaleString('en', { maximumFractionDigits: count < 1 ? 2 : 1 });

export const readingOf = ({ label, visits, previous }: Datum): string =>
  t('reading', { label, count: visits, number: formatCount(visits), before: formatCount(previous) });
