/** What one of our own QR codes stands for: a visit (to sign out), an employee's pass, or an invitation. */
export interface ScannedCode {
  kind: 'visit' | 'pass' | 'invite';
  value: string;
  /** On the pass in a visitor's phone: shows that the visit is theirs. */
  proof?: string;
}

export const writeCode = ({ kind, value, proof }: ScannedCode): string =>
  `vs:${kind}:${value}${proof ? `:${proof}` : ''}`;

export function readCode(text: string): ScannedCode | null {
  const [, kind, value, proof] = /^vs:(\w+):([\w-]{1,64})(?::([\w-]{1,64}))?$/.exec(text.trim()) ?? [];
  return value && (kind === 'visit' || kind === 'pass' || kind === 'invite')
    ? { kind, value, ...(proof && { proof }) }
    : null;
}
