import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { csvCell, csvRow, followProgress } from './index.ts';

test('what a spreadsheet would run or round is marked as text', () => {
  for (const text of ['=1+1', '+447700900123', '-2', '@SUM(A1)', ' =1', '＝1', '0123', '123456789012'])
    assert.equal(csvCell(text), `'${text}`);
  for (const text of ['Ana', '12', '0', 'a=b']) assert.equal(csvCell(text), text);
});

test('separators, quotes and line breaks stay inside their cell', () => {
  assert.equal(
    csvRow(['a,b', 'say "hi"', 'x;=1', 'one\ntwo', null]),
    '"a,b","say ""hi""","x;=1","one\ntwo",\r\n',
  );
});

test('progress is the same however the file is cut into chunks', async () => {
  const file = Buffer.from('<< /Type /Pages\n //Type /Page\n /Type /Page\n/Type /Page\n');
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: file.length }), (size) => {
      const follow = followProgress('application/pdf', 4);
      let share = null;
      for (let at = 0; at < file.length; at += size) share = follow(file.subarray(at, at + size));
      assert.equal(share, 0.75);
    }),
    { seed: 1 },
  );
  assert.equal(followProgress('application/zip', 4)(file), null);
});
