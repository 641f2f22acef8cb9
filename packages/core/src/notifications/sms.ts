const GSM_BASIC = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
/** These take an escape as well, and so count twice. */
const GSM_EXTENDED = new Set('^{}\\[~]|€\f');

const MAX_PARTS = 4;

/** How many parts a text goes in. One character outside the GSM set makes every part less than half as long. */
export function smsParts(text: string): number {
  const characters = [...text];
  const gsm = characters.every((character) => GSM_BASIC.has(character) || GSM_EXTENDED.has(character));
  const sizes = characters.map((character) => (gsm && GSM_EXTENDED.has(character) ? 2 : character.length));
  const [single, perPart] = gsm ? [160, 153] : [70, 67];
  if (sizes.reduce((sum, size) => sum + size, 0) <= single) return 1;
  let [parts, used] = [1, 0];
  for (const size of sizes) {
    if (used + size > perPart) [parts, used] = [parts + 1, 0];
    used += size;
  }
  return parts;
}

/** The whole text if it goes in four parts, or else as much as does, followed by a link to the rest. */
export function fitSms(whole: string, link = ''): string {
  // A phone's curly apostrophe alone would halve the room.
  const text = whole.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
  if (smsParts(text) <= MAX_PARTS) return text;
  const characters = [...text];
  const cutAt = (length: number) => `${characters.slice(0, length).join('').trimEnd()}...\n${link}`.trimEnd();
  let [fits, tooLong] = [0, characters.length];
  while (tooLong - fits > 1) {
    const middle = Math.floor((fits + tooLong) / 2);
    if (smsParts(cutAt(middle)) <= MAX_PARTS) fits = middle;
    else tooLong = middle;
  }
  return cutAt(fits);
}
