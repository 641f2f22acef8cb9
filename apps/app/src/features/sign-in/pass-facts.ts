import type { PassRules } from '@visitor-sign/core/trust-lists';
import type { PassFacts } from './ports';

/** Fetches until it has worked once. The time then runs on from the server's, whatever the device's says. */
export function fetchedPassFacts(fetchRules: () => Promise<PassRules>): () => Promise<PassFacts> {
  let facts: Promise<PassFacts> | undefined;
  return () => {
    facts ??= fetchRules().then(
      ({ now, ...rules }) => {
        const skew = Date.parse(now) - Date.now();
        return { ...rules, now: () => Date.now() + skew };
      },
      (error: unknown) => {
        facts = undefined;
        throw error;
      },
    );
    return facts;
  };
}
