import type { Visit } from '@visitor-sign/core/visits';
import { ReplyTag } from '@/features/alert-preferences';
import { useStrings } from '@/i18n';
import { StatusTag } from '@/ui';
import { strings } from './strings';

const TONES = { signedIn: 'good', held: 'caution', signedOut: 'neutral', denied: 'danger' } as const;

export function StatusOf({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  return <StatusTag tone={TONES[visit.status]} label={t(visit.status)} />;
}

/** The one thing that sets a row apart, if any. */
export function RemarkOn({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  if (visit.status === 'held') return <StatusOf visit={visit} />;
  if (visit.status === 'signedIn' && visit.hostReply) return <ReplyTag reply={visit.hostReply} />;
  if (visit.screening === 'vip') return <StatusTag tone="good" label={t('vip')} />;
  return visit.needsReview ? <StatusTag label={t('toReview')} /> : null;
}
