import { type Ongoing, ongoingIn, ownWrites, peopleAt } from '@visitor-sign/core/emergency';
import { useCallback, useEffect, useMemo } from 'react';
import { useList, useLiveStatus } from '@/features/console';
import type { Warden } from '@/features/roll-call';
import { useSession } from '@/features/session';
import { randomId } from '@/platform/ids';
import { addFact, openRollCalls, useRollCalls, wakeRollCalls } from './store';

export interface Post {
  warden: Warden;
  ongoing: Ongoing | null;
}

/** Keeps the lists for as long as a warden's console is open, on whichever page. */
export function useKeepRollCalls(): void {
  const { api, accountPath, me } = useSession();
  const userId = me.user.id;
  const status = useLiveStatus();
  const buildings = useList('buildings').data;
  useEffect(() => {
    const controller = new AbortController();
    void openRollCalls(api, accountPath, userId, controller.signal);
    return () => controller.abort();
  }, [api, accountPath, userId]);
  // A change of either means that the lists may be stale
  useEffect(wakeRollCalls, [status, buildings]);
}

/** The roll call of each of the user's buildings. */
export function usePosts(): Post[] {
  const { api, accountPath, me } = useSession();
  const held = useRollCalls((state) => state.held);
  const entries = useRollCalls((state) => state.entries);
  const offline = useRollCalls((state) => state.offline);
  const { name } = me.user;
  const photo = useCallback(
    (visitId: string) => api.imageUri(`${accountPath}/visits/${visitId}/photo`),
    [api, accountPath],
  );

  return useMemo(() => {
    const writes = ownWrites(held, entries);
    const viewer = { kioskId: null, skew: useRollCalls.getState().skew, nameOf: () => name };
    const now = () => Date.now() + viewer.skew;
    return held.lists.map((list) => ({
      ongoing: ongoingIn(list, writes, viewer),
      warden: {
        list,
        offline,
        refused: entries.filter(({ refusal }) => refusal).length,
        now,
        onSite: () => peopleAt(list, writes, viewer, now()),
        photo,
        act: ({ id = randomId(), ...action }) =>
          addFact({ ...action, id, at: Date.now(), buildingId: list.building.id }),
      },
    }));
  }, [held, entries, offline, name, photo]);
}
