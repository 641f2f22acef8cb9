import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { freePort } from './free-port.ts';

test('a port that is still unused goes to no other caller, in this process or another', async () => {
  const ports = await Promise.all([freePort(0), freePort(0), freePort(0)]);
  const module = new URL('free-port.ts', import.meta.url);
  const script = `import('${module}').then(async (m) => console.log(String(await m.freePort(0))))`;
  ports.push(Number((await promisify(execFile)(process.execPath, ['-e', script])).stdout));
  assert.equal(new Set(ports).size, 4);
  for (const port of ports)
    assert.ok(port > 1024 && port < 32_768, `${port} may be handed out by the system`);
});
