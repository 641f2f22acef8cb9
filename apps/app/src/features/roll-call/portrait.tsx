import type { ListedPerson } from '@visitor-sign/core/emergency';
import { useEffect, useState } from 'react';
import { Avatar } from '@/ui';
import type { Warden } from './warden';

/** A row that only flies past in a scroll fetches nothing. */
const SETTLE_MS = 150;

type PortraitProps = { person: ListedPerson; photo: Warden['photo']; size: number };

/** Falls back on a monogram where there is no photo, or no server to give it. */
export function Portrait({ person: { id, name, hasPhoto }, photo, size }: PortraitProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!hasPhoto) return;
    const timer = setTimeout(() => photo(id).then(setUri, () => {}), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [id, hasPhoto, photo]);
  return <Avatar name={name} uri={uri} size={size} />;
}
