import { useEffect, useRef } from 'react';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { strings } from './strings';
import { kindOf, useUnprintedJobs } from './unprinted';

/** Raises a toast when a label fails while the console is open. A reprint raises its own. */
export function PrintAlerts() {
  const t = useStrings(strings);
  const jobs = useUnprintedJobs();
  const known = useRef<Set<string>>(null);
  useEffect(() => {
    if (!jobs) return;
    const keyOf = ({ visitId, kind }: (typeof jobs)[number]) => `${visitId} ${kind}`;
    const fresh = jobs.find(
      (job) => job.status === 'failed' && job.fault !== 'late' && known.current?.has(keyOf(job)) === false,
    );
    known.current = new Set([...(known.current ?? []), ...jobs.map(keyOf)]);
    if (fresh) toast(t('notPrintedToast', { label: t(kindOf(fresh)) }), 'error');
  }, [jobs, t]);
  return null;
}
