import { MINUTE, type OffsetAt } from './offsets.ts';

/** Clocks change only on a quarter hour, so one look-up serves the whole of one. */
const QUARTER_HOUR = 15 * MINUTE;
const REMEMBERED_QUARTERS = 512;

const zones = new Map<string, OffsetAt>();

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

function readOffsets(timeZone: string): OffsetAt {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const known = new Map<number, number>();
  return (instant) => {
    const quarter = Math.floor(instant / QUARTER_HOUR) * QUARTER_HOUR;
    let offset = known.get(quarter);
    if (offset === undefined) {
      const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(quarter)) ?? [];
      offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
      if (known.size === REMEMBERED_QUARTERS) known.clear();
      known.set(quarter, offset);
    }
    return offset;
  };
}

/** A zone's offsets from `Intl`. For the server only: devices use `tableOffsets`. */
export function zoneOffsets(timeZone: string): OffsetAt {
  const offsets = zones.get(timeZone) ?? readOffsets(timeZone);
  zones.set(timeZone, offsets);
  return offsets;
}
