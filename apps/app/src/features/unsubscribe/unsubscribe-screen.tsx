import type { Subscription } from '@visitor-sign/core/follow-ups';
import { useLocalSearchParams } from 'expo-router';
import { type Linked, useLinked } from '@/features/link-page';
import { Message, VisitorPage } from '@/features/visitor-page';
import { useStrings } from '@/i18n';
import { Button, DoubleTapShield, ErrorState, LoadingState, Notice, Screen } from '@/ui';
import { strings } from './strings';

function Choice({ path, linked }: { path: string; linked: Linked<Subscription> }) {
  const t = useStrings(strings);
  const { page, trouble, busy, reload, write } = linked;
  if (trouble === 'gone') return <Message icon="link" title={t('gone')} detail={t('goneDetail')} />;
  if (!page)
    return (
      <Screen centered>
        {trouble ? <ErrorState message={t('failed')} onRetry={reload} /> : <LoadingState />}
      </Screen>
    );
  const { subscribed, accountName } = page;
  const change = () =>
    write('change', async (api) => {
      await (subscribed ? api.post(path) : api.delete(path));
      return { ...page, subscribed: !subscribed };
    });
  return (
    <Message
      icon={subscribed ? 'mail' : 'check'}
      title={t(subscribed ? 'ask' : 'done')}
      detail={t('askDetail', { account: accountName })}
    >
      {trouble && <Notice tone="danger" message={t('failed')} />}
      <Button
        variant={subscribed ? 'primary' : 'secondary'}
        label={t(subscribed ? 'stop' : 'undo')}
        busy={busy === 'change'}
        onPress={change}
      />
      {/* Undo takes the place of Unsubscribe. */}
      {!subscribed && <DoubleTapShield />}
    </Message>
  );
}

export function UnsubscribeScreen() {
  const path = `/unsubscribes/${encodeURIComponent(useLocalSearchParams<{ token: string }>().token)}`;
  const linked = useLinked<Subscription>(path);
  return (
    <VisitorPage branding={linked.page?.branding} accountName={linked.page?.accountName}>
      <Choice path={path} linked={linked} />
    </VisitorPage>
  );
}
