/** "Ana Costa" as "Ana C.": enough to know oneself by on a screen that anyone can see. */
export function shortName(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  const [initial] = rest.pop() ?? '';
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}
