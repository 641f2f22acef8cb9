import { join } from 'node:path';
import { build } from 'esbuild';
import { appDir } from './paths.ts';

/** An audio worklet is a script of its own, and the content security policy allows only those that we serve. */
export async function buildWorklet(folder: string): Promise<void> {
  await build({
    entryPoints: [join(appDir, 'src', 'platform', 'microphone-worklet.web.ts')],
    outfile: join(folder, 'microphone-worklet.js'),
    minify: true,
    target: ['es2022', 'safari16'],
    logLevel: 'error',
  });
}
