import { BROKEN_BODIES, CLOCKS, CURSORS, DAYS, HEADERS, NUMBERS, SHAPES, TEXTS } from './odd-values.ts';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const percentEncoded = (value) => encodeURIComponent(String(isObject(value) ? '{}' : value).toWellFormed());

/** Whatever is generated, a field that names another machine names the mock. */
function pinAddresses(value, mock) {
  if (Array.isArray(value)) return value.map((item) => pinAddresses(item, mock));
  if (!isObject(value)) return value;
  const address = `${mock.host}:${mock.port}`;
  const takesPort = 'ldapHost' in value || ('host' in value && !('model' in value));
  const pinned = Object.entries(value).map(([key, item]) => {
    if (typeof item !== 'string') return [key, pinAddresses(item, mock)];
    if (/host$/i.test(key)) return [key, takesPort ? mock.host : address];
    return [
      key,
      /^(url|tokenUrl|\w+WebhookUrl)$/.test(key) ? `http://${address}/${item.slice(0, 40)}` : item,
    ];
  });
  return { ...Object.fromEntries(pinned), ...(takesPort && { port: mock.port }) };
}

/** Spoils good requests, led by their JSON schemas. `random` gives 0 to 1, and `ids` are those of real records. */
export function createGenerator(random: () => number, ids: string[], mock) {
  const pick = (list) => list[Math.floor(random() * list.length)];
  const chance = (share) => random() < share;
  const anything = () => pick(pick([TEXTS, NUMBERS, SHAPES]));
  const branchOf = (schema = {}) => {
    const branches = schema.anyOf ?? schema.oneOf;
    return branches ? branchOf(pick(branches)) : schema;
  };

  function textFor({ format, pattern, maxLength = 300 }, name) {
    if (name === 'cursor') return pick(CURSORS);
    if (format === 'date') return pick(DAYS);
    if (format === 'date-time') return `${pick(DAYS)}T${pick(CLOCKS)}`;
    if (/email/i.test(name) && chance(0.7))
      return `${pick(['a', "o'b+c", 'x'.repeat(64), pick(TEXTS)])}@b.example`;
    if (pattern?.includes('{1,64}')) return chance(0.8) ? pick(ids) : pick(['x', '__proto__', 'constructor']);
    if (chance(0.15)) return ''.padEnd(Math.min(maxLength + pick([0, 0, 1]), 60_000), pick(TEXTS));
    return chance(0.5) ? pick(TEXTS) : `Al${pick(TEXTS)} ${pick(TEXTS)}`;
  }

  /** Of the right type, and at or just past the edge, so that much of it gets through the schema. */
  function edgeOf(whole, name) {
    const schema = branchOf(whole);
    if ('const' in schema) return schema.const;
    if (schema.enum) return pick(schema.enum);
    const type = pick([schema.type].flat());
    if (type === 'string') return textFor(schema, name);
    if (type === 'boolean') return chance(0.5);
    if (type === 'null') return null;
    if (type === 'array')
      return Array.from({ length: pick([0, 1, 1, 2, 5]) }, () => edgeOf(schema.items, name));
    if (type === 'integer' || type === 'number')
      return (chance(0.4) ? pick([schema.minimum, schema.maximum]) : undefined) ?? pick(NUMBERS);
    if (type !== 'object') return anything();
    if (!schema.properties)
      return {
        [edgeOf({ type: 'string', ...schema.propertyNames }, '')]: edgeOf(
          schema.additionalProperties || {},
          '',
        ),
      };
    const kept = Object.entries(schema.properties).filter(
      ([key]) => schema.required?.includes(key) || chance(0.2),
    );
    return Object.fromEntries(kept.map(([key, part]) => [key, edgeOf(part, key)]));
  }

  /** Changes one place in a value, and leaves the rest good. */
  function spoil(value, whole, name = '') {
    const schema = branchOf(whole);
    if (Array.isArray(value) && value.length > 0 && chance(0.6))
      return value.with(0, spoil(value[0], schema.items, name));
    if (isObject(value) && chance(name ? 0.85 : 0.98)) {
      const key = pick([...Object.keys(value), ...Object.keys(schema.properties ?? {})]) ?? pick(TEXTS);
      return {
        ...value,
        [key]: spoil(value[key], schema.properties?.[key] ?? (schema.additionalProperties || {}), key),
      };
    }
    if (chance(0.05)) return undefined;
    return chance(0.75) ? edgeOf(schema, name) : anything();
  }

  function spoilBytes(bytes) {
    if (chance(0.4)) return pick(BROKEN_BODIES);
    const at = Math.floor(random() * bytes.length);
    const inserted = Buffer.from(pick([[0], [0xff], [0xed, 0xa0, 0x80], [0x22], [0x2c, 0x0a]]));
    return Buffer.concat([
      bytes.subarray(0, at),
      inserted,
      chance(0.5) ? bytes.subarray(at) : Buffer.alloc(0),
    ]);
  }

  const ways = {
    body: ({ body }, schemas) => ({ body: pinAddresses(spoil(body ?? {}, schemas.body), mock) }),
    file: ({ body }) => ({ body: spoilBytes(body) }),
    // Never a spoilt copy of the good body, in which an address could have changed.
    syntax: () => ({ body: pick(BROKEN_BODIES), headers: { 'content-type': 'application/json' } }),
    query({ query }, schemas) {
      const values = spoil(query, schemas.query);
      const pairs = Object.entries(isObject(values) ? values : {}).flatMap(([key, value]) =>
        [value ?? []]
          .flat()
          .slice(0, 3)
          .map((one) => `${percentEncoded(key)}=${percentEncoded(one).slice(0, 3000)}`),
      );
      return {
        query: [
          ...pairs,
          ...(chance(0.1) ? [pick([pairs[0] ?? '', '%', 'a[b]=%ff', 'q=%ed%a0%80'])] : []),
        ].join('&'),
      };
    },
    path({ params }) {
      const name = pick(
        Object.keys(params).flatMap((key) => (key === 'accountId' ? [key] : [key, key, key])),
      );
      const value = pick([
        percentEncoded(pick(TEXTS)),
        params[name].slice(0, -1),
        '%zz',
        'x'.repeat(1001),
        crypto.randomUUID(),
      ]);
      return { params: { ...params, [name]: value } };
    },
    header: ({ headers }) => ({ headers: { ...headers, ...pick(HEADERS) } }),
  };

  /** `schemas` has the operation's `body` and `query`, where it takes them. */
  return function badRequest(good, schemas) {
    const weights = {
      body: schemas.body ? 24 : 0,
      file: Buffer.isBuffer(good.body) ? 12 : 0,
      syntax: good.method === 'GET' ? 0 : 1,
      query: schemas.query ? 20 : 0,
      path: good.pattern.includes(':') ? 2 : 0,
      header: 1,
    };
    const way = pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
    const once = { ...good, ...ways[way](good, schemas) };
    return way === 'body' && chance(0.25) ? { ...once, ...ways.body(once, schemas) } : once;
  };
}
