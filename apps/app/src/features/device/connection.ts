import type { BuildingList } from '@visitor-sign/core/emergency';
import type { DoorInvitation } from '@visitor-sign/core/invitations';
import type { KioskConfig, Presence, StaffList, StaffMember } from '@visitor-sign/core/kiosks';
import type { LiveEvent } from '@visitor-sign/core/live';
import { createFollower, lapsed } from '@visitor-sign/core/presence';
import type { Link, QueueEntry } from '@visitor-sign/core/queue';
import { HOUR } from '@visitor-sign/core/time';
import type { KioskWatchlist } from '@visitor-sign/core/watchlist';
import { createClient, openLive } from '@/api';
import { deliver, wakeSender } from '@/features/queue';
import { useAppCopy } from '@/features/updates';
import { checkForUpdate } from '@/platform/app-copy';
import { lastCameraState } from '@/platform/camera-health';
import { onWake } from '@/platform/wake';
import appConfig from '../../../app.json';
import { hold, useDevice } from './device-store';
import { keepLists } from './list-keeper';
import { keepMedia } from './media';
import { pollWithoutSocket } from './poll';
import { refresher } from './refresher';
import { saver } from './saver';

/** Presence events come in bursts, and each change copies the whole list. */
const GATHER_MS = 50;
const REPLIES_KEPT = 100;

const sameStaff = (a: StaffMember[], b: StaffMember[]) =>
  a.length === b.length && JSON.stringify(a) === JSON.stringify(b);

/** Keeps the tablet's cache fresh and its queue flowing, until the function that it gives is called. */
export function connect(token: string, onRevoked: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const api = createClient({ token: () => token, onUnauthorized: () => signal.aborted || onRevoked() });
  const get = <T>(part: string) => api.get<T>(`/device/${part}`, { signal });
  let stopSending: (() => void) | undefined;
  let events: Presence[] = [];
  let gathering: ReturnType<typeof setTimeout> | undefined;

  const savePresence = saver(() => hold({ presence: useDevice.getState().presence }), signal);
  const follower = createFollower({
    get: () => useDevice.getState().presence,
    async set(presence, durable) {
      if (signal.aborted) return;
      useDevice.setState({ presence });
      await savePresence(durable);
    },
    fetch: async () => (await get<{ items: Presence[] }>('presence')).items,
    refresh: () => refreshers.get('presence')?.(),
  });

  const lists = keepLists(
    {
      get: () => useDevice.getState().rollCall,
      fetch: async () => (await get<{ items: BuildingList[] }>('roll-calls')).items,
      show: (rollCall) => useDevice.setState({ rollCall }),
      save: (rollCall) => hold({ rollCall }),
    },
    signal,
  );

  function hearEvents() {
    clearTimeout(gathering);
    gathering = undefined;
    if (events.length > 0) void follower.hear(events);
    events = [];
  }

  async function keep(answer: Presence[], delivered: QueueEntry[]) {
    hearEvents();
    await Promise.all([answer.length > 0 && follower.keep(answer), lists.keep(delivered)]);
  }

  function onLink(link: Link) {
    useDevice.setState({ offline: link.state !== 'online' });
    if (link.state !== 'online') return;
    void hold({ lastSync: { at: link.at, skew: link.skew } });
    if (!link.more) follower.settle();
    const forgotten = lapsed(useDevice.getState().presence, link.at);
    if (forgotten.length > 0) void follower.hear(forgotten);
  }

  function startSending({ building }: KioskConfig): void {
    stopSending ??= deliver(api, {
      buildingId: building.id,
      report: () => ({
        appVersion: appConfig.expo.version,
        storagePersisted: useDevice.getState().storagePersisted,
        camera: lastCameraState(),
        startsOffline: useAppCopy.getState().held,
      }),
      keep,
      onLink,
    });
  }

  /** The list can be megabytes, so the first Welcome shares the latest request for it. */
  let staffAsked: Promise<void> | undefined;

  /** Never stored, since a full disk could keep the version and lose the list. */
  let staffVersion: string | undefined;

  async function loadStaff() {
    const query = { held: staffVersion };
    const list = await api.get<StaffList | undefined>('/device/staff', { signal, query });
    if (!list) return;
    // The first answer is mostly the list that is held, which need not be indexed and stored again.
    if (!sameStaff(list.items, useDevice.getState().staff)) await hold({ staff: list.items });
    staffVersion = list.version;
  }

  const loads = {
    async config() {
      const config = await get<KioskConfig>('config');
      // The first Welcome waits for these, or its first visitor would find no host and pass no watchlist.
      if (!useDevice.getState().config)
        await Promise.all([staffAsked?.catch(loads.staff), loads.watchlist()]);
      if (signal.aborted) return;
      startSending(config);
      await hold({ config });
      void keepMedia();
    },
    staff() {
      staffAsked = loadStaff();
      return staffAsked;
    },
    watchlist: async () => hold({ watchlist: (await get<KioskWatchlist>('watchlist')).hashes }),
    invitations: async () =>
      hold({ invitations: (await get<{ items: DoorInvitation[] }>('invitations')).items }),
    presence() {
      hearEvents();
      return follower.load();
    },
  };
  const refreshers: Map<string, () => void> = new Map(
    Object.entries(loads).map(([part, load]) => [part, refresher(load, signal)]),
  );
  const refreshAll = () => {
    for (const refresh of refreshers.values()) refresh();
    lists.refresh();
  };
  const refreshInvitations = () => refreshers.get('invitations')?.();
  // The coming week moves on by itself.
  const weekAhead = setInterval(refreshInvitations, HOUR);

  const live = openLive<LiveEvent>({
    token,
    onHeard: pollWithoutSocket(refreshAll, () => !useDevice.getState().offline, signal),
    onEvent(event) {
      if (event.type === 'changed') refreshers.get(event.resource)?.();
      // What is left to ask of an invited visitor depends on the forms.
      if (event.type === 'changed' && event.resource === 'config') refreshInvitations();
      if (event.type === 'print') useDevice.setState({ printJob: event.job });
      if (event.type === 'hostReply')
        useDevice.setState(({ replies }) => ({ replies: [event, ...replies.slice(0, REPLIES_KEPT)] }));
      if (event.type === 'rollCall') lists.hear(event);
      if (event.type !== 'presence') return;
      events.push(event.presence);
      gathering ??= setTimeout(hearEvents, GATHER_MS);
    },
    onStatus(status) {
      if (status === 'refused') return onRevoked();
      if (status === 'live') refreshAll();
      // A server that has been updated has also been restarted.
      if (status === 'live') checkForUpdate();
      // The sender's attempt also tells whether the server is gone, or only the socket.
      wakeSender();
    },
  });
  const stopWaking = onWake(wakeSender);

  const { config } = useDevice.getState();
  if (config) {
    startSending(config);
    void keepMedia();
  }
  refreshAll();

  return () => {
    controller.abort();
    clearInterval(weekAhead);
    clearTimeout(gathering);
    stopWaking();
    live.close();
    stopSending?.();
  };
}
