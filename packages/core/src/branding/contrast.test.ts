import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { brighten, contrast, pressedShade, readableOn, textOn } from './contrast.ts';

const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
const seeded = { seed: 7, numRuns: 1000 };

test('contrast matches known WCAG ratios', () => {
  assert.equal(contrast('#000000', '#FFFFFF').toFixed(2), '21.00');
  assert.equal(contrast('#767676', '#FFFFFF').toFixed(2), '4.54');
  assert.equal(contrast('#FFFFFF', '#FF0000').toFixed(2), '4.00');
});

test('text reads on any background, pressed or not', () => {
  const holds = (background: string) =>
    [background, pressedShade(background, 0.15)].every((shade) => contrast(textOn(background), shade) >= 4.5);
  fc.assert(fc.property(colour, holds), seeded);
});

test('any colour can be made to read on any background', () => {
  const holds = (text: string, background: string) =>
    contrast(readableOn(text, background), background) >= 4.5;
  fc.assert(fc.property(colour, colour, holds), seeded);
});

test('a colour that already reads is left alone', () => {
  assert.equal(readableOn('#12382B', '#F7F8F6'), '#12382B');
});

test('brightening keeps the hue, and leaves black and light colours alone', () => {
  assert.deepEqual(['#102028', '#000000', '#FFEE00'].map(brighten), ['#50A0C8', '#000000', '#FFEE00']);
});
