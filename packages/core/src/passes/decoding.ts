import { base64urlnopad } from '@scure/base';
import { decode, Tokenizer, Type } from 'cborg';
import { Inflate, strFromU8 } from 'fflate';

export const MAX_INFLATED_BYTES = 256 * 1024;
export const MAX_DEPTH = 32;
/** DEFLATE grows about a thousandfold at most, so a bomb is stopped within one slice's megabyte. */
const SLICE_BYTES = 1024;

/** Every reader throws at the first thing that is wrong. The error never quotes the code. */
export function need(condition: unknown): asserts condition {
  if (!condition) throw new Error('Malformed');
}

export function inflate(compressed: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let size = 0;
  const stream = new Inflate((part) => {
    size += part.length;
    need(size <= MAX_INFLATED_BYTES);
    parts.push(part);
  });
  for (let at = 0; at < compressed.length; at += SLICE_BYTES)
    stream.push(compressed.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= compressed.length);
  const whole = new Uint8Array(size);
  for (const part of parts.reverse()) {
    size -= part.length;
    whole.set(part, size);
  }
  return whole;
}

/** Writes either alphabet of base64, padded or not, as unpadded base64url. */
export const asBase64Url = (text: string): string =>
  text.replace(/[\s=]/g, '').replace(/\+/g, '-').replace(/\//g, '_');

export function fromBase64(text: unknown): Uint8Array {
  need(typeof text === 'string');
  return base64urlnopad.decode(asBase64Url(text));
}

export const toBase64Url = (bytes: Uint8Array): string => base64urlnopad.encode(bytes);

export function parseJson(source: string | Uint8Array): unknown {
  const text = (typeof source === 'string' ? source : strFromU8(source)).replace(/^\uFEFF/, '');
  let depth = 0;
  let quoted = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '\\') at++;
    else if (character === '"') quoted = !quoted;
    else if (!quoted && (character === '{' || character === '[')) need(++depth <= MAX_DEPTH);
    else if (!quoted && (character === '}' || character === ']')) depth--;
  }
  return JSON.parse(text);
}

/** Walks the items without building them, to refuse deep nesting. Gives the tags that it met. */
function surveyCbor(bytes: Uint8Array): number[] {
  const tokens = new Tokenizer(bytes, { allowBigInt: true });
  const tags: number[] = [];
  const itemsLeft: number[] = [];
  while (!tokens.done()) {
    const { type, value } = tokens.next();
    const left = itemsLeft.pop();
    if (left !== undefined) itemsLeft.push(type === Type.break ? 0 : left - 1);
    if (type === Type.tag) tags.push(value);
    const items = type === Type.tag ? 1 : type === Type.array ? value : type === Type.map ? value * 2 : 0;
    need(items <= bytes.length || items === Number.POSITIVE_INFINITY);
    if (items > 0) need(itemsLeft.push(items) <= MAX_DEPTH);
    while (itemsLeft[itemsLeft.length - 1] === 0) itemsLeft.pop();
  }
  return tags;
}

/** Tags are dropped: issuers differ in which they write, and none changes a meaning here. */
export function parseCbor(bytes: Uint8Array): unknown {
  const tags = Object.fromEntries(surveyCbor(bytes).map((tag) => [tag, (inner: () => unknown) => inner()]));
  return decode(bytes, { useMaps: true, tags });
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** What lies at a path of keys in decoded JSON or CBOR, or undefined. */
export function dig(value: unknown, ...path: (string | number)[]): unknown {
  return path.reduce<unknown>(
    (inside, key) => (inside instanceof Map ? inside.get(key) : isObject(inside) ? inside[key] : undefined),
    value,
  );
}

export const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** The result of reading something from outside, or null if it is malformed. */
export function attempt<T>(read: () => T): T | null {
  try {
    return read();
  } catch {
    return null;
  }
}
