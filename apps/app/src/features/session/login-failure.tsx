import { ApiError, connectionAdvice } from '@/api';
import { useStrings } from '@/i18n';
import { Notice } from '@/ui';
import { strings } from './strings';

export function LoginFailure({ error, address = '' }: { error: unknown; address?: string }) {
  const t = useStrings(strings);
  // A proxy answers 5xx for a server that is down.
  if (!(error instanceof ApiError) || error.kind === 'unreachable' || error.status >= 500)
    return (
      <Notice
        tone="danger"
        title={t('unreachable')}
        message={`${t('unreachableHelp')} ${connectionAdvice(address)}`.trim()}
      />
    );
  if (error.code === 'wrong_code')
    return <Notice tone="danger" title={t('wrongCode')} message={t('wrongCodeHelp')} />;
  if (error.status === 401) return <Notice tone="danger" title={t('wrong')} message={t('wrongHelp')} />;
  if (error.status !== 429) return <Notice tone="danger" title={t('refused')} message={error.message} />;

  const seconds = Math.ceil((error.retryAfterMs ?? 60_000) / 1000);
  const wait =
    seconds < 60
      ? t('waitSeconds', { count: seconds })
      : t('waitMinutes', { count: Math.ceil(seconds / 60) });
  return <Notice tone="caution" title={t('throttled')} message={wait} />;
}
