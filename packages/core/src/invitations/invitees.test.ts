import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readInvitees, writeInvitees } from './invitees.ts';

const read = (text) =>
  readInvitees(text).invitees.map(({ email, name, company }) =>
    [email, name, company].filter(Boolean).join('|'),
  );

const PASTES = {
  'bare addresses': ['ana@x.com ben@x.com,\r\nCy@X.com;', ['ana@x.com', 'ben@x.com', 'cy@x.com']],
  "a mail program's To line": [
    'To: Ana Costa <ana@x.com>, "Okafor, Ben" <ben@x.com>, cy@x.com',
    ['ana@x.com|Ana Costa', 'ben@x.com|Ben Okafor', 'cy@x.com'],
  ],
  'surnames first, with semicolons and no quotes': [
    "Costa, Ana <ana@x.com>; O'Neil, Ben <o'neil@x.com>",
    ['ana@x.com|Ana Costa', "o'neil@x.com|Ben O'Neil"],
  ],
  'a spreadsheet with its headings': [
    'Name\tE-mail\tCompany\nAna Costa\tana@x.com\tTagus Marine\n李明\tli@x.com\tAcme',
    ['ana@x.com|Ana Costa|Tagus Marine', 'li@x.com|李明|Acme'],
  ],
  'first and last names in cells of their own': [
    'Ana\tCosta\tana@x.com\tTagus',
    ['ana@x.com|Ana Costa|Tagus'],
  ],
  'the address first': ['ana@x.com,Ana Costa,"Tagus, Lda"', ['ana@x.com|Ana Costa|Tagus, Lda']],
  'prose and links': [
    'Ana Costa (ana@x.com)\nBen Okafor - mailto:ben@x.com.\n"cy@x.com" <cy@x.com>',
    ['ana@x.com|Ana Costa', 'ben@x.com|Ben Okafor', 'cy@x.com'],
  ],
} as const;

for (const [what, [text, people]] of Object.entries(PASTES))
  test(`a pasted list is read from ${what}`, () => {
    assert.deepEqual(read(text), people);
    assert.deepEqual(
      readInvitees(text).problems.filter(({ code }) => code !== 'repeated'),
      [],
    );
  });

test('each problem names its line, and the other lines are still read', () => {
  const text = `ana@x.com\n\nBen Okafor\nCy <cy@nowhere>\nANA@x.com\n${'n'.repeat(201)} <d@x.com>\ne@x.com, f@x.com, Gil`;
  assert.deepEqual(
    readInvitees(text).problems.map(({ line, code }) => `${line} ${code}`),
    ['3 noAddress', '4 badAddress', '5 repeated', '6 tooLong', '7 noAddress'],
  );
  assert.deepEqual(read(text), ['ana@x.com', 'e@x.com', 'f@x.com']);
});

const words = fc.stringMatching(/^[A-Zéñ李][a-zé]{1,6}( [A-Z][a-z]{1,6}){1,2}$/);
const address = fc.stringMatching(/^[a-z][a-z0-9+_]{0,8}@[a-z]{1,8}\.(com|co\.uk)$/);
const peopleWith = (text) =>
  fc.uniqueArray(
    fc.record({ email: address, name: fc.option(text), company: fc.option(text) }, { noNullPrototype: true }),
    {
      selector: ({ email }) => email,
    },
  );

test('every address and name is found, however the list is laid out', () => {
  const styles = fc.constantFrom(
    ({ name, email }) => `${name} <${email}>`,
    ({ name, email }) => `"${name}" <${email.toUpperCase()}>`,
    ({ name, email }) => `${name}\t${email}`,
    ({ name, email }) => `${name}, ${email}`,
  );
  const separators = fc.constantFrom('\n', '\r\n', ', ', ';', '\t', ';\n\n');
  fc.assert(
    fc.property(peopleWith(words), styles, separators, (people, style, separator) => {
      const invitees = people.map((one) => ({ ...one, company: null }));
      const text = invitees.map((one) => (one.name ? style(one) : one.email)).join(separator);
      assert.deepEqual(readInvitees(text), { invitees, problems: [] });
    }),
    { seed: 4 },
  );
});

test('a written list reads back the same', () => {
  const awkward = fc.stringMatching(/^[A-Z][a-z,;<>"]{0,5}[a-z] [A-Z][a-z]{1,4}$/);
  fc.assert(
    fc.property(peopleWith(awkward), (invitees) =>
      assert.deepEqual(readInvitees(writeInvitees(invitees)), { invitees, problems: [] }),
    ),
    { seed: 4 },
  );
});

test('no line with an @ in it is dropped without a word', () => {
  const noise = fc.string({ unit: fc.constantFrom(...'ab.@<>",; \t'), maxLength: 30 });
  fc.assert(
    fc.property(noise, noise, (before, after) => {
      const { invitees, problems } = readInvitees(`${before}@${after}`);
      assert.ok(invitees.length + problems.length > 0);
    }),
    { seed: 4, numRuns: 500 },
  );
});
