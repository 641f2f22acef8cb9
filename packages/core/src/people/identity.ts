import type { PersonDetails } from '../forms/index.ts';
import { nameKeys, nameWords, sameName } from '../names/index.ts';

/** Every name and contact that one person has gone by. */
export interface Identity {
  names: string[];
  emails: string[];
  phones: string[];
}

type Given = { [Key in 'name' | 'email' | 'phone']: PersonDetails[Key] | null };

export function identityOf(given: readonly Given[]): Identity {
  const each = (key: keyof Given) => [...new Set(given.flatMap((one) => one[key] || []))];
  return { names: each('name'), emails: each('email'), phones: each('phone') };
}

/** Two identities share a key when they share a name and a contact, which is what makes them one person. */
export function identityKeys({ names, emails, phones }: Identity): string[] {
  const keys = new Set(names.flatMap(nameKeys));
  return [...keys].flatMap((key) => [...emails, ...phones].map((contact) => `${key} ${contact}`));
}

/** Whether a name that someone else typed, perhaps only a first name, can be this person's. */
export function mayBeCalled({ names }: Pick<Identity, 'names'>, typed: string): boolean {
  const words = nameWords(typed);
  return names.some((name) => {
    const own = nameWords(name);
    return sameName(name, typed) || (words.length > 0 && words.every((word) => own.includes(word)));
  });
}
