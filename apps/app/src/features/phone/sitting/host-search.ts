import type { Host } from '@visitor-sign/core/flow';
import type { Client } from '@/api';

/** Long enough to skip the letters of a quick typist, each of which would count against a shared limit. */
const SETTLE_MS = 150;

export function hostSearch(api: Client): (query: string) => Promise<Host[]> {
  let latest = '';
  return async (q) => {
    latest = q;
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    return latest === q ? (await api.get<{ items: Host[] }>('/phone/hosts', { query: { q } })).items : [];
  };
}
