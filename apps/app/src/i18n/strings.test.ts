import { languages } from './languages';
import { pluralForm } from './plural';
import { defineEnglish, translator } from './strings';

const strings = defineEnglish({
  hello: 'Hello {name}',
  people: { one: '{count} person', other: '{count} people' },
});

test('plural forms agree with the Unicode rules', () => {
  for (const language of languages) {
    const rules = new Intl.PluralRules(language);
    const counts = Array.from({ length: 250 }, (_, count) => count);
    expect(counts.map((count) => pluralForm(language, count))).toEqual(
      counts.map((count) => rules.select(count)),
    );
  }
});

test('a value is inserted as text, whatever it holds', () => {
  expect(translator(strings, 'en')('hello', { name: '$& {name}' })).toBe('Hello $& {name}');
});

test('English-only strings keep English plurals in any language', () => {
  expect(translator(strings, 'zh')('people', { count: 1 })).toBe('1 person');
});
