import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { encodeJob } from '@visitor-sign/core/printing';
import sharp from 'sharp';

const samples = resolve(import.meta.dirname, '../../../../../../shared/data/printer-jobs');
const skip = !existsSync(samples) && 'the sample jobs in ../shared/data/printer-jobs are absent';

async function bitmapOf(png) {
  const { data, info } = await sharp(png)
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    dots: Uint8Array.from(data, (grey) => (grey < 128 ? 1 : 0)),
  };
}

/** With no symmetry, so that any mirror, shift or turn shows. */
const noise = (width, height) => ({
  width,
  height,
  dots: Uint8Array.from(
    { length: width * height },
    (_, dot) => (Math.imul(dot * dot + 7, 2654435761) >>> 20) & 1,
  ),
});

for (const [file, picture, model, roll] of [
  ['ql820-62.bin', 'test-696x300.png', 'ql-820nwb', '62'],
  ['ql820-62red.bin', 'test-696x300.png', 'ql-810w', '62-red'],
  ['ql820-62x100.bin', 'test-696x1109.png', 'ql-820nwb', '62x100'],
  ['ql1110-62.bin', 'test-696x300.png', 'ql-1110nwb', '62'],
] as const)
  test(`a ${model} job on roll ${roll} is the independent driver's, byte for byte`, { skip }, async () => {
    const ours = Buffer.from(encodeJob(await bitmapOf(`${samples}/${picture}`), { model, roll }));
    const theirs = readFileSync(`${samples}/${file}`);
    // The driver also asks for a status here, which a QL never gives over the network.
    const rest = theirs.subarray(theirs.indexOf(Buffer.of(0x1b, 0x69, 0x61, 1)));
    assert.ok(ours.equals(Buffer.concat([Buffer.alloc(400), Buffer.of(0x1b, 0x40), rest])));
  });

for (const [model, width, height, perMm] of [
  ['zebra-203', 808, 596, 8],
  ['zebra-300', 1200, 882, 12],
] as const)
  test(`an independent renderer draws a ${model} job with no wrong dot`, async () => {
    const { api } = await (await import('zpl-renderer-js')).ready;
    const label = noise(width, height);
    const zpl = Buffer.from(encodeJob(label, { model, roll: '4x3in' })).toString();
    for (const [, bytes] of zpl.matchAll(/\^GFA,(\d+)/g)) assert.ok(Number(bytes) <= 99_999);
    const png = await api.zplToBase64Async(zpl, width / perMm, height / perMm, perMm);
    const drawn = await bitmapOf(Buffer.from(png, 'base64'));
    assert.deepEqual([drawn.width, drawn.height], [width, height]);
    assert.equal(drawn.dots.filter((dot, index) => dot !== label.dots[index]).length, 0);
  });

test('an ESC/POS job holds the same bands as an independent encoder’s, and ends with a cut', () => {
  const { width, height, dots } = noise(576, 600);
  const data = Uint8ClampedArray.from({ length: 4 * dots.length }, (_, at) =>
    at % 4 < 3 && dots[at >> 2] ? 0 : 255,
  );
  const encoder = new ReceiptPrinterEncoder({ language: 'esc-pos', imageMode: 'raster', columns: 48 });
  const theirs = Buffer.from(encoder.image({ data, width, height }, width, height, 'threshold').encode());
  const ours = Buffer.from(encodeJob({ width, height, dots }, { model: 'escpos', roll: '80' }));
  const bands = ours.subarray(2, -6);
  assert.equal(bands.length, 3 * 8 + 72 * height);
  assert.ok(theirs.includes(bands));
  assert.deepEqual([...ours.subarray(-3)], [0x1d, 0x56, 0]);
});
