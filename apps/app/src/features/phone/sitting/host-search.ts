import type { Host } from '@visitor-sign/core/flow';
import { isEnoughOfName } from '@visitor-sign/core/phone';
import type { Client } from '@/api';
import type { SignInPorts } from '@/features/sign-in';

/** Long enough to skip the letters of a quick typist, each of which would count against a shared limit. */
const SETTLE_MS = 150;

export function hostSearch(api: Client): SignInPorts['searchHosts'] {
  let latest = '';
  const search = async (q: string) => {
    latest = q;
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    return latest === q ? (await api.get<{ items: Host[] }>('/phone/hosts', { query: { q } })).items : [];
  };
  return Object.assign(search, { isEnough: isEnoughOfName });
}
