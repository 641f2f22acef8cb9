/** What one of our own QR codes stands for: a visit (to sign out), an employee's pass, or an invitation. */
export interface ScannedCode {
  kind: 'visit' | 'pass' | 'invite';
  value: string;
}

export const writeCode = ({ kind, value }: ScannedCode): string => `vs:${kind}:${value}`;

export function readCode(text: string): ScannedCode | null {
  const [, kind, value] = /^vs:(\w+):([\w-]{1,64})$/.exec(text.trim()) ?? [];
  return value && (kind === 'visit' || kind === 'pass' || kind === 'invite') ? { kind, value } : null;
}
