import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { InstalledPackage } from '../../scripts/harness/installed-package.ts';
import { findProgram } from '../../scripts/lib/programs.ts';
import { expect, test } from '../support/index.ts';
import { runMainJob } from './main-job.ts';

test('the packed file, installed in an empty folder, runs the main job', async ({ browser }) => {
  test.skip(!findProgram('flite'), 'It needs flite to speak');
  test.setTimeout(600_000);
  using installed = await InstalledPackage.fromFile();
  await runMainJob(installed, browser);

  const shipped = (file: string) =>
    readFileSync(join(installed.folder, 'node_modules/visitor-sign/apps', file), 'utf8');
  for (const name of [
    'fastify',
    'canvaskit-wasm',
    '@expo-google-fonts/noto-sans',
    '@zxcvbn-ts/language-common',
  ])
    expect(shipped('server/dist/NOTICES.txt')).toContain(`\n${name} `);
  for (const name of ['react-dom', 'zxing-wasm', '@expo-google-fonts/newsreader', 'workbox-core'])
    expect(shipped('app/dist/NOTICES.txt')).toContain(`\n${name} `);
  expect(shipped('server/models/speech/LICENSE')).toContain('MIT');

  const oldNode = `data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.20.2'})`;
  const { status, stderr } = spawnSync(process.execPath, ['--import', oldNode, installed.command, '--help']);
  expect(status).toBe(1);
  expect(String(stderr)).toMatch(/^Visitor Sign needs Node 24\.3 or newer \(this is 20\.20\.2\).*\n$/);
});
