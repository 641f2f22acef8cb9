import type { Invitation } from '@visitor-sign/core/invitations';
import { foldName } from '@visitor-sign/core/names';
import { MINUTE } from '@visitor-sign/core/time';
import { useEffect } from 'react';
import type { Query } from '@/api';
import { useList, useVisitEvents } from '@/features/console';
import { nameOf } from './describe';

const GATHER_MS = 300;

/** An invitation's status follows from visits and from the day, so both load the list again. */
export function useInvitations(query: Query) {
  const list = useList('pre-auths', query);
  const { refetch } = list;
  const visits = useVisitEvents();
  // A list that was kept while nobody looked has missed the visits since.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, query.when, query.buildingId]);
  useEffect(() => {
    let gathering: ReturnType<typeof setTimeout> | undefined;
    const stop = visits.subscribe(({ person }) => {
      if (!person?.email) return;
      gathering ??= setTimeout(() => {
        gathering = undefined;
        void refetch();
      }, GATHER_MS);
    });
    const clock = setInterval(refetch, 5 * MINUTE);
    return () => {
      stop();
      clearTimeout(gathering);
      clearInterval(clock);
    };
  }, [visits, refetch]);
  return list;
}

export function matching(invitations: Invitation[], search: string): Invitation[] {
  const words = foldName(search).split(' ');
  return invitations.filter((one) => {
    const text = foldName([nameOf(one), one.personEmail, one.company, one.hostName].join(' '));
    return words.every((word) => text.includes(word));
  });
}
