import { buildWebApp } from '../lib/web-build.ts';

export async function run() {
  await buildWebApp();
  return 0;
}
