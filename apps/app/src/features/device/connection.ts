import type { DoorInvitation } from '@visitor-sign/core/invitations';
import type { KioskConfig, Presence, StaffMember } from '@visitor-sign/core/kiosks';
import type { LiveEvent } from '@visitor-sign/core/live';
import { withChanges, withSnapshot } from '@visitor-sign/core/presence';
import { HEARTBEAT, type Link } from '@visitor-sign/core/queue';
import { HOUR } from '@visitor-sign/core/time';
import type { KioskWatchlist } from '@visitor-sign/core/watchlist';
import { createClient, openLive } from '@/api';
import { deliver, wakeSender } from '@/features/queue';
import { useAppCopy } from '@/features/updates';
import { checkForUpdate } from '@/platform/app-copy';
import appConfig from '../../../app.json';
import { hold, useDevice } from './device-store';
import { keepMedia } from './media';
import { refresher } from './refresher';

/** Presence events come in bursts, and each save writes the whole list. */
const SAVE_DELAY_MS = 250;
const REPLIES_KEPT = 100;

/** Keeps the tablet's cache fresh and its queue flowing, until the function that it gives is called. */
export function connect(token: string, onRevoked: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const api = createClient({ token: () => token, onUnauthorized: () => signal.aborted || onRevoked() });
  const get = <T>(part: string) => api.get<T>(`/device/${part}`, { signal });
  const known = () => useDevice.getState().presence;
  let meanwhile: Presence[] | undefined;
  let stopSending: (() => void) | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let following = false;

  function hear(changes: Presence[]) {
    meanwhile?.push(...changes);
    return { presence: withChanges(known(), changes) };
  }

  function onLink(link: Link) {
    useDevice.setState({ offline: link.state !== 'online' });
    if (link.state === 'online') void hold({ lastSync: { at: link.at, skew: link.skew } });
  }

  function startSending({ building }: KioskConfig) {
    stopSending ??= deliver(api, {
      buildingId: building.id,
      report: () => ({
        appVersion: appConfig.expo.version,
        storagePersisted: useDevice.getState().storagePersisted,
        startsOffline: useAppCopy.getState().held,
      }),
      keep: (changes) => hold(hear(changes)),
      onLink,
    });
  }

  const loads = {
    async config() {
      const config = await get<KioskConfig>('config');
      // The first Welcome waits for these, or its first visitor would find no host and pass no watchlist.
      if (!useDevice.getState().config) await Promise.all([loads.staff(), loads.watchlist()]);
      if (signal.aborted) return;
      startSending(config);
      await hold({ config });
      void keepMedia();
    },
    staff: async () => hold({ staff: (await get<{ items: StaffMember[] }>('staff')).items }),
    watchlist: async () => hold({ watchlist: (await get<KioskWatchlist>('watchlist')).hashes }),
    invitations: async () =>
      hold({ invitations: (await get<{ items: DoorInvitation[] }>('invitations')).items }),
    async presence() {
      const heard: Presence[] = [];
      meanwhile = heard;
      const { items } = await get<{ items: Presence[] }>('presence').finally(() => {
        meanwhile = undefined;
      });
      await hold({ presence: withSnapshot(known(), items, heard) });
    },
  };
  const refreshers = new Map(Object.entries(loads).map(([part, load]) => [part, refresher(load, signal)]));
  const refreshAll = () => {
    for (const refresh of refreshers.values()) refresh();
  };
  const refreshInvitations = () => refreshers.get('invitations')?.();
  // The coming week moves on by itself.
  const weekAhead = setInterval(refreshInvitations, HOUR);

  const live = openLive<LiveEvent>({
    token,
    onEvent(event) {
      if (event.type === 'changed') refreshers.get(event.resource)?.();
      // What is left to ask of an invited visitor depends on the forms.
      if (event.type === 'changed' && event.resource === 'config') refreshInvitations();
      if (event.type === 'hostReply')
        useDevice.setState(({ replies }) => ({ replies: [event, ...replies.slice(0, REPLIES_KEPT)] }));
      if (event.type !== 'presence') return;
      useDevice.setState(hear([event.presence]));
      saveTimer ??= setTimeout(() => {
        saveTimer = undefined;
        void hold({ presence: known() });
      }, SAVE_DELAY_MS);
    },
    onStatus(status) {
      following = status === 'live';
      if (status === 'refused') return onRevoked();
      if (following) refreshAll();
      // A server that has been updated has also been restarted.
      if (following) checkForUpdate();
      // The sender's attempt also tells whether the server is gone, or only the socket.
      wakeSender();
    },
  });
  // Some proxies let no socket through.
  const poll = setInterval(() => following || refreshAll(), HEARTBEAT);

  const { config } = useDevice.getState();
  if (config) {
    startSending(config);
    void keepMedia();
  }
  refreshAll();

  return () => {
    controller.abort();
    clearInterval(poll);
    clearInterval(weekAhead);
    clearTimeout(saveTimer);
    live.close();
    stopSending?.();
  };
}
