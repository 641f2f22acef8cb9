import { serverEntry } from '../lib/paths.ts';
import { handOver } from '../lib/run.ts';
import { setUpSpeechModel } from '../lib/speech-model.ts';
import { buildWebApp } from '../lib/web-build.ts';

export async function run(args: string[]) {
  const command = args.length > 0 ? args : ['serve'];
  if (command[0] === 'serve') {
    await buildWebApp();
    await setUpSpeechModel();
  }
  return handOver([process.execPath, serverEntry, ...command]);
}
