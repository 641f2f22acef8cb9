import {
  createKeeper,
  type HeldLists,
  type KeeperPorts,
  type RollCallChange,
} from '@visitor-sign/core/emergency';
import type { QueueEntry } from '@visitor-sign/core/queue';
import { MINUTE } from '@visitor-sign/core/time';
import { refresher } from './refresher';
import { saver } from './saver';

/** News comes in bursts, and each change copies the whole list. */
const GATHER_MS = 20;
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
  const changed = saver(() => save(get()), signal);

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
      await changed(durable);
    },
  });
  const fetching = setInterval(refresh, FETCH_EVERY_MS);
  signal.addEventListener('abort', () => {
    clearInterval(fetching);
    clearTimeout(gathering);
  });

  return {
    refresh,
    keep(sent: readonly QueueEntry[]) {
      hearNews();
      return keeper.keep(sent);
    },
    hear(change: RollCallChange) {
      news.push(change);
      gathering ??= setTimeout(hearNews, GATHER_MS);
    },
  };
}
