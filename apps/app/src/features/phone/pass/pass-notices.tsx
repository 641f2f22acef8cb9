import type { Pass } from '@visitor-sign/core/phone';
import type { Client } from '@/api';
import { HostReplyNote } from '@/features/host-reply';
import { SafetyPanel } from '@/features/safety';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { strings } from './strings';

export interface PassNoticeProps {
  pass: Pass;
  /** Signed in as this pass. */
  api: Client;
  /** The server cannot be reached, so the pass may be out of date. */
  stale: boolean;
}

/** What stands at the top of a pass, the most urgent first. */
export function PassNotices({ pass, api, stale }: PassNoticeProps) {
  const t = useStrings(strings);
  return (
    <>
      {pass.emergency && <SafetyPanel notice={pass.emergency} api={api} level={2} />}
      {stale && <Notice tone="caution" icon="offline" message={t('stale')} />}
      {pass.status === 'signedIn' && !pass.emergency && <HostReplyNote reply={pass.hostReply} />}
    </>
  );
}
