import { handOver } from '../lib/run.ts';
import { setUpSpeechModel } from '../lib/speech-model.ts';
import { buildWebApp } from '../lib/web-build.ts';
import { buildServer, serverCommand } from '../package/server-build.ts';

export async function run(args: string[]) {
  if (args.every((arg) => arg === 'serve' || arg === '--lan')) {
    await buildWebApp();
    await setUpSpeechModel();
  }
  await buildServer();
  return handOver([process.execPath, serverCommand, ...args]);
}
