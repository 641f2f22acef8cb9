import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { isPassing } from '@/api';
import { FetchedNotice } from '@/features/privacy-notice';
import { VisitorPage } from '@/features/visitor-page';
import { LoadingState, Screen } from '@/ui';
import { Home } from './home';
import { pause } from './keep-trying';
import { Passes } from './pass/passes';
import { Refused } from './refused';
import { open, openedAhead } from './sitting/head-start';
import type { Sitting } from './sitting/sitting';
import { Steps } from './steps';

const VIEWS = { home: Home, steps: Steps, passes: Passes };

function AtDoor({ sitting }: { sitting: Sitting }) {
  const View = VIEWS[useStore(sitting.store, ({ view }) => view)];
  return <View sitting={sitting} />;
}

/** Tries again by itself while the trouble is the network, since the code is going stale meanwhile. */
function useSitting(code: string) {
  const [opened, setOpened] = useState<{ sitting?: Sitting; error?: unknown; failures: number }>({
    sitting: openedAhead(),
    failures: 0,
  });
  const [round, setRound] = useState(0);
  const retry = () => setRound((count) => count + 1);
  useEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;
    open(code).then(
      (sitting) =>
        signal.aborted || setOpened((was) => (was.sitting === sitting ? was : { sitting, failures: 0 })),
      async (error: unknown) => {
        if (signal.aborted) return;
        setOpened({ error, failures: round + 1 });
        if (!isPassing(error)) return;
        await pause(round + 1, error, signal);
        if (!signal.aborted) setRound(round + 1);
      },
    );
    return () => stop.abort();
  }, [code, round]);
  return { ...opened, trying: opened.failures === round, retry };
}

export function PhoneScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { sitting, error, trying, retry } = useSitting(token);
  const door = sitting?.door;
  return (
    <VisitorPage branding={door?.branding} accountName={door?.accountName} place={door?.place}>
      {sitting ? (
        <FetchedNotice accountId={sitting.door.hasPrivacyNotice ? sitting.door.accountId : null}>
          <AtDoor key={sitting.code} sitting={sitting} />
        </FetchedNotice>
      ) : error ? (
        <Refused error={error} trying={trying} onRetry={retry} />
      ) : (
        <Screen centered>
          <LoadingState />
        </Screen>
      )}
    </VisitorPage>
  );
}
