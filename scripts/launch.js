// Runs scripts/main.ts on a Node that is new enough. This file is JavaScript and has no dependencies,
// because it has to work on Node 20 before anything is installed.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { askForNode, isNewEnough } from '../bin/node-version.js';

const main = new URL('main.ts', import.meta.url);

/** Gives the path of Node 24 in the user's cache, and fetches it from conda-forge the first time. */
function cachedNode() {
  const cache = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'visitor-sign');
  const prefix = join(cache, 'node24');
  const node = join(prefix, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  const unfinished = `${prefix}.unfinished`;
  if (existsSync(node) && !existsSync(unfinished)) return node;

  if (spawnSync('micromamba', ['--version']).status !== 0) askForNode('micromamba is not here to fetch it');
  console.error(`Fetching Node 24 from conda-forge into ${prefix} (once)…`);
  mkdirSync(cache, { recursive: true });
  writeFileSync(unfinished, '');
  rmSync(prefix, { recursive: true, force: true });
  const fetched = spawnSync(
    'micromamba',
    ['create', '-qy', '-p', prefix, '--override-channels', '-c', 'conda-forge', 'nodejs>=24.3,<25'],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  if (fetched.status !== 0) askForNode('micromamba could not fetch it');
  rmSync(unfinished);
  return node;
}

/** @param {string} node */
function runOn(node) {
  const child = spawn(node, [fileURLToPath(main), ...process.argv.slice(2)], {
    stdio: 'inherit',
    // npm, npx and every `#!/usr/bin/env node` below must find the same Node.
    env: { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH },
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('error', (error) => askForNode(`${node} does not start: ${error.message}`));
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

if (isNewEnough(process.versions.node)) await import(main.href);
else runOn(cachedNode());
