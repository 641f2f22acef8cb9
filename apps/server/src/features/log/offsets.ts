import { DAY, type OffsetAt, zoneOffsets } from '@visitor-sign/core/time';

/** Asks `Intl` about a day's two ends, and about the times between only on a day when the clocks change. */
function byTheDay(exact: OffsetAt): OffsetAt {
  const days = new Map<number, number | null>();
  return (instant) => {
    const day = Math.floor(instant / DAY);
    let offset = days.get(day);
    if (offset === undefined) {
      offset = exact(day * DAY) === exact((day + 1) * DAY) ? exact(day * DAY) : null;
      days.set(day, offset);
    }
    return offset ?? exact(instant);
  };
}

const known = new Map<string, OffsetAt>();

/** `zoneOffsets`, for going through years of visits. */
export function quickOffsets(zone = 'UTC'): OffsetAt {
  let offsets = known.get(zone);
  if (!offsets) {
    offsets = byTheDay(zoneOffsets(zone));
    known.set(zone, offsets);
  }
  return offsets;
}
