import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPEECH_SAMPLE_RATE } from '../speech/index.ts';
import { denoise } from './denoise.ts';
import { expectAnswer, expectHost } from './expectations.ts';
import { anyOf } from './grammar.ts';
import { hostBook } from './hosts.ts';
import { lettersOf } from './letters.ts';
import { isRoomQuiet, speechIn } from './level.ts';
import { commandBook } from './phrases.ts';

/** The verdict if the model found each text this likely. */
function judge(expected, texts: Record<string, number>, { quietRoom = false, rarities = {} } = {}) {
  const free = Object.entries(texts).map(([text, logProbability]) => ({
    text,
    letters: lettersOf(text, expected.dots),
    logProbability,
    rarity: rarities[text] ?? 10 + 1.5 * lettersOf(text).length,
  }));
  const grammar = expected.allowed?.grammar ?? anyOf(hostBook(members).book, commandBook());
  return expected.judge({ free, allowed: free.filter(({ letters }) => grammar.accepts(letters)) }, quietRoom);
}
const hearing = (field, text) => judge(expectAnswer(field, 'GB'), { [text]: 0 });
const proposal = (value) => ({ kind: 'proposal', value });
const NOTHING = { kind: 'nothing' };

const staff = [
  'Dr. Inés Muñoz',
  'Mei Lin Chen',
  'Sofia Kaplan',
  '王伟',
  ...['Ash', 'Bell', 'Cole', 'Dunn'].map((name) => `David ${name}`),
];
const members = staff.map((name) => ({ id: name, name }));
const hosts = expectHost(members);

test('a host is found without accents, title or middle name, and by sound alone', () => {
  assert.deepEqual(judge(hosts, { "I'm here to see Ines Munoz, please.": 0 }), proposal('Dr. Inés Muñoz'));
  assert.deepEqual(judge(hosts, { 'Mei Chen': 0 }), proposal('Mei Lin Chen'));
  assert.equal(judge(hosts, { 'Sophia Caplan': 0 }).values[0], 'Sofia Kaplan');
});

test('names are searched for as the model would write them, whole and in parts', () => {
  const written = ['DR. INÉS MUÑOZ', "Mary-Jo O'Neill", 'McKay', '王伟'];
  const { answers, parts } = expectHost(written.map((name) => ({ id: name, name }))).script;
  assert.deepEqual(answers, ['Ines Munoz', "Mary Jo O'Neill", "Mary O'Neill", 'McKay']);
  assert.deepEqual(parts, ['Ines', 'Munoz', 'Mary', "O'Neill"]);
});

test('names that sound the same are both offered, whichever the model writes', () => {
  const namesakes = expectHost(['Sophia Caplan', 'Sofia Kaplan'].map((name) => ({ id: name, name })));
  assert.deepEqual(judge(namesakes, { 'Sofia Kaplan': 0 }).values, ['Sofia Kaplan', 'Sophia Caplan']);
});

test('a rare name beats a likelier one that the model would have written without the sound', () => {
  const heard = { 'Where are the lifts?': 0, 'David Bell': -8, 'Ines Munoz': -12 };
  const first = (rarities) => judge(hosts, heard, { rarities }).values[0];
  assert.equal(first({ 'David Bell': 22, 'Ines Munoz': 22 }), 'David Bell');
  assert.equal(first({ 'David Bell': 22, 'Ines Munoz': 34 }), 'Dr. Inés Muñoz');
});

test('"not right" is a no, but only when it is clearly likelier than "that\'s right"', () => {
  const yesNo = expectAnswer({ kind: 'yesNo' }, null);
  assert.deepEqual(judge(yesNo, { 'Not right': 0, "That's right": -8 }), proposal('no'));
  assert.deepEqual(judge(yesNo, { 'Not right': -1, "That's right": -1 }), proposal('yes'));
});

test('the free search does not follow a word that repeats itself', () => {
  assert.deepEqual(['skipskip', 'barbara'].map(hosts.free.bonusOf).map(Number.isFinite), [false, true]);
});

test('part of a name is only offered, and not at all when many share it', () => {
  assert.deepEqual(judge(hosts, { 'Mrs Kaplan': 0 }), { kind: 'choices', values: ['Sofia Kaplan'] });
  assert.deepEqual(judge(hosts, { David: 0 }), NOTHING);
});

test('an answer far less likely than other words is offered at most, and other talk is no yes or no', () => {
  const unlikely = judge(hosts, { 'Where are the lifts?': 0, 'David Bell': -20 });
  assert.deepEqual(unlikely, { kind: 'choices', values: ['David Bell'] });
  assert.deepEqual(
    judge(hosts, { 'Where are the lifts?': 0, 'David Bell': -20 }, { quietRoom: true }),
    NOTHING,
  );
  assert.deepEqual(judge(hosts, { 'Where are the lifts?': 0 }), NOTHING);
  assert.deepEqual(
    judge(expectAnswer({ kind: 'yesNo' }, null), { 'Where are the lifts?': 0, Yes: -15 }),
    NOTHING,
  );
});

test('an option is heard by its number in words, or by a word of its own, but never without its "no"', () => {
  const field = { kind: 'options', options: ['Floor 21', 'Job interview', 'No symptoms', 'Back', 'Yes'] };
  assert.deepEqual(hearing(field, 'Floor twenty-one'), proposal('Floor 21'));
  assert.deepEqual(hearing(field, 'An interview'), { kind: 'choices', values: ['Job interview'] });
  assert.deepEqual(hearing(field, 'Yeah'), proposal('Yes'));
  assert.deepEqual(hearing(field, 'Back'), proposal('Back'));
  assert.notEqual(hearing(field, 'Symptoms').kind, 'proposal');
});

test('every kind of field obeys the commands', () => {
  const fields = ['yesNo', 'phone', 'text', 'email', 'options'].map((kind) => ({
    kind,
    name: 'Al',
    options: ['A'],
  }));
  for (const expected of [hosts, ...fields.map((field) => expectAnswer(field, null))])
    for (const [command, text] of Object.entries({
      back: 'Go back.',
      repeat: 'Repeat, please',
      skip: 'Skip.',
    }))
      assert.deepEqual(judge(expected, { [text]: 0 }), { kind: 'command', command });
});

test('a number that a line can have beats a likelier one that none can', () => {
  const heard = { '07700 9001234': -1, '07700 900123': -3 };
  assert.deepEqual(judge(expectAnswer({ kind: 'phone' }, 'GB'), heard), proposal('07700900123'));
});

test("an address is made of the visitor's name and company, and its dot is heard", () => {
  const field = { kind: 'email', name: 'Zoë Hart', company: 'Oak & Ash Ltd' };
  assert.deepEqual(
    hearing(field, 'Zoe dot Hart at Oak Ash dot co dot UK.'),
    proposal('zoe.hart@oakash.co.uk'),
  );
  assert.deepEqual(hearing(field, 'zoehart@gmail.com'), proposal('zoehart@gmail.com'));
});

test('a dictated name loses its lead-in and punctuation', () => {
  const name = { kind: 'text', of: 'name' };
  assert.deepEqual(hearing(name, ' Hello, my name is Ada, Stone.'), proposal('Ada Stone'));
  assert.deepEqual(hearing(name, ' Émile Beck.'), proposal('Émile Beck'));
});

const seconds = (length, sampleAt) =>
  new Float32Array(length * SPEECH_SAMPLE_RATE).map((_, at) => sampleAt(at / SPEECH_SAMPLE_RATE));
const tone = (time) => 0.2 * Math.sin(2 * Math.PI * 440 * time);
const briefly = (sampleAt) => (time) => (time >= 1 && time < 1.5 ? sampleAt(time) : 0);
/** Its pitch falls, as a voice's does. */
const burst = briefly((time) => 0.2 * Math.sin(2 * Math.PI * (700 - 100 * time) * time));

test('silence, a steady hum, a click and an empty clip hold no speech', () => {
  for (const clip of [
    seconds(2, () => 0),
    seconds(2, tone),
    seconds(2, (time) => Number(time === 1)),
    seconds(0, tone),
  ])
    assert.equal(speechIn(clip), null);
});

test('a buzzer holds no speech, at any pitch, steady or in pulses', () => {
  const waves = [(phase) => phase - 0.5, (phase) => (phase < 0.5 ? 0.3 : -0.3)];
  for (const wave of waves)
    for (const hertz of [100, 173, 310]) {
      const buzz = (time) => wave((time * hertz) % 1);
      assert.equal(speechIn(seconds(2, briefly(buzz))), null);
      assert.equal(speechIn(seconds(2, (time) => (time % 0.5 > 0.25 ? buzz(time) : 0))), null);
    }
});

test('a sound is cut out with a little quiet around it, at the same level however softly it came', () => {
  for (const gain of [1, 0.05]) {
    const speech = speechIn(seconds(3, (time) => gain * burst(time)));
    assert.ok(Math.abs(speech.length / SPEECH_SAMPLE_RATE - 1) < 0.1);
    assert.ok(Math.abs(Math.max(...speech.map(Math.abs)) - 0.9) < 1e-6);
  }
});

test('a room is quiet when the sound stands far above its hum', () => {
  const withHum = (gain) => seconds(3, (time) => burst(time) + gain * tone(time));
  assert.deepEqual([0, 0.01, 0.1].map(withHum).map(isRoomQuiet), [true, true, false]);
});

test('the noise filter takes out a hum and leaves the sound', () => {
  const cleaned = denoise(seconds(3, (time) => burst(time) + 0.1 * Math.sin(2 * Math.PI * 2000 * time)));
  const errors = cleaned.map((sample, at) => Math.abs(sample - burst(at / SPEECH_SAMPLE_RATE)));
  assert.ok(errors.reduce((sum, error) => sum + error) / errors.length < 0.005);
});
