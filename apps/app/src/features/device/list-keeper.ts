import {
  createKeeper,
  type HeldLists,
  type KeeperPorts,
  type RollCallChange,
} from '@visitor-sign/core/emergency';
import { MINUTE } from '@visitor-sign/core/time';
import { refresher } from './refresher';

/** News comes in bursts, and each change copies the whole list. */
const GATHER_MS = 20;
const SAVE_DELAY_MS = 500;
/** Bounds the age of a list whose socket has died unnoticed, and renews which kiosks are out of touch. */
const FETCH_EVERY_MS = 2 * MINUTE;

interface ListPorts extends Pick<KeeperPorts, 'get' | 'fetch'> {
  show(held: HeldLists): void;
  save(held: HeldLists): Promise<void>;
}

/** Keeps a tablet's or a console's roll call lists fresh and on its disk, until `signal` aborts. */
export function keepLists({ get, fetch, show, save }: ListPorts, signal: AbortSignal) {
  let news: RollCallChange[] = [];
  let gathering: ReturnType<typeof setTimeout> | undefined;
  let saving: ReturnType<typeof setTimeout> | undefined;

  async function saveNow() {
    clearTimeout(saving);
    saving = undefined;
    if (!signal.aborted) await save(get());
  }
  function hearNews() {
    clearTimeout(gathering);
    gathering = undefined;
    if (news.length > 0) keeper.hear(...news);
    news = [];
  }

  const refresh = refresher(() => {
    hearNews();
    return keeper.load();
  }, signal);
  const keeper = createKeeper({
    get,
    fetch,
    refresh,
    async set(held, durable) {
      if (signal.aborted) return;
      show(held);
      if (durable) await saveNow();
      else saving ??= setTimeout(() => void saveNow(), SAVE_DELAY_MS);
    },
  });
  const fetching = setInterval(refresh, FETCH_EVERY_MS);
  signal.addEventListener('abort', () => {
    clearInterval(fetching);
    clearTimeout(gathering);
    clearTimeout(saving);
  });

  return {
    refresh,
    keep: keeper.keep,
    hear(change: RollCallChange) {
      news.push(change);
      gathering ??= setTimeout(hearNews, GATHER_MS);
    },
  };
}
