export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A place's lead over UTC, in minutes, at an instant in milliseconds. */
export type OffsetAt = (instant: number) => number;

/** Each entry holds from its instant until the next entry's. Devices get this in place of zone rules. */
export type OffsetTable = { from: number; minutes: number }[];

export function tableOffsets(table: OffsetTable): OffsetAt {
  return (instant) => {
    let minutes = table[0]?.minutes ?? 0;
    for (const entry of table) if (entry.from <= instant) minutes = entry.minutes;
    return minutes;
  };
}

export function offsetTable(offsetAt: OffsetAt, from: number, to: number): OffsetTable {
  const table = [{ from, minutes: offsetAt(from) }];
  for (let start = from; start < to; start += 7 * DAY) {
    let [before, after] = [start, start + 7 * DAY];
    const minutes = offsetAt(after);
    if (minutes === offsetAt(before)) continue;
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2);
      if (offsetAt(middle) === minutes) after = middle;
      else before = middle;
    }
    table.push({ from: after, minutes });
  }
  return table;
}
