import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fitSms, smsParts } from './sms.ts';

test('parts are counted as a network counts them', () => {
  const cases = [
    ['é', 160, 1],
    ['a', 161, 2],
    ['a', 306, 2],
    ['a', 307, 3],
    ['€', 81, 2],
    ['ë', 70, 1],
    ['ë', 135, 3],
    ['🙂', 36, 2],
  ];
  for (const [character, length, parts] of cases)
    assert.equal(smsParts(character.repeat(length)), parts, `${length} ${character}`);
});

test('a text never takes more than four parts, and whatever is cut has a link', () => {
  const link = 'https://example.com/a';
  const texts = fc.string({ unit: fc.constantFrom('a', ' ', '€', 'ë', '🙂'), maxLength: 900, size: 'max' });
  const holds = (text) => {
    const fitted = fitSms(text, link);
    return smsParts(fitted) <= 4 && fitted.isWellFormed() && (fitted === text || fitted.endsWith(link));
  };
  fc.assert(fc.property(texts, holds), { seed: 6 });
});
