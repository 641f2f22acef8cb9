import { MODELS, type Model, PrinterFault } from '../printers/index.ts';
import { brotherFault } from './brother.ts';
import { escPosStatus } from './escpos.ts';
import type { Outcome } from './jobs.schema.ts';
import { type Link, openLink, type PrinterPorts } from './link.ts';
import type { Status, StatusQuestion } from './status.ts';
import { zplStatus } from './zpl.ts';

/** A job waits this long for a status, so that a printer that gives none is not slow. */
const QUICK_ANSWER_MS = 80;
const SLOW_ANSWER_MS = 2000;
const POLL_MS = 200;
const MAX_POLLS = 25;

type Taken = 'sent' | 'printed';

function check(status: Status | null): Status | null {
  if (status?.fault) throw new PrinterFault(status.fault);
  return status;
}

/** Asks before the job, so that an empty printer is left with nothing to print later, and after it. */
async function withStatus(link: Link, asking: StatusQuestion, job: Uint8Array | null): Promise<Taken> {
  const hear = async (ms: number) => check(await link.hear(asking.read, ms));
  await link.write(asking.question);
  let status = await hear(job ? QUICK_ANSWER_MS : SLOW_ANSWER_MS);
  if (job) {
    await link.write(job);
    status ??= await hear(asking.alwaysAnswers ? SLOW_ANSWER_MS : QUICK_ANSWER_MS);
  }
  if (!status && asking.alwaysAnswers) throw new PrinterFault('silent');

  for (let poll = 0; job && status && poll < MAX_POLLS; poll++) {
    await link.pause(POLL_MS);
    await link.write(asking.question);
    status = await hear(SLOW_ANSWER_MS);
    if (!status && asking.alwaysAnswers) throw new PrinterFault('silent');
    if (status?.finished) {
      // The label is out, however the connection ends.
      await link.end().catch(() => {});
      return 'printed';
    }
    if (status?.finished === null) break;
  }
  await link.end();
  return 'sent';
}

/** The way to a Brother, which says nothing on the port that it prints from. */
export interface BrotherLine extends Pick<PrinterPorts, 'askBrother'> {
  /** Ends once the printer has read it all. Throws a `PrinterFault` otherwise. */
  deliver(job: Uint8Array | null): Promise<void>;
}

async function toBrother({ askBrother, deliver }: BrotherLine, job: Uint8Array | null): Promise<Taken> {
  async function checkStatus() {
    const block = await askBrother?.();
    const fault = block && brotherFault(block);
    if (fault) throw new PrinterFault(fault);
  }
  await checkStatus();
  await deliver(job);
  // A wrong roll shows only once the printer has read the job.
  if (job) await checkStatus();
  return 'sent';
}

async function outcomeOf(sending: Promise<Taken>): Promise<Outcome> {
  try {
    return { status: await sending, fault: null };
  } catch (error) {
    if (error instanceof PrinterFault) return { status: 'failed', fault: error.fault };
    throw error;
  }
}

/** `sendJob` for a Brother, where the socket behind `PrinterPorts` cannot close half-way. */
export const sendToBrother = (line: BrotherLine, job: Uint8Array | null): Promise<Outcome> =>
  outcomeOf(toBrother(line, job));

/** Gives a printer one job, or with none only asks after it. Nothing that it answers is passed on. */
export async function sendJob(ports: PrinterPorts, model: Model, job: Uint8Array | null): Promise<Outcome> {
  const { language } = MODELS[model];
  const link = openLink(ports);
  async function deliver(bytes: Uint8Array | null) {
    if (bytes) await link.write(bytes);
    await link.end();
  }
  const send = () =>
    language === 'brother'
      ? toBrother({ askBrother: ports.askBrother, deliver }, job)
      : withStatus(link, language === 'zpl' ? zplStatus : escPosStatus, job);
  return outcomeOf(link.opened().then(send)).finally(link.drop);
}
