import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { refuseCostlyJson } from './json-shape.ts';

const nested = (depth, inner) => `${'['.repeat(depth)}${inner}${']'.repeat(depth)}`;
const zeros = (count) => Array(count).fill(0);

test('only nesting counts as depth, whatever brackets, quotes and backslashes a text holds', () => {
  const tricky = fc.string({ unit: fc.constantFrom('[', '{', ']', '"', '\\', ',', 'a'), maxLength: 80 });
  const holds = fc.property(tricky, fc.integer({ min: 29, max: 34 }), (text, depth) => {
    const json = `[${JSON.stringify(text)},${nested(depth - 1, JSON.stringify(text))}]`;
    assert.equal(refuseCostlyJson(json)?.status, depth > 32 ? 400 : undefined);
  });
  fc.assert(holds, { seed: 1 });
});

test("a batch's items may hold more values together than one body may", () => {
  const facts = (count, values) => JSON.stringify({ facts: Array(count).fill({ points: zeros(values) }) });
  assert.equal(refuseCostlyJson(JSON.stringify(zeros(50_000))), null);
  assert.equal(refuseCostlyJson(facts(3, 30_000))?.status, 413);
  assert.equal(refuseCostlyJson(facts(3, 30_000), true), null);
  assert.equal(refuseCostlyJson(facts(1, 60_000), true)?.status, 413);
  assert.equal(refuseCostlyJson(JSON.stringify({ facts: zeros(60_000) }), true)?.status, 413);
});
