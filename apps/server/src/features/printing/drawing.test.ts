import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { createRenderer, trimmed } from '@visitor-sign/core/badges';
import { fontOf } from '@visitor-sign/core/fonts';
import { badgeLayout, MODELS, paperOf } from '@visitor-sign/core/printers';
import sharp from 'sharp';
import { canvasKitEngine } from '../../adapters/canvaskit.ts';
import { fontPath } from '../../adapters/fonts.ts';
import { scan } from '../../testing/labels.ts';
import { SAMPLE_PORTRAIT } from './sample-portrait.ts';

const engine = await canvasKitEngine();
const render = createRenderer(engine);
const tape = paperOf({ model: 'ql-820nwb', roll: '62' });
const photo = await sharp(Buffer.from(SAMPLE_PORTRAIT)).jpeg().toBuffer();
const code = 'vs:visit:0198f3a2-1111-7222-8333-444455556666';
const shared = {
  accountName: 'Harbour Works',
  logo: null,
  typeName: 'Guest',
  name: 'Ana Costa',
  company: 'Kestrel',
  code,
};
const badge = (more = {}): any => ({
  ...shared,
  kind: 'badge',
  layout: 'classic',
  date: 'Wed 6 Jan 2027',
  hostName: 'Hana Lee',
  photo,
  ...more,
});
const slip = (count): any => ({
  ...shared,
  kind: 'slip',
  title: 'Entry slip',
  rows: Array(count).fill({ label: 'Load', value: 'Two pallets' }),
});
const same = (a, b) => Buffer.compare(a.dots, b.dots) === 0;
const LONG = 'Alexandrina Wilhelmina Featherstonehaugh-Ravensworth';

/** Renders, and gives each text as it was finally set. */
async function textsOn(label, paper = tape) {
  const painted = [];
  const loaded = [];
  await createRenderer({
    ...engine,
    loadFace: async (face) => void loaded.push(face),
    setText(setting) {
      const set = engine.setText(setting);
      return {
        ...set,
        paint: (...area) => painted.push({ ...setting, lines: set.lines }) && set.paint(...area),
      };
    },
  })(label, paper);
  return { painted, loaded, of: (text) => painted.find((one) => one.text === text) };
}

test('on every roll and layout a long name stays inside the margins, and the code scans', async () => {
  const papers = Object.entries(MODELS).flatMap(([model, { rolls }]: any) =>
    rolls.map((roll) => paperOf({ model, roll })),
  );
  for (const paper of new Map(papers.map((one) => [JSON.stringify(one), one])).values())
    for (const layout of badgeLayout.options) {
      const name = layout === 'classic' ? 'W'.repeat(40) : LONG;
      const drawn = await render(badge({ layout, name, company: LONG, hostName: LONG }), paper);
      const where = `${layout} on ${JSON.stringify(paper)}`;
      assert.equal(scan(drawn), code, where);
      const [ink, margins] = [trimmed(drawn), 0.04 * Math.min(drawn.width, drawn.height)];
      assert.ok(ink.width <= drawn.width - margins && ink.height <= drawn.height - margins, where);
    }
});

test('a long name shrinks and wraps whole, and only an essay is cut short', async () => {
  await render(badge(), tape);
  const usual = (await textsOn(badge())).of('Ana Costa');
  for (const name of [LONG, 'W'.repeat(40)]) {
    const set = (await textsOn(badge({ name }))).of(name);
    assert.ok(set.size < usual.size && set.lines > 1 && set.maxLines === undefined);
  }
  const essay = 'Wolfgang '.repeat(22).trim();
  assert.ok((await textsOn(badge({ name: essay }))).of(essay).maxLines > 0);
});

test('every letter of a name in a common script has a glyph, in a face that is loaded only for it', async () => {
  const kit = await createRequire(import.meta.url)('canvaskit-wasm')();
  const faces = {};
  const names = {
    'Zoë Nguyễn-Šimić Łukasz Ýr Αλέξης Ярослава Ґ': [],
    'ليلى حداد پروین': ['arabic-bold'],
    'דוד כהן': ['hebrew-bold'],
    'प्रिया शर्मा': ['devanagari-bold'],
    'สมชาย น้ำใจดี': ['thai-bold'],
    '陈美玲 陳嘉欣 さくら ヤマダ ﾔﾏﾀﾞ 髙﨑 渡邊': ['han-bold'],
    김민준: ['korean-bold'],
  };
  for (const [name, needs] of Object.entries(names)) {
    for (const letter of name) {
      const font = fontOf(letter);
      faces[font] ??= kit.Typeface.MakeTypefaceFromData(readFileSync(fontPath(font, 'bold')));
      assert.notEqual(faces[font].getGlyphIDs(letter)[0], 0, letter);
    }
    await render(badge({ name }), tape);
    assert.deepEqual((await textsOn(badge({ name }))).loaded, ['latin-regular', 'latin-bold', ...needs]);
  }
});

test('Arabic is joined and runs from right to left', async () => {
  const draw = (name) => render(badge({ name }), tape);
  assert.ok(!same(await draw('ليلى'), await draw([...'ليلى'].join('\u200c'))));
  assert.equal((await textsOn(badge({ name: 'ليلى حداد' }))).of('ليلى حداد').rightToLeft, true);
});

test('a broken photo or logo gives the badge that none would', async () => {
  const rubbish = Buffer.from('not a picture');
  const bare = await render(badge({ photo: null }), tape);
  assert.ok(
    same(await render(badge({ photo: rubbish, logo: { key: 'broken', bytes: rubbish } }), tape), bare),
  );
  assert.equal(scan(await render(badge({ photo: photo.subarray(0, 900) }), tape)), code);
  assert.ok(!same(await render(badge(), tape), bare));
});

test('a white logo made for a dark ground prints as its black twin does', async () => {
  const withLogo = async (fill) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="100"><circle cx="50" cy="50" r="40" fill="${fill}"/></svg>`;
    return render(
      badge({ logo: { key: fill, bytes: await sharp(Buffer.from(svg)).png().toBuffer() } }),
      tape,
    );
  };
  const inkInCorner = ({ width, dots }) =>
    dots.subarray(0, 135 * width).filter((dot, at) => dot && at % width < 500).length;
  const [white, black] = [inkInCorner(await withLogo('white')), inkInCorner(await withLogo('black'))];
  // A disc of 84 dots across, give or take its edge.
  for (const ink of [white, black]) assert.ok(Math.abs(ink / (Math.PI * 42 ** 2) - 1) < 0.05, `${ink} dots`);
});

test('a face that the camera saw dimly prints about as light as one that was well lit', async () => {
  const blackShare = async (bytes) => {
    const { width, dots } = await render(badge({ photo: bytes }), tape);
    const cheeks = dots.filter(
      (_, at) => Math.abs((at % width) - 184) < 40 && Math.abs(at / width - 380) < 40,
    );
    return cheeks.reduce((sum, dot) => sum + dot) / cheeks.length;
  };
  const [lit, dim] = [await blackShare(photo), await blackShare(await sharp(photo).linear(0.25).toBuffer())];
  assert.ok(lit > 0.15 && lit < 0.55 && Math.abs(dim - lit) < 0.1, `${lit} and ${dim}`);
});

test('a slip grows with its answers on a roll, and keeps to the length of a label', async () => {
  const receipt = paperOf({ model: 'escpos', roll: '58' });
  const label = paperOf({ model: 'zebra-203', roll: '4x2in' });
  const [short, long] = [await render(slip(2), receipt), await render(slip(12), receipt)];
  assert.ok(long.height > short.height && long.width === 384);
  const crowded = await render(slip(16), label);
  assert.equal(crowded.height, label.along);
  for (const drawn of [short, crowded]) assert.equal(scan(drawn), code);
});
