import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexByName } from './search.ts';

const NAMES = {
  أنجالي: 'Anjali Nair',
  محمد: 'Mohammed Khan',
  'جون سميث': 'John Smith',
  كارلوس: 'Carlos Ortega',
  فيليب: 'Philip Shaw',
  ريتشارد: 'Richard Fox',
  'ليلى حسن': 'ليلى حسن',
};
const search = indexByName(Object.values(NAMES).map((name) => ({ name })));

test('a name typed in Arabic finds its Latin spelling', () => {
  for (const [typed, name] of Object.entries(NAMES)) assert.deepEqual(search(typed, 5), [{ name }]);
});

test('one consonant lists nobody, and neither does another name', () => {
  for (const typed of ['ما', 'يحيى', 'عبدالله']) assert.deepEqual(search(typed, 5), []);
});
