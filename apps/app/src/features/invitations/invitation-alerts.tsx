import { line, PageNotice, showError, useAction, useList } from '@/features/console';
import { useStrings } from '@/i18n';
import { nameOf, watchKindOf, whenOf } from './describe';
import { strings } from './strings';

/** An invitation's watchlist match stays on every desk's screen until one of them acknowledges it. */
export function InvitationAlerts() {
  const t = useStrings(strings);
  const flagged = useList('pre-auths', { when: 'upcoming', flagged: 'true' }).data?.filter(watchKindOf) ?? [];
  const acknowledge = useAction('pre-auths', (api, accountPath, id: string) =>
    api.post(`${accountPath}/pre-auths/${id}/acknowledge`),
  );
  const shown = flagged.find((one) => watchKindOf(one) === 'blocked') ?? flagged[0];
  if (!shown) return null;
  const vip = watchKindOf(shown) === 'vip';
  return (
    <PageNotice
      tone={vip ? 'good' : 'caution'}
      icon={vip ? 'star' : 'eye'}
      title={t(vip ? 'vipInvited' : 'blockedInvited', { name: nameOf(shown) })}
      message={line(
        whenOf(shown),
        shown.buildingName,
        t('hostIs', { host: shown.hostName }),
        flagged.length > 1 && t('more', { count: flagged.length - 1 }),
      )}
      dismiss={{
        label: t('acknowledge'),
        onPress: () => acknowledge.mutate(shown.id, { onError: showError }),
      }}
    />
  );
}
