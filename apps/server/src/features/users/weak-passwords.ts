import { invalid } from '../../http/errors.ts';

const PRODUCT_WORDS = ['visitor sign', 'visitor', 'reception', 'kiosk', 'admin', 'password'];

const letters = (text: string) => text.toLowerCase().replace(/\P{L}/gu, '');

async function isCommon(password: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return dictionary['passwords-common'].includes(password) || /^(.{1,3})\1+$/su.test(password);
}

/** A 400 for what an attacker tries first: a leaked password, or a name that they know, with any digits and signs. */
export async function refuseWeakPassword(password: string, names: (string | null)[]): Promise<void> {
  const folded = password.normalize('NFKC').toLowerCase();
  if (await isCommon(folded))
    throw invalid({ password: 'Is one of the most common passwords. Try a few unrelated words.' });
  const known = [...PRODUCT_WORDS, ...names].flatMap((name) => (name ? [name, ...name.split(/[@\s]/)] : []));
  if (known.some((name) => letters(name).length > 2 && letters(name) === letters(folded)))
    throw invalid({ password: 'Is too close to your name, address or company. Try a few unrelated words.' });
}
