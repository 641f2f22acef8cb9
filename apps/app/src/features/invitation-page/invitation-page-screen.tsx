import type { InvitationPage } from '@visitor-sign/core/invitations';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { ApiError, type Client, createClient } from '@/api';
import { invitationLinks } from '@/features/phone-storage';
import { FetchedNotice } from '@/features/privacy-notice';
import { Message, VisitorPage } from '@/features/visitor-page';
import { useStrings } from '@/i18n';
import { Button, LoadingState, Screen } from '@/ui';
import { Registration } from './registration';
import { strings } from './strings';
import { Ticket } from './ticket';

function NotLoaded({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const t = useStrings(strings);
  if (error instanceof ApiError && error.status === 401)
    return <Message icon="link" title={t('unknown')} detail={t('unknownDetail')} />;
  return (
    <Message icon="offline" title={t('unreachable')} detail={t('unreachableDetail')}>
      <Button label={t('retry')} onPress={onRetry} />
    </Message>
  );
}

function Loaded({
  api,
  page,
  onSaved,
}: {
  api: Client;
  page: InvitationPage;
  onSaved(page: InvitationPage): void;
}) {
  const t = useStrings(strings);
  const [filling, setFilling] = useState(false);
  const { open, standing, hostName: host } = page;
  if (!open)
    return (
      <Message
        icon="calendar"
        title={t(standing === 'cancelled' ? 'cancelled' : 'expired')}
        detail={t('askHost', { host })}
      />
    );
  if (!filling || !open.form) return <Ticket page={page} open={open} onFillIn={() => setFilling(true)} />;
  return (
    <FetchedNotice accountId={page.privacyNoticeId}>
      <Registration
        api={api}
        form={open.form}
        country={page.country}
        draft={{ person: open.person, host: null, answers: open.answers }}
        onSaved={onSaved}
        onClose={() => setFilling(false)}
      />
    </FetchedNotice>
  );
}

export function InvitationPageScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const api = useMemo(() => createClient({ token: () => token }), [token]);
  const [{ page, error }, setLoaded] = useState<{ page?: InvitationPage; error?: unknown }>({});
  const load = useCallback(() => {
    setLoaded({});
    api.get<InvitationPage>('/invitation').then(
      (page) => setLoaded({ page }),
      (error: unknown) => setLoaded({ error }),
    );
  }, [api]);
  useEffect(load, [load]);
  useEffect(() => {
    if (page) void (page.open ? invitationLinks.keep(token) : invitationLinks.forget(token));
  }, [page, token]);
  // English is what an invitation gets when its host chooses nothing, so it says less than the phone does.
  const preferred = page?.language === 'en' ? undefined : page?.language;

  return (
    <VisitorPage
      branding={page?.branding}
      accountName={page?.accountName}
      place={page?.buildingName}
      preferred={preferred}
    >
      {page ? (
        <Loaded api={api} page={page} onSaved={(page) => setLoaded({ page })} />
      ) : error ? (
        <NotLoaded error={error} onRetry={load} />
      ) : (
        <Screen centered>
          <LoadingState />
        </Screen>
      )}
    </VisitorPage>
  );
}
