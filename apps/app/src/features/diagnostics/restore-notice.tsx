import type { RestoreState } from '@visitor-sign/core/diagnostics';
import { worksEverywhere } from '@visitor-sign/core/users';
import { formatDateTime, showError, useAccountQuery, useAction } from '@/features/console';
import { useSession } from '@/features/session';
import { defineEnglish, useStrings } from '@/i18n';
import { Notice, Text } from '@/ui';

const strings = defineEnglish({
  title: 'Restored from the backup of {at}',
  people: 'Whoever signed in after that is missing from this list and from roll calls. Sign them in again.',
  redo: 'Repeat any later changes to roles, PINs and the watchlist.',
  erase: 'Whoever was erased after it is back. Erase them again.',
  revoke:
    'Users, API keys, kiosks and passwords that were removed after it work again. Remove them once more.',
  done: 'All checked',
});

/** A restored list looks live and whole, so this stays until an admin has seen to it. */
export function RestoreNotice() {
  const t = useStrings(strings);
  const { me, can } = useSession();
  const restored = useAccountQuery<RestoreState>('restore-notice', 'restore-notice').data?.restored;
  const dismiss = useAction('restore-notice', (api, accountPath) =>
    api.delete(`${accountPath}/restore-notice`),
  );
  if (!restored) return null;
  const inCharge = can('admin') && worksEverywhere(me.user);
  return (
    <Notice
      tone="caution"
      title={t('title', { at: formatDateTime(restored.madeAt) })}
      message={t('people')}
      action={
        inCharge
          ? { label: t('done'), onPress: () => dismiss.mutate(undefined, { onError: showError }) }
          : undefined
      }
    >
      {inCharge && !restored.revocationsKept && <Text>{t('revoke')}</Text>}
      {inCharge && !restored.erasuresKept && <Text>{t('erase')}</Text>}
      {inCharge && <Text>{t('redo')}</Text>}
    </Notice>
  );
}
