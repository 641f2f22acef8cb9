import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../lib/free-port.ts';
import { root } from '../lib/paths.ts';
import { requireProgram } from '../lib/programs.ts';
import { waitFor } from './wait.ts';

type Options = {
  /** Choose it first where the servers must know their public address. */
  port?: number;
  /** With a certificate from an authority of Caddy's own, which `authority()` gives. */
  https?: boolean;
};

/** Caddy on loopback with the Caddyfile that we ship, sharing requests and sockets among servers. */
export class ReverseProxy implements AsyncDisposable {
  readonly url: string;
  output = '';
  #folder = mkdtempSync(join(tmpdir(), 'visitor-sign-proxy-'));
  #child: ChildProcess;

  private constructor(url: string, upstreams: string[]) {
    this.url = url;
    const config = join(this.#folder, 'Caddyfile');
    // It opens no other port, and leaves this machine's trust store alone.
    const options = 'admin off\ndefault_bind 127.0.0.1\nauto_https disable_redirects\nskip_install_trust';
    writeFileSync(config, `{\n${options}\n}\nimport ${join(root, 'deploy', 'Caddyfile')}\n`);
    const child = spawn(requireProgram('caddy'), ['run', '--config', config], {
      env: {
        HOME: this.#folder,
        XDG_DATA_HOME: this.#folder,
        VISITOR_SIGN_URL: url,
        VISITOR_SIGN_UPSTREAMS: upstreams.map((upstream) => new URL(upstream).host).join(' '),
      },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    this.#child = child;
    const leaveNoOrphan = () => child.kill('SIGKILL');
    process.on('exit', leaveNoOrphan);
    child.on('close', () => process.off('exit', leaveNoOrphan));
    child.stderr.setEncoding('utf8').on('data', (text: string) => {
      this.output += text;
    });
  }

  /** `upstreams` are the servers' own addresses, such as `http://127.0.0.1:4380`. */
  static async launch(upstreams: string[], { port, https }: Options = {}) {
    const url = `${https ? 'https' : 'http'}://127.0.0.1:${port ?? (await freePort())}`;
    const proxy = new ReverseProxy(url, upstreams);
    const signs = ['serving initial configuration', ...(https ? ['certificate obtained successfully'] : [])];
    try {
      await waitFor(
        () => {
          if (proxy.#child.exitCode !== null) throw new Error(`Caddy ended:\n${proxy.output}`);
          return signs.every((sign) => proxy.output.includes(sign)) || undefined;
        },
        () => `Caddy to start:\n${proxy.output}`,
      );
      return proxy;
    } catch (error) {
      await proxy[Symbol.asyncDispose]();
      throw error;
    }
  }

  authority() {
    return readFileSync(join(this.#folder, 'caddy/pki/authorities/local/root.crt'), 'utf8');
  }

  async [Symbol.asyncDispose]() {
    if (this.#child.kill('SIGKILL')) await once(this.#child, 'close');
    rmSync(this.#folder, { recursive: true, force: true });
  }
}
