import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { workbook } from '../../../testing/workbook.ts';
import { readFile } from './read-file.ts';

const buildings = [{ id: 'b', name: 'Head office', country: 'GB' }];
const read = (file, sheet?): Promise<any> =>
  readFile(Buffer.from(file), { list: 'staff', roles: false, buildings, sheet });
const people = async (file, sheet?) =>
  (await read(file, sheet)).rows.map(({ name, email, phone, department }) =>
    [name, email, phone, department].filter(Boolean).join('|'),
  );

const JOERG = 'Name;E-Mail\r\nJörg Weiß; JOERG@example.com \r\n';
const savedAs = {
  'Windows-1252': Buffer.from(JOERG, 'latin1'),
  'UTF-8': JOERG,
  'UTF-8 with a mark': `\ufeff${JOERG}`,
  'tab-separated UTF-16': Buffer.from(`\ufeff${JOERG.replaceAll(';', '\t')}`, 'utf16le'),
  'a sep= line': `sep=:\n${JOERG.replaceAll(';', ':')}`,
  'a title and empty rows': `Staff, by name\n;\n\n${JOERG}\n;\n`,
  'old Mac line ends': JOERG.replaceAll('\n', ''),
  'spaces before quotes': 'Name, E-Mail\n"Jörg Weiß", "joerg@example.com"',
  'German name columns': 'Name;Vorname;E-Mail-Adresse\nWeiß;Jörg;joerg@example.com',
};
for (const [form, file] of Object.entries(savedAs))
  test(`a file with ${form} gives the same person`, async () => {
    assert.deepEqual(await people(file), ['Jörg Weiß|joerg@example.com']);
  });

const exports = {
  Outlook: `"Title","First Name","Last Name","Department","Business Phone","Mobile Phone","E-mail Address","E-mail Display Name"
"Dr","Ana","Costa","Legal","020 7946 0123","07700 900456","ana@example.com","Ana (work)"`,
  'Google Contacts': `First Name,Middle Name,Last Name,Organization Department,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value
Ana,,Costa,Legal,* Work,ana@example.com ::: ac@example.com,Mobile,+44 7700 900456`,
  'Google Workspace': `First Name [Required],Last Name [Required],Email Address [Required],Status [READ ONLY],Recovery Email,Work Phone,Mobile Phone,Department
Ana,Costa,ana@example.com,Active,home@example.net,,'+447700900456,Legal
Bo,Gone,bo@example.com,Suspended,,,,`,
  'Entra ID': `userPrincipalName,displayName,surname,mail,givenName,department,accountEnabled,mobilePhone
ac@example.onmicrosoft.com,"Costa, Ana",Costa,ana@example.com,Ana,Legal,True,+44 7700900456
bo@example.onmicrosoft.com,Bo Gone,Gone,,Bo,,False,`,
  'an HR system': `Headcount report\nEmployee #,Legal First Name,Legal Last Name,Home Email,Work Email,Cell Phone,Dept.,Employment Status
17,Ana,Costa,home@example.net,ana@example.com,="07700900456",Legal,Full-Time\nTotal: 1`,
};
for (const [origin, file] of Object.entries(exports))
  test(`the columns of ${origin} are understood`, async () => {
    assert.deepEqual(await people(file), ['Ana Costa|ana@example.com|+447700900456|Legal']);
  });

test('a workbook is read from its fullest list, or from the sheet that is asked for', async () => {
  const file = workbook({
    Cover: [['Staff of January']],
    Contractors: [['Name'], ['Bo Berg']],
    Staff: [['Export'], [], ['Name', 'Mobile'], ['Ana Costa', 447700900456], ['Cy Dale', 442079000000]],
  });
  assert.deepEqual(await people(file), ['Ana Costa|+447700900456', 'Cy Dale']);
  const { source, problems } = await read(file);
  assert.deepEqual([source.sheet, source.sheets], ['Staff', ['Contractors', 'Staff']]);
  assert.deepEqual([problems[0].row, problems[0].leftOut], [5, false]);
  assert.deepEqual(await people(file, 'Contractors'), ['Bo Berg']);
});

test('names whose letters are misread are left out, until the encoding is chosen', async () => {
  const file = Buffer.from('Name\nAgnès Brown\nBjörn Peña\nIñaki Núñez\nJörg Côté\n', 'latin1');
  const namesIn = async (encoding) =>
    (await readFile(file, { list: 'watchlist', encoding })).rows.map(({ name }) => name);
  const names = ['Agnès Brown', 'Björn Peña', 'Iñaki Núñez', 'Jörg Côté'];
  assert.deepEqual(await namesIn('windows-1252'), names);
  assert.deepEqual(await namesIn('windows-1251'), []);
  assert.deepEqual(await namesIn('utf-8'), []);
  assert.deepEqual(await namesIn(undefined), names);
  const cyrillic = Buffer.from('Name\nÈâàí Ïåòðîâ\n', 'latin1');
  assert.deepEqual((await readFile(cyrillic, { list: 'watchlist' })).rows, []);
  assert.equal(
    (await readFile(cyrillic, { list: 'watchlist', encoding: 'windows-1251' })).rows[0].name,
    'Иван Петров',
  );
});

test('a row whose cells have shifted is left out', async () => {
  const { rows, problems } = await read('Name,Department\nCosta, Ana,Legal\n');
  assert.deepEqual(rows, []);
  assert.match(problems[0].message, /more cells than there are headings/);
});

const refused = [
  ['nothing in it', '', /empty/],
  ['no headings', 'Ana Costa,ana@example.com', /No row of headings.*Ana Costa/],
  [
    'an open quote',
    'Name,Email\nAna,a@example.com\n"Bo,b@example.com\nCy,c@example.com',
    /Row 3 has a quotation mark/,
  ],
  ['too many rows', `Name\n${'Ana Costa\n'.repeat(50_001)}`, /more than 50000 rows/],
  ['the old Excel format', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old XLS format/],
  ['its end cut off', workbook({ Staff: [['Name']] }).subarray(0, 200), /damaged/],
  [
    'too much packed into it',
    zipSync({ 'xl/big.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 }),
    /more than 100 MB/,
  ],
] as const;
for (const [fault, file, message] of refused)
  test(`a file with ${fault} is refused, with the cause`, () => assert.rejects(read(file), message));
