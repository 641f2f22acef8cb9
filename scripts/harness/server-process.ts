import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { freePort } from '../lib/free-port.ts';
import { buildServer, serverCommand } from '../package/server-build.ts';
import { waitFor } from './wait.ts';

/** The environment without the developer's own settings, which could name a real database or mail relay. */
export function isolatedEnv(): NodeJS.ProcessEnv {
  const isSetting = /^(VISITOR_SIGN_.*|DATABASE_URL|SMTP_URL|HOST|PORT)$/;
  return Object.fromEntries(Object.entries(process.env).filter(([name]) => !isSetting.test(name)));
}

let built: Promise<void> | undefined;

/** The real server in a process of its own. It keeps its port and data folder across restarts. */
export class ServerProcess implements AsyncDisposable {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'visitor-sign-'));
  readonly url: string;
  /** All that it has printed, in every life. */
  output = '';
  #env: NodeJS.ProcessEnv;
  #command: string[];
  #child: ChildProcess | undefined;

  private constructor(port: number, env: NodeJS.ProcessEnv, command: string[]) {
    this.#command = command;
    this.url = `http://127.0.0.1:${port}`;
    this.#env = {
      ...isolatedEnv(),
      HOST: '127.0.0.1',
      PORT: `${port}`,
      VISITOR_SIGN_DATA: this.dataDir,
      ...env,
    };
  }

  /** Runs the bundle, as users do, unless `command` gives Node something else. */
  static async launch(env: NodeJS.ProcessEnv = {}, command = [serverCommand]) {
    built ??= buildServer();
    await built;
    const server = new ServerProcess(await freePort(), env, command);
    try {
      await server.start();
      await server.#waitForOutput(/setup\?token=\S+\s/);
      return server;
    } catch (error) {
      await server[Symbol.asyncDispose]();
      throw error;
    }
  }

  get pid() {
    return this.#child?.pid;
  }

  get setupUrl() {
    return `${this.url}${this.output.match(/\/setup\?token=\S+/g)?.at(-1)}`;
  }

  async start() {
    const from = this.output.length;
    const child = spawn(process.execPath, this.#command, { env: this.#env });
    this.#child = child;
    const leaveNoOrphan = () => child.kill();
    process.on('exit', leaveNoOrphan);
    child.on('close', () => {
      process.off('exit', leaveNoOrphan);
      this.#child = undefined;
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
      });
    }
    await this.#waitForOutput(/Visitor Sign is running at/, from);
  }

  stop = () => this.#end('SIGTERM');
  kill = () => this.#end('SIGKILL');

  async restart() {
    await this.stop();
    await this.start();
  }

  /** Every message in the SMS outbox, as `number: text`. */
  sms() {
    const files = globSync(join(this.dataDir, 'outbox', 'sms', 'OUT*.txt')).toSorted();
    const text = (file: string) => new TextDecoder('utf-16le').decode(readFileSync(file));
    return files.map((file) => `${basename(file).split('_')[3]}: ${text(file)}`);
  }

  waitForSms(to: string, text = /./) {
    return waitFor(
      () => this.sms().find((sms) => sms.startsWith(`${to}:`) && text.test(sms)),
      () => `an SMS to ${to} that matches ${text}. The outbox holds: ${JSON.stringify(this.sms())}`,
    );
  }

  async [Symbol.asyncDispose]() {
    await this.kill();
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  async #end(signal: NodeJS.Signals) {
    if (this.#child?.kill(signal)) await once(this.#child, 'close');
  }

  #waitForOutput(pattern: RegExp, from = 0) {
    return waitFor(
      () => {
        if (!this.#child) throw new Error(`The server ended:\n${this.output}`);
        return pattern.exec(this.output.slice(from)) ?? undefined;
      },
      () => `the server to print ${pattern}:\n${this.output}`,
    );
  }
}
