import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { root } from '../lib/paths.ts';
import { runOrFail } from '../lib/run.ts';
import { ServerProcess } from './server-process.ts';

/** The package as a user gets it: installed by npm in an empty folder, out of reach of this clone's modules. */
export class InstalledPackage implements Disposable {
  readonly folder = mkdtempSync(join(tmpdir(), 'visitor-sign-installed-'));
  readonly command = join(this.folder, 'node_modules', '.bin', 'visitor-sign');

  /** Builds whatever is stale, packs this clone, and installs the file. */
  static fromFile() {
    return InstalledPackage.#install(async (folder) => {
      await runOrFail(['npm', 'pack', '--pack-destination', folder]);
      return join(folder, readdirSync(folder)[0] ?? '');
    });
  }

  /** Has npm clone the last commit and build it from nothing, which takes minutes. */
  static fromGit() {
    return InstalledPackage.#install(async () => `git+${pathToFileURL(root)}`);
  }

  static async #install(source: (folder: string) => Promise<string>) {
    const installed = new InstalledPackage();
    const { folder } = installed;
    try {
      const from = await source(folder);
      writeFileSync(join(folder, 'package.json'), '{}');
      await runOrFail(['npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', from], {
        cwd: folder,
      });
      return installed;
    } catch (error) {
      installed[Symbol.dispose]();
      throw error;
    }
  }

  /** With a new data folder. */
  launch(env: NodeJS.ProcessEnv = {}) {
    return ServerProcess.launch(env, [this.command]);
  }

  [Symbol.dispose]() {
    rmSync(this.folder, { recursive: true, force: true });
  }
}
