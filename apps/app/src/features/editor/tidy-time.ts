/** Reads `9`, `930`, `9.30` or `9:30` as a time of day. Anything else is left for the schema to refuse. */
export function tidyTime(typed: string): string {
  const [, hours, minutes = '00'] = /^(\d{1,2}?)[:.h ]?(\d\d)?$/.exec(typed.trim()) ?? [];
  if (hours === undefined) return typed;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return time === '24:00' ? '00:00' : time;
}
