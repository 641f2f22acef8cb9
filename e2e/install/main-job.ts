import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Browser } from '@playwright/test';
import type { LabelPicture } from '@visitor-sign/core/printing';
import { encodeClip } from '@visitor-sign/core/speech';
import type { Visit } from '@visitor-sign/core/visits';
import { synthesise } from '../../apps/server/src/testing/voices.ts';
import manifest from '../../package.json' with { type: 'json' };
import { viewports } from '../../scripts/harness/chromium.ts';
import type { InstalledPackage } from '../../scripts/harness/installed-package.ts';
import { isolatedEnv } from '../../scripts/harness/server-process.ts';
import { kioskLink, pairKiosk, type Site, seedSite, signInVisitor } from '../../scripts/harness/site.ts';
import { visitorAt } from '../sign-in/visitor.ts';

const BUILD_TOOLS = ['expo', 'metro', 'react-native', 'typescript', 'esbuild', '@babel', '@visitor-sign'];

async function pdfText({ api }: Site, path: string) {
  const response = await api.send('GET', path);
  assert.equal(response.status, 200, path);
  return execFileSync('pdftotext', ['-', '-'], { input: await response.bytes(), encoding: 'utf8' });
}

/** Each of these runs in a worker, or reads fonts, WebAssembly or the model from the package's own folders. */
async function useWorkersAndAssets(site: Site) {
  const { api } = site;
  const name = '王伟 Ávila';
  const badge = await api.post<LabelPicture>('label-preview', {
    name,
    printer: { model: 'ql-820nwb', roll: '62' },
  });
  assert.match(badge.uri, /^data:image\/png;base64,.{2000}/);

  const agreement = await api.post<{ id: string }>('agreements', {
    title: 'House rules',
    body: 'Stay close.',
  });
  await api.patch(`visitor-types/${site.visitorType.id}`, { agreementIds: [agreement.id] });
  const visit = await signInVisitor(site, name, { agreementVersions: { [agreement.id]: 1 } });
  assert.match(await pdfText(site, `visits/${visit.id}/agreements/${agreement.id}/signed.pdf`), /Stay close/);
  assert.match(await pdfText(site, 'visits.pdf'), /王伟/);
  assert.equal((await api.list<Visit>('visits?q=avila')).length, 1);

  const staff = Buffer.from('Name,Email\nJosé Peña,jose@example.com\n', 'latin1');
  await api.upload('users/import', staff, 'text/csv');
  assert.ok((await api.list<{ name: string }>('users')).some((user) => user.name === 'José Peña'));

  const kiosk = await pairKiosk(api, site.entryPoint.id);
  const audio = encodeClip(await synthesise('Yes, that is right.'));
  const heard = await kiosk.post('/device/speech', { field: { kind: 'yesNo' }, audio });
  assert.deepEqual(heard, { kind: 'proposal', value: 'yes' });
}

/** Throws unless the installed package can be set up, pair a kiosk, sign a visitor in and alert the host. */
export async function runMainJob(installed: InstalledPackage, browser: Browser) {
  await using server = await installed.launch();
  const env = { ...isolatedEnv(), VISITOR_SIGN_DATA: server.dataDir };
  const say = (...args: string[]) => execFileSync(installed.command, args, { env, encoding: 'utf8' });
  assert.equal(say('--version').trim(), manifest.version);
  assert.match(say('--help'), /^Usage: visitor-sign/);
  const tools = BUILD_TOOLS.filter((tool) => existsSync(join(installed.folder, 'node_modules', tool)));
  assert.deepEqual(tools, []);

  const site = await seedSite(server.setupUrl);
  await using page = await browser.newPage({ viewport: viewports.tablet, hasTouch: true });
  await page.goto(await kioskLink(site.api, { entryPointId: site.entryPoint.id }));
  const visitor = visitorAt(page);
  await visitor.startAs('Inés Muñoz');
  await visitor.pickHost('hana', 'Hana Lee');
  await visitor.tap('Sign in');
  await server.waitForSms('+447700900123', /Inés Muñoz/);

  await useWorkersAndAssets(site);
  const backup = join(installed.folder, 'backup.tar.gz');
  say('backup', backup);
  say('restore', backup, '--check');
}
