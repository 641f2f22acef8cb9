import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, testServer } from '../testing/server.ts';
import { testSite } from '../testing/site.ts';

test('a body that cannot be read gets a 4xx that says why', async (t) => {
  const { api, server } = await testSite(t);
  const post = async (body, type = 'application/json') => {
    const headers = { authorization: `Bearer ${api.token}`, 'content-type': type };
    const response = await fetch(`${server.url}/accounts/${api.accountId}/fields`, {
      method: 'POST',
      headers,
      body,
    });
    return [response.status, (await response.json()).message];
  };
  assert.deepEqual(await post('{"label":'), [400, 'body: Must be JSON']);
  assert.deepEqual(await post('{}'), [400, 'label: Is required']);
  assert.deepEqual(await post('label=x', 'text/plain'), [415, 'body: Must be sent as application/json']);
  assert.deepEqual(await post(JSON.stringify({ label: 'x'.repeat(1_100_000) })), [
    413,
    'body: Must be at most 1048576 bytes',
  ]);
  for (const body of ['', '[]', 'null', `${'['.repeat(50_000)}${']'.repeat(50_000)}`])
    assert.equal((await post(body))[0], 400);
});

test('a wrong id or address gets a 4xx in the same form', async (t) => {
  const { api, server } = await testSite(t);
  assert.equal((await api.refused(404, 'GET', 'visits/nothing')).message, 'No visit has this id');
  assert.ok((await api.refused(400, 'GET', 'visits/a%00b')).fields.id);
  assert.ok((await api.refused(400, 'GET', 'visits?limit=0')).fields.limit);
  assert.equal((await api.refused(404, 'GET', 'nothing')).code, 'not_found');
  assert.equal((await api.refused(400, 'GET', 'visits/%zz')).code, 'invalid');
  await clientOf(server).refused(400, 'GET', '/media/..%2F..%2Fsecret');
});

test('control characters are dropped from text, so every database can store it', async (t) => {
  assert.equal((await (await testSite(t)).signIn('An\0a')).name, 'Ana');
});

test('the OpenAPI document describes every route', async (t) => {
  const { server } = await testSite(t);
  const { paths } = await clientOf(server).get('/openapi.json');
  for (const { method, path } of server.ctx.features.flatMap((feature) => feature.routes ?? []))
    assert.ok(paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary, `${method} ${path}`);
  const { schema } = paths['/accounts/{accountId}/visits'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['entryPointId']);
});

test("limits count a proxy's clients apart only if the proxy is named", async (t) => {
  for (const [networks, status] of [
    ['127.0.0.1/32', 400],
    ['', 429],
  ]) {
    const server = await testServer(t, { env: { VISITOR_SIGN_PROXY_NETWORKS: networks } });
    const guess = (client) =>
      fetch(`${server.url}/pair`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': client },
        body: '{"code":"AAAA-AAAA"}',
      });
    for (let tries = 0; tries < 20; tries++) await guess('192.0.2.1');
    assert.equal((await guess('192.0.2.2')).status, status);
  }
});
