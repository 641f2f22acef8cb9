import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { foldName, indexByName, sameName, shortName } from './index.ts';

test('case, accents, apostrophes, spacing and word order do not make another name', () => {
  const pairs = [
    ["Dara O'Keane", 'Dara O’Keane'],
    ["Dara O'Keane", 'dara  okeane '],
    ["Dara O'Keane", 'O Keane, Dara'],
    ['Łukasz Sørensen', 'sorensen lukasz'],
    ['Jörg Weiß', 'JORG WEISS'],
    ['Zoë Nguyễn-Šimić', 'zoe nguyen simic'],
    ['İpek Işık', 'ipek isik'],
    ['王小明', '王 小明'],
    ['أحمد', 'اَحْمَد'],
    ['Sam Reed', 'Ｓａｍ Re\u200bed'],
  ];
  for (const [a, b] of pairs) assert.ok(sameName(a, b), `${a} / ${b}`);
});

test('parts of words, anagrams and other vowels do', () => {
  for (const [a, b] of [
    ['Ann Lee', 'Joann Leeds'],
    ['Ann Lee', 'Ann'],
    ['Amy Lee', 'May Lee'],
    ['प्रिया', 'प्रिय'],
    ['', ' '],
  ])
    assert.ok(!sameName(a, b), `${a} / ${b}`);
});

test('folding twice changes nothing, and a name is itself in any order', () => {
  const words = fc.array(fc.stringMatching(/^[a-zéøßA-Z]{1,8}$/), { minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => foldName(foldName(name)) === foldName(name)),
    { seed: 1 },
  );
  fc.assert(
    fc.property(words, (all) => sameName(all.join(' '), all.toReversed().join('  '))),
    { seed: 1 },
  );
});

test('search puts names that start with the query first', () => {
  const search = indexByName(['Ashlee Young', 'Hana Lee', 'Inés Muñoz', '陈美玲'].map((name) => ({ name })));
  const names = (query, limit = 5) => search(query, limit).map(({ name }) => name);
  assert.deepEqual(names('lee'), ['Hana Lee', 'Ashlee Young']);
  assert.deepEqual(names('lee', 1), ['Hana Lee']);
  assert.deepEqual(names('MUÑOZ in'), ['Inés Muñoz']);
  assert.deepEqual(names('美玲'), ['陈美玲']);
  assert.deepEqual(names(' '), []);
});

test('longer names never crowd out the very name that was typed', () => {
  const search = indexByName(['Ann Leeds', 'Anna Lee', 'Ann Marie Lee', 'Ann Lee'].map((name) => ({ name })));
  assert.deepEqual(
    search('ann lee', 2).map(({ name }) => name),
    ['Ann Lee', 'Ann Marie Lee'],
  );
});

test('a short name is the first name and an initial', () => {
  assert.deepEqual(['Ana Maria costa', 'Sukarti', '王'].map(shortName), ['Ana C.', 'Sukarti', '王']);
});

test('a search that stops at a limit gives the first of all its matches', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' '), minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.array(text, { size: 'medium' }), text, fc.nat(5), (names, query, limit) => {
      const search = indexByName(names.map((name) => ({ name })));
      assert.deepEqual(search(query, limit), search(query, names.length).slice(0, limit));
    }),
    { seed: 1 },
  );
});
