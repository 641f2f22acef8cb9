import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { clientOf } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

const svg = (content) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="200" height="50">${content}</svg>`);

test('an SVG logo becomes a picture that cannot run script, and anyone can fetch it', async (t) => {
  const { api, server } = await testSite(t);
  const { url } = await api.post('media', svg('<script>alert(1)</script><rect width="20" height="20"/>'));
  const { body, headers } = await clientOf(server).send('GET', url);
  assert.equal(headers.get('content-type'), 'image/png');
  assert.match(headers.get('cache-control'), /immutable/);
  assert.equal((await sharp(body).metadata()).hasAlpha, true);
  assert.equal((await api.patch('branding', { logoUrl: url })).logoUrl, url);
});

test('a video is kept as it is, and served in ranges', async (t) => {
  const { api, server } = await testSite(t);
  const video = Buffer.concat([
    Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1'),
    Buffer.alloc(5000, 7),
  ]);
  const { url } = await api.post('media', video);
  const response = await fetch(server.url + url, { headers: { range: 'bytes=4-7' } });
  assert.deepEqual(
    [response.status, response.headers.get('content-type'), await response.text()],
    [206, 'video/mp4', 'ftyp'],
  );
});

test('what is no picture or video, or is too large, is refused and not kept', async (t) => {
  const { api, server } = await testSite(t);
  const png = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const vast = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="90000" height="90000"/>');
  for (const file of [Buffer.from('<html><script>1</script>'), Buffer.alloc(0), png.subarray(0, 40), vast])
    assert.equal((await api.refused(415, 'POST', 'media', file)).code, 'unsupported_file');
  const heavy = Buffer.concat([png, Buffer.alloc(11 * 2 ** 20)]);
  assert.equal((await api.refused(413, 'POST', 'media', heavy)).message, 'A picture must be at most 10 MB');
  assert.deepEqual(await readdir(`${server.dataFolder}/files`, { recursive: true }), ['incoming']);
});
