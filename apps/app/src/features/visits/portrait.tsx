import { skipToken, useQuery } from '@tanstack/react-query';
import type { Visit } from '@visitor-sign/core/visits';
import { useSession } from '@/features/session';
import { Avatar } from '@/ui';
import { nameOf } from './describe';

/** Long enough to scroll back, short enough that a long list does not fill the memory. */
const KEEP_MS = 60_000;

/** A picture that needs the user's token, as a `data:` address. */
export function useProtectedImage(path: string | null) {
  const { api } = useSession();
  return useQuery({
    queryKey: ['image', path],
    queryFn: path ? ({ signal }) => api.imageUri(path, { signal }) : skipToken,
    gcTime: KEEP_MS,
  });
}

type PortraitProps = { visit: Visit; size?: number };

function Photo({ visit, size }: PortraitProps) {
  return <Avatar name={nameOf(visit)} uri={useProtectedImage(visit.photoUrl).data} size={size} />;
}

/** A row with no photo is spared a query's cost. */
export function Portrait({ visit, size }: PortraitProps) {
  return visit.photoUrl ? <Photo visit={visit} size={size} /> : <Avatar name={nameOf(visit)} size={size} />;
}
