import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stubResolver, testReceiver } from '../testing/outside.ts';
import { isAllowedAddress } from './address-guard.ts';
import { PermanentFailure } from './delivery.ts';
import { createPost } from './http-post.ts';

const postWith = (networks) => createPost(networks, new AbortController().signal);

test('only public addresses pass, unless the operator names a network', () => {
  const notPublic = [
    '127.0.0.1',
    '0.0.0.0',
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '169.254.0.1',
    '100.64.0.1',
  ];
  for (const address of [
    ...notPublic,
    '::1',
    '::',
    'fe80::1',
    'fd12::1',
    '::ffff:10.1.2.3',
    '64:ff9b::a01:203',
  ])
    assert.equal(isAllowedAddress(address, []), false, address);
  for (const address of ['172.32.0.1', '2a00::1']) assert.equal(isAllowedAddress(address, []), true, address);
  assert.equal(isAllowedAddress('::ffff:10.1.2.3', ['::1/128', '10.1.0.0/16']), true);
  assert.equal(isAllowedAddress('10.2.2.3', ['10.1.0.0/16']), false);
});

test('loopback is refused by name or by number, before anything is sent', async (t) => {
  const receiver = await testReceiver(t);
  const refused = (host) =>
    assert.rejects(postWith([])({ url: `http://${host}:${receiver.port}/`, body: '{}' }), PermanentFailure);
  await refused('127.0.0.1');
  stubResolver(t);
  await refused('door.example.test');
  assert.equal(receiver.requests.length, 0);
});

test('a request goes to the address that was checked, with no second look-up', async (t) => {
  const receiver = await testReceiver(t);
  const lookup = stubResolver(t);
  const answer = await postWith(['127.0.0.1/32'])({
    url: `http://door.example.test:${receiver.port}/`,
    body: '{}',
  });
  assert.deepEqual(answer, { status: 200, text: 'ok' });
  assert.equal(receiver.requests[0].headers.host, `door.example.test:${receiver.port}`);
  assert.equal(lookup.mock.callCount(), 1);
});

test('a redirect is not followed, and an answer that quotes the address gives its secret away to nobody', async (t) => {
  const [first, second] = [await testReceiver(t), await testReceiver(t)];
  first.answer = (response) =>
    response.writeHead(307, { location: second.url }).end('Moved /hooks/abcdefgh12345678');
  const answer = await postWith(['127.0.0.1/32'])({ url: `${first.url}/hooks/abcdefgh12345678`, body: '{}' });
  assert.deepEqual(answer, { status: 307, text: 'Moved /hooks/[hidden]' });
  assert.equal(second.requests.length, 0);
});
