import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phoneObstacle } from './reach.ts';

const cases = {
  loopback: ['http://127.0.0.1:4380', 'https://LOCALHOST/v/code', 'http://[::1]:4380/'],
  private: [
    'https://192.168.1.20:4380',
    'https://10.0.0.5',
    'http://172.31.0.1',
    'https://100.100.1.1',
    'https://[fd00::1]',
    'https://reception.local',
    'https://reception:4380/v/a.b',
  ],
  unencrypted: ['http://visitors.example.com', 'http://172.32.0.1'],
};

for (const [obstacle, urls] of Object.entries(cases))
  test(`an address is found to be ${obstacle}`, () => {
    for (const url of urls) assert.equal(phoneObstacle(url), obstacle, url);
  });

test('a public HTTPS name passes, even if it begins like a private one', () => {
  for (const name of [
    'visitors.example.com',
    'localhost.example.com',
    '10.0.0.5.example.com',
    '[2001:db8::1]',
  ])
    assert.equal(phoneObstacle(`https://${name}/v/code`), null, name);
});
