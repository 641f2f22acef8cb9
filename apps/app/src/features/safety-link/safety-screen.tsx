import type { SafetyNotice } from '@visitor-sign/core/emergency';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { ApiError, createClient } from '@/api';
import { AlarmField, SafetyPanel, safetyStrings } from '@/features/safety';
import { Message, VisitorPage } from '@/features/visitor-page';
import { useStrings } from '@/i18n';
import { LoadingState, Screen } from '@/ui';

/** Often enough to show the all-clear, and seldom enough for thousands of open pages. */
const ASK_EVERY_MS = 15_000;
const RETRY_MS = 3000;

const api = createClient();

type Loaded = SafetyNotice | 'unknown' | 'unreachable' | undefined;

function useNotice(code: string): Loaded {
  const [loaded, setLoaded] = useState<Loaded>();
  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    async function load() {
      let wait = ASK_EVERY_MS;
      try {
        setLoaded(
          await api.get<SafetyNotice>(`/safety/${encodeURIComponent(code)}`, { signal: controller.signal }),
        );
      } catch (error) {
        if (controller.signal.aborted) return;
        if (error instanceof ApiError && error.status === 404) return setLoaded('unknown');
        setLoaded((before) => before ?? 'unreachable');
        wait = RETRY_MS;
      }
      timer = setTimeout(() => void load(), wait);
    }
    void load();
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [code]);
  return loaded;
}

function Content({ loaded }: { loaded: Loaded }) {
  const t = useStrings(safetyStrings);
  if (loaded === 'unknown') return <Message icon="link" title={t('unknown')} detail={t('unknownDetail')} />;
  if (loaded === 'unreachable')
    return <Message icon="offline" title={t('emergency')} detail={t('unreachable')} />;
  if (!loaded)
    return (
      <Screen tone="field" centered>
        <LoadingState />
      </Screen>
    );
  if (loaded.over)
    return <Message icon="check" title={t('over')} detail={t(loaded.drill ? 'drillOver' : 'overDetail')} />;
  return (
    <AlarmField drill={loaded.drill}>
      <Screen tone="field" width="narrow">
        <SafetyPanel notice={loaded} api={api} level={1} />
      </Screen>
    </AlarmField>
  );
}

export function SafetyScreen() {
  const loaded = useNotice(useLocalSearchParams<{ token: string }>().token);
  return (
    <VisitorPage accountName={typeof loaded === 'object' ? loaded.buildingName : undefined}>
      <Content loaded={loaded} />
    </VisitorPage>
  );
}
