import { errorBody } from '../common/index.ts';
import { type SyncResponse, syncResponse } from '../kiosks/index.ts';
import type { Refusal, SyncReply } from './ports.ts';

export type Verdict =
  | { kind: 'answered'; response: SyncResponse }
  | { kind: 'refused'; refusal: Refusal }
  | { kind: 'unauthorised' }
  | { kind: 'fault'; retryAfterMs: number };

export const FAULT: Verdict = { kind: 'fault', retryAfterMs: 0 };

/** A guest network's portal answers 200 and a proxy 401, so a status alone is not taken as the server's word. */
export function judgeReply({ status, body, retryAfterMs }: SyncReply): Verdict {
  if (status < 400) {
    const { data } = syncResponse.safeParse(body);
    return data ? { kind: 'answered', response: data } : FAULT;
  }
  if (status === 408 || status === 429 || status >= 500) {
    return { kind: 'fault', retryAfterMs: retryAfterMs ?? 0 };
  }
  const { data } = errorBody.safeParse(body);
  if (status === 401) return data ? { kind: 'unauthorised' } : FAULT;
  const { code, message } = data ?? { code: `http_${status}`, message: `HTTP ${status}` };
  return { kind: 'refused', refusal: { code, message } };
}
