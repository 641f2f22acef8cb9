import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scan } from './hermes-scan.ts';
import { problemsOf } from './verdict.ts';

const lacked = (code: string, file = '/packages/core/src/rule.ts') =>
  problemsOf(scan(code).map((mention) => ({ ...mention, file }))).map((problem) => problem.split(' ').at(-1));

test('the DOM, and JavaScript that Hermes lacks, are found', () => {
  const cases = {
    document: 'document.title = "x"',
    localStorage: 'window.localStorage.getItem("x")',
    crypto: 'globalThis.crypto.randomUUID()',
    'navigator.clipboard': 'navigator.clipboard.writeText("x")',
    'Intl.PluralRules': 'new Intl.PluralRules("en")',
    'Array.fromAsync': 'Array.fromAsync([])',
    '.toSorted': '[2, 1].toSorted()',
    WebAssembly: 'WebAssembly.compile()',
  };
  for (const [name, code] of Object.entries(cases)) assert.deepEqual(lacked(code), [name]);
});

test('what a device has, local names and optional calls pass', () => {
  const code = `
    structuredClone(new TextDecoder().decode(new Uint8Array()));
    new Intl.DateTimeFormat().formatRange?.(0, 1);
    (function (document, Intl) { return { location: document.title, rules: new Intl.PluralRules() }; })();`;
  assert.deepEqual(lacked(code), []);
});

test('asking first excuses a library, and not our own code', () => {
  const code = 'if (typeof document !== "undefined") document.title = "x"';
  assert.deepEqual(lacked(code, '/node_modules/some/index.js'), []);
  assert.deepEqual(lacked(code), ['document']);
  assert.deepEqual(lacked('document.title = "x"', '/node_modules/some/index.js'), ['document']);
});
