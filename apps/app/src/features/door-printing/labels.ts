import type { Form } from '@visitor-sign/core/forms';
import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { statusOf } from '@visitor-sign/core/presence';
import {
  failure,
  labelsAt,
  type PrintedVisit,
  type PrintReport,
  printerFor,
} from '@visitor-sign/core/printing';
import type { ArrivalInput } from '@visitor-sign/core/visits';
import {
  currentVisits,
  hold,
  mayLeaveNow,
  recordSignIn,
  recordSignOut,
  serverNow,
  useDevice,
} from '@/features/device';
import { enqueue } from '@/features/queue';
import { randomId } from '@/platform/ids';
import { ownPrinting } from '@/platform/own-printing';
import { sourceOf } from './own-labels';
import { expectLabels, tellMissed } from './waiting';

/** Drawing shares the thread with the screen, and Done comes first. */
const AFTER_DONE_MS = 50;

interface Occasion {
  moment: 'signIn' | 'signOut';
  form: Form;
  visit: PrintedVisit;
  photo?: string | null;
}

/**
 * Records a sign-in or sign-out, and sees to its labels without waiting for them. The word that this tablet
 * prints a label, or has given it up, is queued first, so the server never prints it too.
 */
async function recordAndPrint(config: KioskConfig, occasion: Occasion, record: () => Promise<void>) {
  const { moment, form, visit, photo } = occasion;
  const tell = (report: Omit<PrintReport, 'visitId'>) =>
    enqueue(
      { kind: 'print', id: randomId(), at: Date.now(), report: { ...report, visitId: visit.id } },
      config.building.id,
    );
  const afterwards: (() => Promise<void>)[] = [];

  for (const label of labelsAt(moment, form.type)) {
    const printer = printerFor(config.entryPoint, label);
    const own = printer?.model !== 'dialog' && ownPrinting;
    if (printer && own) {
      await tell({ label, status: 'sending', fault: null });
      afterwards.push(async () => {
        const job = async () => own.draw(label, await sourceOf(config, form, visit, photo), printer);
        const outcome = await own.send(printer, job);
        if (outcome.status === 'failed') tellMissed(label);
        await tell({ label, ...outcome });
      });
    } else if (printer && useDevice.getState().offline) {
      await tell({ label, ...failure('late') });
      afterwards.push(async () => tellMissed(label));
    }
  }
  await record();
  // An outcome that cannot be stored shows at the desk as interrupted.
  for (const step of afterwards) setTimeout(() => step().catch(() => {}), AFTER_DONE_MS);
}

/** Kept only while the visitor is inside, so that their exit slip prints with no network. */
function keepForExit(added: (PrintedVisit & { typeId: string })[]) {
  const { exitSlips } = useDevice.getState();
  if (added.length + exitSlips.length === 0) return;
  const inside = new Set(mayLeaveNow().map(({ visitId }) => visitId));
  void hold({ exitSlips: [...exitSlips, ...added].filter(({ id }) => inside.has(id)) });
}

export async function signInAndPrint(config: KioskConfig, arrival: ArrivalInput, id: string): Promise<void> {
  const { person, answers = {}, photo, outcome = 'signedIn' } = arrival;
  const record = () => recordSignIn(config, arrival, id);
  const form = config.forms.find(({ type }) => type.id === arrival.visitorTypeId);
  expectLabels(id);
  // A held visitor's labels come from the server, once reception admits them.
  if (!form || !person || outcome !== 'signedIn') return record();

  const visit: PrintedVisit = {
    id,
    name: person.name,
    company: person.company ?? null,
    hostName: useDevice.getState().staff.find((one) => one.id === arrival.hostUserId)?.name ?? null,
    answers: Object.fromEntries(
      Object.entries(answers).filter(([key]) => form.type.slipFieldIds.includes(key)),
    ),
    inAt: serverNow(),
    outAt: null,
  };
  await recordAndPrint(config, { moment: 'signIn', form, visit, photo }, record);
  const hasExitSlip = ownPrinting && labelsAt('signOut', form.type).length > 0;
  keepForExit(hasExitSlip ? [{ ...visit, typeId: form.type.id }] : []);
}

/** The slip of someone who came in another way is the server's to print, since only it knows their visit. */
export async function signOutAndPrint(config: KioskConfig, visitId: string): Promise<void> {
  const record = () => recordSignOut(config, visitId);
  const kept = useDevice.getState().exitSlips.find(({ id }) => id === visitId);
  const form = config.forms.find(({ type }) => type.id === kept?.typeId);
  expectLabels(visitId);
  if (kept && form && statusOf(currentVisits(), visitId) !== 'held')
    await recordAndPrint(config, { moment: 'signOut', form, visit: { ...kept, outAt: serverNow() } }, record);
  else await record();
  keepForExit([]);
}
