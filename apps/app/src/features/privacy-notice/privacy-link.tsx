import type { PublicNotice } from '@visitor-sign/core/privacy';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { createClient } from '@/api';
import { useStrings } from '@/i18n';
import { Button, Dialog, ErrorState, LoadingState, Row } from '@/ui';
import { NoticeText } from './notice-text';
import { strings } from './strings';

/** The site's notice, or how to fetch it. Undefined where there is none. */
export const NoticeSource = createContext<PublicNotice | (() => Promise<PublicNotice>) | undefined>(
  undefined,
);

/** For a visitor's own device, which fetches the notice only if it is opened. */
export function FetchedNotice({ accountId, children }: { accountId: string | null; children: ReactNode }) {
  const fetchNotice = () => createClient().get<PublicNotice>(`/privacy-notices/${accountId}`);
  return <NoticeSource value={accountId ? fetchNotice : undefined}>{children}</NoticeSource>;
}

/** Opens the notice over a form, which keeps what has been typed. */
export function PrivacyLink() {
  const t = useStrings(strings);
  const source = useContext(NoticeSource);
  const [shown, setShown] = useState<PublicNotice | 'loading' | 'failed'>();
  if (!source) return null;

  const open = () => {
    if (typeof source !== 'function') return setShown(source);
    setShown('loading');
    const unlessClosed = (next: PublicNotice | 'failed') => setShown((now) => now && next);
    source().then(unlessClosed, () => unlessClosed('failed'));
  };
  return (
    <Row>
      <Button variant="quiet" small icon="shield" label={t('title')} onPress={open} />
      <Dialog open={shown !== undefined} title={t('title')} onClose={() => setShown(undefined)}>
        {shown === 'loading' && <LoadingState />}
        {shown === 'failed' && <ErrorState message={t('notLoaded')} onRetry={open} />}
        {typeof shown === 'object' && <NoticeText notice={shown} />}
      </Dialog>
    </Row>
  );
}
