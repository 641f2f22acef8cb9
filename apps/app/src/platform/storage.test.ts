import { HttpResponse, http } from 'msw';
import { deviceFiles, deviceStorage, SERVER, server } from '@/testing';
import { cache } from './cache';
import { cachedMedia, pruneMedia } from './media-cache';
import { secrets } from './secrets';

const url = `${SERVER}/media/safety.mp4`;
const serveOnce = () => server.use(http.get(url, () => new HttpResponse('film'), { once: true }));

test('a full disk is reported as such, and the old value stays', async () => {
  await cache.set('config', { version: 1 });
  deviceStorage.full = true;
  await expect(cache.set('config', { version: 2 })).rejects.toMatchObject({
    name: 'StorageError',
    full: true,
  });
  expect(await cache.get('config')).toEqual({ version: 1 });
});

test('a video is downloaded once and then plays from the device', async () => {
  serveOnce();
  const [first, second] = await Promise.all([
    cachedMedia('/media/safety.mp4', url),
    cachedMedia('/media/safety.mp4', url),
  ]);
  expect(deviceFiles.has(first)).toBe(true);
  expect([second, await cachedMedia('/media/safety.mp4', url)]).toEqual([first, first]);
});

test('a failed download gives the address, and is tried again', async () => {
  expect(await cachedMedia('safety.mp4', url)).toBe(url);
  serveOnce();
  expect(await cachedMedia('safety.mp4', url)).toMatch(/^file:/);
});

test('pruning keeps only the files in use', async () => {
  server.use(http.get(url, () => new HttpResponse('film')));
  const kept = await cachedMedia('/media/new.mp4', url);
  await cachedMedia('/media/old.mp4', url);
  await pruneMedia(['/media/new.mp4']);
  expect([...deviceFiles.keys()]).toEqual([kept]);
});

test('a new install does not find the credential that a deleted one left in the keychain', async () => {
  await secrets.set('kiosk-credential', 'old');
  expect(await secrets.get('kiosk-credential')).toBe('old');
  deviceStorage.values.clear();
  expect(await secrets.get('kiosk-credential')).toBeNull();
});
