import { ApiError, isPassing } from '@/api';
import { Message } from '@/features/visitor-page';
import { useStrings } from '@/i18n';
import { Button } from '@/ui';
import { strings } from './strings';

/** What went wrong, as the key of its title. The key with `Detail` after it says what to do. */
function troubleOf(error: unknown) {
  if (!(error instanceof ApiError)) return 'unreachable';
  if (error.status === 429) return 'busy';
  if (isPassing(error)) return 'unreachable';
  if (error.code === 'code_stale') return 'stale';
  return error.code === 'code_revoked' ? 'revoked' : 'unknown';
}

const ICONS = {
  unreachable: 'offline',
  busy: 'people',
  stale: 'clock',
  revoked: 'qr',
  unknown: 'qr',
} as const;

export function Refused({
  error,
  trying,
  onRetry,
}: {
  error: unknown;
  trying: boolean;
  onRetry: () => void;
}) {
  const t = useStrings(strings);
  const trouble = troubleOf(error);
  const passing = trouble === 'unreachable' || trouble === 'busy';
  return (
    <Message icon={ICONS[trouble]} title={t(trouble)} detail={t(`${trouble}Detail`)}>
      {passing && <Button label={t('retry')} icon="refresh" busy={trying} onPress={onRetry} />}
    </Message>
  );
}

/** Words for a sign-in that the server does not have. */
export function useExplanation(): (error: unknown) => string {
  const t = useStrings(strings);
  return (error) => {
    const trouble = troubleOf(error);
    if (trouble === 'unreachable') return t('notDeliveredRetry');
    return trouble === 'unknown' ? t('notAccepted') : `${t('notSignedIn')} ${t(`${trouble}Detail`)}`;
  };
}
