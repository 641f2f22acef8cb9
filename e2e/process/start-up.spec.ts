import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { isolatedEnv } from '../../scripts/harness/server-process.ts';
import { serverEntry } from '../../scripts/lib/paths.ts';
import { expect, test } from '../support/index.ts';

/** Starts a server that must refuse to, and gives the one line that it prints. */
function refusal(env: NodeJS.ProcessEnv) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [serverEntry, 'serve'], {
    env: { ...isolatedEnv(), PORT: '0', ...env },
    encoding: 'utf8',
    timeout: 60_000,
  });
  const lines = (stdout + stderr).trim().split('\n');
  expect(lines).toHaveLength(1);
  expect(status).toBe(1);
  return lines[0];
}

test('a taken port gets one line that names it and the setting', ({ server }, info) => {
  const { port } = new URL(server.url);
  const line = refusal({ PORT: port, VISITOR_SIGN_DATA: info.outputPath('data') });
  expect(line).toContain(port);
  expect(line).toContain('PORT');
});

test('an unwritable data folder gets one line that names it and the setting', ({}, info) => {
  // Root may write anywhere, except below a file.
  const parent = info.outputPath('locked');
  if (process.getuid?.() === 0) writeFileSync(parent, '');
  else mkdirSync(parent, { mode: 0o500 });

  const line = refusal({ VISITOR_SIGN_DATA: `${parent}/data` });
  expect(line).toContain(`${parent}/data`);
  expect(line).toContain('VISITOR_SIGN_DATA');
});
