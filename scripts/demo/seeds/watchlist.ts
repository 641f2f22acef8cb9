import type { Api } from '../../harness/api.ts';

/** Waiting at reception when the demo starts. */
export const HELD_VISITOR = 'Martin Voss';
export const BLOCKED_VISITOR = 'Sam Reed';
export const VIP_VISITOR = 'Helena Castellan';

export async function seedWatchlist(api: Api) {
  const entries = [
    { name: HELD_VISITOR, note: 'His contract ended in the autumn. Call Facilities before letting him in.' },
    { name: BLOCKED_VISITOR, note: 'Sells door to door. Not to go past the lobby.' },
    { name: VIP_VISITOR, kind: 'vip', note: 'Chair of the board. Offer the harbour room.' },
  ];
  for (const entry of entries) await api.post('watch-entries', entry);
}
