/** Reads `17:30`, `17.30`, `1730`, `9` and `5:30 pm`, and gives `HH:mm`. */
export function readTimeOfDay(typed: string): string | null {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})(?:[:.h ]?(\d\d))?\s*(?:([ap])m?)?$/i.exec(typed.trim()) ?? [];
  if (hours === undefined || Number(minutes) > 59 || Number(hours) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** For an input that a schema checks: what cannot be read is left for it to refuse. A day may end at `24:00`. */
export const tidyTime = (typed: string): string =>
  /^24([:.h ]?00)?$/.test(typed.trim()) ? '00:00' : (readTimeOfDay(typed) ?? typed);
