import { type Printer, type PrinterSettings, printerOf } from '../printers/index.ts';
import { MINUTE } from '../time/index.ts';
import type { VisitorType } from '../visitor-types/index.ts';
import type { SignOutSource, VisitStatus } from '../visits/index.ts';
import type { LabelKind } from './jobs.schema.ts';

/** After this nobody is waiting at the printer, and a label would lie there for anyone to take. */
export const STILL_AT_THE_DOOR = MINUTE;

type Printing = Pick<VisitorType, 'badge' | 'gateSlip'>;

export function labelsAt(moment: 'signIn' | 'signOut', { badge, gateSlip }: Printing): LabelKind[] {
  const slip: LabelKind[] = gateSlip === moment || gateSlip === 'both' ? [`${moment}Slip`] : [];
  return badge && moment === 'signIn' ? ['badge', ...slip] : slip;
}

export const printerFor = (settings: PrinterSettings, kind: LabelKind): Printer | null =>
  printerOf(settings, kind === 'badge' ? 'badge' : 'slip');

interface Standing {
  status: VisitStatus;
  aliasOf: string | null;
  inAt: number;
  outAt: number | null;
  signedOutBy: SignOutSource | null;
}

/** The labels that a change to a visit calls for, and whether word of it came too late to print them. */
export function labelsDue(
  type: Printing,
  before: Pick<Standing, 'status'> | null,
  after: Standing,
  now: number,
): { labels: LabelKind[]; late: boolean } {
  const isPast = (at: number | null) => now - (at ?? now) > STILL_AT_THE_DOOR;
  if (after.aliasOf === null) {
    if (after.status === 'signedIn' && (before === null || before.status === 'held'))
      return { labels: labelsAt('signIn', type), late: before === null && isPast(after.inAt) };
    if (after.status === 'signedOut' && before?.status === 'signedIn' && after.signedOutBy !== 'auto')
      return { labels: labelsAt('signOut', type), late: isPast(after.outAt) };
  }
  return { labels: [], late: false };
}
