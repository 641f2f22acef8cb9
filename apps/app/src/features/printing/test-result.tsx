import { FAULTS } from '@visitor-sign/core/printers';
import type { PrintJob } from '@visitor-sign/core/printing';
import { errorMessage } from '@/features/console';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { strings } from './strings';

/** What a ping or a test print found. */
export function TestResult({ data: job, error }: { data: PrintJob | undefined; error: unknown }) {
  const t = useStrings(strings);
  if (error) return <Notice tone="danger" message={errorMessage(error)} />;
  if (!job) return null;
  if (job.fault) return <Notice tone="caution" message={FAULTS[job.fault]} />;
  const found = t(job.kind === 'ping' ? 'answers' : job.status === 'printed' ? 'testPrinted' : 'testSent');
  return <Notice tone="good" message={job.kioskId ? `${found} ${t('byTablet')}` : found} />;
}
