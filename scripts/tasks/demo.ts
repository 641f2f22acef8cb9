import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { PosterLink } from '@visitor-sign/core/phone';
import { seedPrinting } from '../demo/seeds/printing.ts';
import { logins, PASSWORD, PIN } from '../demo/seeds/users.ts';
import { BLOCKED_VISITOR } from '../demo/seeds/watchlist.ts';
import { startDemo } from '../demo/start.ts';
import { kioskLink } from '../harness/site.ts';
import { isPortFree } from '../lib/free-port.ts';
import { root } from '../lib/paths.ts';
import { withProgress } from '../lib/progress.ts';
import { TaskError } from '../lib/run.ts';
import { setUpSpeechModel } from '../lib/speech-model.ts';
import { buildWebApp } from '../lib/web-build.ts';

const DEMO_PORT = 4381;

export async function run() {
  // Checked first, since the folder may belong to a demo that is still running.
  const wanted = process.env.PORT ?? DEMO_PORT;
  const port = Number(wanted);
  if (!(await isPortFree(port)))
    throw new TaskError(`Cannot use port ${wanted}. Stop what is using it, or set PORT to another.`);
  await buildWebApp();
  await setUpSpeechModel();
  const dataDir = join(root, '.demo');
  await rm(dataDir, { recursive: true, force: true });

  const { url, api, lobby, poster } = await withProgress('Filling the sample company', () =>
    startDemo(dataDir, port),
  );
  const labels = join(dataDir, 'labels');
  await seedPrinting(api, lobby, labels);
  const kiosk = { entryPointId: lobby.id, label: 'Lobby tablet', unattended: true };
  const phone = await api.get<PosterLink>(`posters/${poster.id}/link`);
  console.log(`
Halden Instruments, a sample company, is running. It is made afresh on every start.

  Console    ${url}/admin
  E-mail     ${logins.owner.email}  (or admin@, reception@, employee@)
  Password   ${PASSWORD}

  Kiosk      ${await kioskLink(api, kiosk)}  (pairs one browser, within 15 minutes)
  Staff PIN  ${PIN}
  Badges     ${labels}  (what the lobby's stand-in printer is sent)

  Phone      ${phone.url}  (a poster's code)

Sign in at the kiosk as "${BLOCKED_VISITOR}" to see the watchlist at work.
Alerts are files under ${join(dataDir, 'outbox')}. Press Ctrl+C to stop.`);
  return 0;
}
