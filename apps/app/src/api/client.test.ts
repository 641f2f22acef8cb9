import { HttpResponse, http } from 'msw';
import { SERVER, server } from '@/testing';
import { createClient } from './client';

const refuse = (status: number, body: object, headers = {}) =>
  server.use(http.all(`${SERVER}/things`, () => HttpResponse.json(body, { status, headers })));

test('a request carries the token, the query and a JSON body', async () => {
  server.use(
    http.post(`${SERVER}/things`, async ({ request }) =>
      HttpResponse.json({
        url: request.url,
        token: request.headers.get('authorization'),
        body: await request.json(),
      }),
    ),
  );
  const query = { q: 'a&b', limit: 0, cursor: undefined };
  expect(await createClient({ token: () => 'secret' }).post('/things', { name: 'Zoë' }, { query })).toEqual({
    url: `${SERVER}/things?q=a%26b&limit=0`,
    token: 'Bearer secret',
    body: { name: 'Zoë' },
  });
});

test('an answer with no content gives nothing', async () => {
  server.use(http.delete(`${SERVER}/things`, () => new HttpResponse(null, { status: 204 })));
  expect(await createClient().delete('/things')).toBeUndefined();
});

test('a refusal keeps its code, fields and waiting time', async () => {
  refuse(429, { code: 'rate_limited', message: 'Wait.', fields: { name: 'Again' } }, { 'retry-after': '3' });
  await expect(createClient().get('/things')).rejects.toMatchObject({
    kind: 'refused',
    status: 429,
    code: 'rate_limited',
    message: 'Wait.',
    fields: { name: 'Again' },
    retryAfterMs: 3000,
  });
});

test('a server that is down, silent or replaced by another page is unreachable', async () => {
  server.use(
    http.get(`${SERVER}/silent`, () => new Promise(() => {})),
    http.get(`${SERVER}/proxy`, () => HttpResponse.html('Bad gateway', { status: 502 })),
    http.get(`${SERVER}/portal`, () => HttpResponse.html('<h1>Guest Wi-Fi</h1>')),
  );
  const api = createClient();
  for (const path of ['/down', '/proxy', '/portal'])
    await expect(api.get(path)).rejects.toMatchObject({ kind: 'unreachable' });
  await expect(api.get('/silent', { timeoutMs: 20 })).rejects.toMatchObject({
    kind: 'unreachable',
    code: 'timeout',
  });
});

test('only the server refusing the current token ends a session', async () => {
  let token = 'old';
  const onUnauthorized = jest.fn();
  const api = createClient({ token: () => token, onUnauthorized });
  refuse(401, { error: 'a proxy wants a password' });
  await expect(api.get('/things')).rejects.toThrow();
  refuse(401, { code: 'unauthorised', message: 'Sign in.' });
  const overtaken = api.get('/things');
  token = 'new';
  await expect(overtaken).rejects.toThrow('Sign in.');
  expect(onUnauthorized).not.toHaveBeenCalled();
  await expect(api.get('/things')).rejects.toThrow('Sign in.');
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('an uploaded image comes back as a data URI', async () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);
  let stored: Response;
  server.use(
    http.post(`${SERVER}/photo`, async ({ request }) => {
      stored = new HttpResponse(await request.arrayBuffer(), {
        headers: { 'content-type': request.headers.get('content-type') },
      });
      return HttpResponse.json({});
    }),
    http.get(`${SERVER}/photo`, () => stored),
  );
  await createClient().upload('/photo', { body: bytes, type: 'image/jpeg' });
  expect(await createClient().imageUri('/photo')).toBe(
    `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
  );
});
