import type { ReturningMatch } from '@visitor-sign/core/visits';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { SignInPorts } from '../ports';

/** A pause in typing that is long enough to spend one of the rate-limited look-ups on. */
const PAUSE_MS = 400;
/** How long a visitor is kept waiting for the server. */
const PATIENCE_MS = 1000;

const NOBODY: ReturningMatch[] = [];

/** Looks a contact up while the visitor is still looking at it, which saves them a tap. Each is asked for once. */
export function useLookup(find: SignInPorts['findReturning'], visitorTypeId: string, contact: string | null) {
  const [answers, setAnswers] = useState<Record<string, ReturningMatch[]>>({});
  const asked = useRef(new Map<string, Promise<ReturningMatch[]>>()).current;
  const finder = useRef(find);
  useEffect(() => {
    finder.current = find;
  });

  const ask = useCallback(
    (contact: string) => {
      const request = async () => (await finder.current?.({ contact, visitorTypeId })) ?? NOBODY;
      const answer =
        asked.get(contact) ??
        request().then(
          (matches) => {
            setAnswers((earlier) => ({ ...earlier, [contact]: matches }));
            return matches;
          },
          () => {
            asked.delete(contact);
            return NOBODY;
          },
        );
      asked.set(contact, answer);
      return answer;
    },
    [asked, visitorTypeId],
  );

  useEffect(() => {
    if (!contact) return;
    const pause = setTimeout(() => void ask(contact), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [ask, contact]);

  /** The matches, or none if the server is slow or away. */
  const lookUpNow = (contact: string) =>
    new Promise<ReturningMatch[]>((resolve) => {
      const patience = setTimeout(() => resolve(NOBODY), PATIENCE_MS);
      void ask(contact).then((matches) => {
        clearTimeout(patience);
        resolve(matches);
      });
    });

  const known = contact ? answers[contact] : undefined;
  return { matches: known ?? NOBODY, answered: known !== undefined, lookUpNow };
}
