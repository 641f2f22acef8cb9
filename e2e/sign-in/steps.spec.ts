import type { Page } from '@playwright/test';
import type { Agreement } from '@visitor-sign/core/agreements';
import { expect, test } from '../support/index.ts';
import { configure, visitorAt, visitsOf } from './visitor.ts';

/** A real clip, recorded by the browser that is to play it. */
async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recorded = new Promise<BlobEvent>((resolve) => recorder.addEventListener('dataavailable', resolve));
    const started = new Promise((resolve) => recorder.addEventListener('start', resolve));
    const painter = setInterval(() => canvas.getContext('2d')?.fillRect(0, 0, 300 * Math.random(), 150), 20);
    recorder.start();
    await started;
    for (let frame = 0; frame < 30; frame++) await new Promise(requestAnimationFrame);
    recorder.stop();
    clearInterval(painter);
    return [...new Uint8Array(await (await recorded).data.arrayBuffer())];
  });
  return Uint8Array.from(bytes);
}

/** Draws with a finger, which a browser would scroll with if the pad let it. */
async function sign(page: Page) {
  const pad = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  if (!pad) throw new Error('The pad is not shown.');
  const session = await page.context().newCDPSession(page);
  for (let at = 0; at < 20; at++) {
    const touchPoints = [{ x: pad.x + 80 + at * 20, y: pad.y + 130 + 60 * Math.sin(at) }];
    await session.send('Input.dispatchTouchEvent', { type: at ? 'touchMove' : 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('every step works with the server away, and only a changed agreement is signed again', async ({
  site,
  server,
  page,
  openKiosk,
}) => {
  const { api } = site;
  const upload = async (bytes: Uint8Array, type: string) =>
    (await api.upload<{ url: string }>('media', bytes, type)).url;
  const plan =
    '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200"><circle cx="300" cy="100" r="80"/></svg>';
  const nda = await api.post<Agreement>('agreements', {
    title: 'Confidentiality',
    body: 'Keep it to yourself.',
  });
  const safety = await api.post<Agreement>('agreements', {
    title: 'Site safety',
    body: 'Walk, do not run.\n\n'.repeat(30),
    videoUrl: await upload(await recordVideo(page), 'video/webm'),
    diagramUrl: await upload(Buffer.from(plan), 'image/svg+xml'),
  });
  await configure(
    site,
    [
      { label: 'Needs', kind: 'multi', options: ['Wi-Fi', 'Parking'] },
      { label: 'Notes', kind: 'essay' },
    ],
    { agreementIds: [nda.id, safety.id], signature: true, photo: 'required' },
  );
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);
  const fetched = () => performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname);
  await expect
    .poll(() => kiosk.evaluate(fetched))
    .toEqual(expect.arrayContaining([safety.videoUrl, safety.diagramUrl]));
  await server.stop();

  await visitor.tap('Guest');
  await visitor.inspect('Been here before?', 'returning');
  await visitor.box('E-mail or phone').fill('ana@example.com');
  await visitor.tap('Next');
  await visitor.box('Full name').fill('Ana Costa');
  await visitor.tick('Parking');
  await visitor.box('Notes').focus();
  await kiosk.keyboard.insertText('x'.repeat(2100));
  await expect(kiosk.getByText('2000 of 2000')).toBeVisible();
  await visitor.box('Who are you visiting?').fill('han');
  await visitor.inspect('Your details', 'details');
  await visitor.tap('Hana Lee');
  await visitor.tap('Next');

  await expect(visitor.button('Next')).toBeDisabled();
  await visitor.tick('I agree');
  await visitor.tap('Next');
  await kiosk.getByLabel('Video: Site safety').evaluate((video: HTMLVideoElement) => video.play());
  await expect(kiosk.getByRole('img', { name: 'Diagram: Site safety' })).toBeAttached();
  await visitor.inspect('Site safety', 'agreement');
  await visitor.tick('I agree');
  await visitor.tap('Next');

  await expect(visitor.button('Clear')).toBeDisabled();
  await sign(kiosk);
  await visitor.inspect('Please sign', 'signature');
  await visitor.tap('Next');
  await expect(visitor.button('Retake')).toBeVisible();
  await visitor.inspect('Your photo', 'photo');
  const last = await visitor.button('Sign in').boundingBox();
  for (const _ of [1, 2]) await kiosk.touchscreen.tap((last?.x ?? 0) + 20, (last?.y ?? 0) + 20);
  await visitor.leave();

  await server.start();
  const [first] = await visitsOf(site, 1);
  expect(first).toMatchObject({ flags: [], agreementVersions: { [nda.id]: 1, [safety.id]: 1 } });
  expect(await (await api.send('GET', first?.signatureUrl ?? '')).text()).toMatch(/d="M80 1\d\d[^"]*Q/);
  expect((await api.send('GET', first?.photoUrl ?? '')).headers.get('content-type')).toMatch(/^image\//);

  await api.patch(`agreements/${nda.id}`, { body: 'Keep it to yourself, for good.' });
  await api.patch(`visitor-types/${site.visitorType.id}`, { name: 'Guests', photo: 'off' });
  await visitor.tap('Guests');
  await visitor.box('E-mail or phone').fill('ana@example.com');
  await visitor.tap('Yes, that’s me');
  await visitor.inspect('Sign out first?', 'sign-out-first');
  await visitor.tap('Sign out and continue');
  await visitor.tap('Next');
  await expect(kiosk.getByText('Keep it to yourself, for good.')).toBeVisible();
  await visitor.tick('I agree');
  await visitor.tap('Next');
  await visitor.tap('Type instead');
  await visitor.box('Type your name as your signature').fill('Ana Costa');
  await visitor.inspect('Please sign', 'typed-signature');
  await visitor.tap('Sign in');
  expect(await visitsOf(site, 2)).toMatchObject([
    { status: 'signedOut' },
    { status: 'signedIn', flags: [], agreementVersions: { [nda.id]: 2 } },
  ]);
});

test('a denied camera sends a visitor who needs a photo to staff', async ({ site, openKiosk }) => {
  await configure(site, [], { photo: 'required' });
  const kiosk = await openKiosk({ permissions: [] });
  const visitor = visitorAt(kiosk);
  await visitor.startAs('Ana Costa');
  await visitor.tap('Next');
  await expect(kiosk.getByText('The camera is blocked')).toBeVisible();
  await visitor.inspect('Your photo', 'camera-denied');
  await expect(visitor.button('Sign in')).toBeHidden();
  await visitor.tap('I’ll go to reception');
  await expect(visitor.button('Guest')).toBeVisible();
  expect(await site.api.list('visits')).toEqual([]);
});
