/** "Hana Lee" as "H. Lee". A name that has no such form is kept whole. */
function initialAndSurname(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  const initial = /^[\p{Lu}\p{Ll}]\p{M}*/u.exec(first)?.[0];
  return initial && rest.length > 0 ? `${initial}. ${rest.join(' ')}` : name;
}

interface ChatFacts {
  who: string;
  hostName: string | null;
  entryPointName: string;
  time: string;
}

/** Such as "Arrival: Jo Park for H. Lee at North Door 09:12". */
export function chatLine(
  event: 'Arrival' | 'Departure',
  { who, hostName, entryPointName, time }: ChatFacts,
): string {
  const host = hostName ? ` for ${initialAndSurname(hostName)}` : '';
  return `${event}: ${who}${host} at ${entryPointName} ${time}`.replace(/\s+/g, ' ');
}
