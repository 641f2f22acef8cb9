import { HttpError } from './errors.ts';

const MAX_DEPTH = 32;
const MAX_VALUES = 50_000;
const MAX_CONTAINERS = 200_000;
/** In `{"facts": [{…}]}`, the depth inside one fact. */
const ITEM_DEPTH = 3;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

function endOfString(text: string, start: number): number {
  for (let end = text.indexOf('"', start + 1); end >= 0; end = text.indexOf('"', end + 1)) {
    let before = end - 1;
    while (text.charCodeAt(before) === BACKSLASH) before--;
    if ((end - before) % 2 === 1) return end;
  }
  return text.length;
}

const tooMuch = (limit: string) => new HttpError(413, 'too_large', `body: Must hold at most ${limit}`);

/**
 * Refuses JSON that would cost far more to parse and check than its size suggests, without parsing it. In a
 * batch, each item's values are counted by themselves, so that good items never add up to a refusal.
 */
export function refuseCostlyJson(text: string, isBatch = false): HttpError | null {
  let [depth, containers, values, valuesOfItem] = [0, 0, 0, 0];
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) at = endOfString(text, at);
    else if (code === COMMA) {
      const count = isBatch && depth >= ITEM_DEPTH ? ++valuesOfItem : ++values;
      if (count >= MAX_VALUES) return tooMuch(`${MAX_VALUES} values`);
    } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      if (++depth > MAX_DEPTH)
        return new HttpError(400, 'invalid', `body: Must be nested at most ${MAX_DEPTH} deep`);
      if (++containers > MAX_CONTAINERS) return tooMuch(`${MAX_CONTAINERS} lists and objects`);
    } else if ((code === CLOSE_LIST || code === CLOSE_OBJECT) && --depth < ITEM_DEPTH) valuesOfItem = 0;
  }
  return null;
}
