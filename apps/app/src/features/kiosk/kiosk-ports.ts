import { openVisitOf } from '@visitor-sign/core/presence';
import type { ReturningMatch } from '@visitor-sign/core/visits';
import { isBlocked } from '@visitor-sign/core/watchlist';
import { useContext } from 'react';
import { currentVisits, deviceApi, mediaUri, recordGroupEnd, serverNow, useDevice } from '@/features/device';
import { signInAndPrint, signOutAndPrint } from '@/features/door-printing';
import type { SignInPorts } from '@/features/sign-in';
import { ActivityContext } from './idle-guard';
import { PassProof } from './pass-proof';
import type { SceneProps } from './scenes';

/** How the sign-in steps reach the tablet's cache and queue. */
export function useKioskPorts({ config, onDone, onHome }: SceneProps): SignInPorts {
  return {
    searchHosts: (query, limit) => useDevice.getState().searchStaff(query, limit),
    async findReturning(query) {
      if (useDevice.getState().offline) return [];
      return (await deviceApi.post<{ items: ReturningMatch[] }>('/device/returning', query)).items;
    },
    Proof: config.building.phoneSignIn ? PassProof : undefined,
    findOpenVisit: (person) => openVisitOf(config, currentVisits(), serverNow(), person)?.visitId ?? null,
    isBlocked: (person) => isBlocked(config.hashKey, useDevice.getState().blocked, person),
    passFacts: async () => ({
      keys: config.trustKeys ?? [],
      offsets: config.building.offsets,
      now: serverNow,
    }),
    signOut: (visitId) => signOutAndPrint(config, visitId),
    async submit({ id, arrival }) {
      await signInAndPrint(config, arrival, id);
      return undefined;
    },
    // Without this write the host is still told, a few minutes later.
    endGroup: (groupId) => void recordGroupEnd(config, groupId).catch(() => {}),
    finish: (result) => onDone({ kind: 'visit', ...result }),
    cancel: onHome,
    mediaUri: (url) => mediaUri(url),
    activity: useContext(ActivityContext),
  };
}
