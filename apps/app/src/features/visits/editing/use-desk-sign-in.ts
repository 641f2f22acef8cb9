import { useMutation } from '@tanstack/react-query';
import type { ArrivalInput, Visit } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { ApiError } from '@/api';
import { randomId } from '@/platform/ids';
import { useVisitWrites } from '../visit-actions';

interface Attempt {
  arrival: ArrivalInput & { entryPointId: string };
  /** The person's open visit, to be closed first. */
  closing?: string;
}

/** One sign-in, however many tries it takes: every try carries the same id, so a lost answer makes no second visit. */
export function useDeskSignIn(onSignedIn: (visit: Visit) => void) {
  const { change, signIn } = useVisitWrites();
  const [id] = useState(randomId);
  const attempt = useMutation({
    async mutationFn({ arrival, closing }: Attempt) {
      if (closing) await change(closing, { status: 'signedOut' });
      return signIn({ ...arrival, id, channel: 'desk' });
    },
    onSuccess: onSignedIn,
  });
  const { error } = attempt;
  const openVisitId =
    error instanceof ApiError && error.code === 'already_signed_in' ? error.fields.visitId : undefined;
  return { attempt, openVisitId };
}
