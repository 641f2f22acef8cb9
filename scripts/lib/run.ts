import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { delimiter, join } from 'node:path';
import { root } from './paths.ts';

/** A failure whose message says all that the user needs, so it is shown without a stack. */
export class TaskError extends Error {}

export type Command = [program: string, ...args: string[]];
export type Outcome = { code: number; output: string };
export type RunOptions = {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** The user to run as, where that is not the current one. */
  user?: { uid: number; gid: number };
  /** `terminal` hands the terminal over; `echo` shows the output and keeps it; by default it is only kept. */
  output?: 'terminal' | 'echo';
};

const children = new Set<ChildProcess>();
let interruption: NodeJS.Signals | undefined;

const exitCodeOf = (signal: NodeJS.Signals) => 128 + constants.signals[signal];

// The task outlives its children, so that its `finally` blocks can clean up after them.
function passOn(signal: NodeJS.Signals) {
  interruption = signal;
  if (children.size === 0) process.exit(exitCodeOf(signal));
  for (const child of children) child.kill(signal);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, passOn);

export const wasInterrupted = () => interruption !== undefined;

/** Runs a program, found among the installed packages or on PATH, to its end. */
export async function run([program, ...args]: Command, options: RunOptions = {}): Promise<Outcome> {
  const PATH = join(root, 'node_modules', '.bin') + delimiter + process.env.PATH;
  const child = spawn(program, args, {
    cwd: options.cwd ?? root,
    env: { ...process.env, PATH, ...options.env },
    stdio: options.output === 'terminal' ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    ...options.user,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      if (options.output === 'echo') process.stdout.write(text);
    });
  }
  children.add(child);
  try {
    await once(child, 'close');
    return { code: child.signalCode ? exitCodeOf(child.signalCode) : (child.exitCode ?? 1), output };
  } catch (error) {
    throw new TaskError(`Cannot run ${program}: ${error instanceof Error ? error.message : error}`);
  } finally {
    children.delete(child);
  }
}

/** Like `run`, but a failure ends the task and shows the program's output. */
export async function runOrFail(command: Command, options?: RunOptions): Promise<string> {
  const { code, output } = await run(command, options);
  if (code === 0) return output;
  throw new TaskError(wasInterrupted() ? 'Stopped.' : `${output}\n\`${command.join(' ')}\` failed.`);
}

/** Gives a program the terminal, and answers with its exit code. */
export async function handOver(command: Command, env?: NodeJS.ProcessEnv): Promise<number> {
  return (await run(command, { env, output: 'terminal' })).code;
}
