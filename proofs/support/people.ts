import type { User } from '@visitor-sign/core/users';
import { fill } from '../../bench/support/load.ts';
import { nameOf } from '../../scripts/demo/people.ts';
import type { Site } from '../../scripts/harness/site.ts';

let visitors = 0;

export function newPerson() {
  visitors += 1;
  return { name: nameOf(visitors), email: `guest${visitors}@example.com` };
}

/** Gives each of them in turn, for ever. */
export function inTurn<T>(items: readonly T[]): () => T {
  let turn = 0;
  return () => items[turn++ % items.length] as T;
}

/** Hosts who are told by e-mail. With enough of them, no alert is folded into a summary. */
export async function addHosts({ api }: Site, count: number): Promise<string[]> {
  const ids: string[] = [];
  await fill(count, async (number) => {
    const host = { name: nameOf(number), email: `host${number}@example.com` };
    ids.push((await api.post<User>('users', host)).id);
  });
  return ids;
}
