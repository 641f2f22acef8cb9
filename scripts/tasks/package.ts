import { requireSpeechModel } from '../lib/speech-model.ts';
import { buildWebApp } from '../lib/web-build.ts';
import { buildServer } from '../package/server-build.ts';

/** Makes everything that package.json's `files` names. */
export async function run() {
  await requireSpeechModel();
  await buildServer();
  await buildWebApp();
  return 0;
}
