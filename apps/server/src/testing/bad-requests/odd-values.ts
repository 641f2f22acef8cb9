const cursorOf = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'x\udfffy', '\r\nBcc: x', '\u2028', '\ufeff', '\uffff', '\u202eabc'],
  ...['%', '_', '\\', '%00', '"', "'", "'; --", '.*(', '$&', '{name}{', '=1+1', '<b>', '../..', '-', '.'],
  ...['__proto__', 'constructor', 'toString', 'null', 'true', '0', '-1', '1e999', 'NaN', '9'.repeat(30)],
  ...['👩‍👩‍👧', 'İß', 'ﷺ'.repeat(60), '́'.repeat(150), '名', 'محمد ١٢', 'น้ำ', '+447700900001', 'a@b.example'],
];

export const NUMBERS = [
  ...[0, -1, 1, 0.5, 1e-320, 255, 65_536, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 32],
  ...[253_402_300_800_000, 8.64e15, 8.64e15 + 1, 2 ** 53 - 1, 1 - 2 ** 53, 2 ** 63, 1e308],
];

export const DAYS = [
  ...['0000-01-01', '0001-01-01', '0099-12-31', '1969-12-31', '2000-01-01', '2027-01-11', '2027-01-12'],
  ...['2027-02-30', '2027-03-28', '2028-02-29', '2099-12-31', '9999-12-31'],
];

export const CLOCKS = [
  '00:00:00Z',
  '23:59:59.999999999Z',
  '01:30:00+23:59',
  '08:00:00-23:59',
  '23:59:60Z',
  '09:00Z',
];

export const CURSORS = [
  ...[
    [],
    [-1],
    [2 ** 53 - 1],
    [1e30],
    [''],
    ['\0'],
    ['\ud800', 'x'],
    ['', ''],
    [2 ** 53 - 1, 'x'],
    [-(2 ** 53) + 1, ''],
  ],
  ...[[0, '\0'], [0.5, 'x'], ['x', 2 ** 53 - 1], [1, 1], [1, 1, 'x'], [null], {}, 'x'],
].map(cursorOf);

export const SHAPES = [
  ...[null, true, false, [], {}, [null], [[]], [{}], { length: 1e9 }, { toString: 1 }, { constructor: 'x' }],
  ...['x'.repeat(5000), Array(600).fill('x')],
];

export const BROKEN_BODIES = [
  ...['', '{', '{"a":', 'null', '0', '""', '[]', '{"__proto__":{"a":1}}', '{"a":1e999}', '\ufeff{}', '{}{}'],
  ...['['.repeat(5000), '{"a":'.repeat(2000), 'PK\x03\x04', '%PDF-', '<svg', 'name\n"', 'a,b\n\0,\0'],
].map((text) => Buffer.from(text));

export const HEADERS = [
  ...['text/plain', 'application/json; charset=utf-16', 'multipart/form-data', ';', ''].map((type) => ({
    'content-type': type,
  })),
  ...['', 'Bearer', 'Bearer a.b.c', 'Bearer vsk_', 'Basic ÿ', `Bearer ${'é'.repeat(38)}`].map(
    (authorization) => ({
      authorization,
    }),
  ),
  ...['bytes=9999999-', 'bytes=5-1', 'x'].map((range) => ({ range })),
  ...[
    { 'if-none-match': '*' },
    { 'if-match': 'x' },
    { 'content-encoding': 'gzip' },
    { 'accept-language': ';;' },
  ],
  ...[{ 'x-forwarded-for': 'ÿ' }, { origin: 'null' }, { host: '[' }],
];
