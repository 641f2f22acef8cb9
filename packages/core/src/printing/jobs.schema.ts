import * as z from 'zod';
import { id, instant, text } from '../common/index.ts';
import { FAULT_NAMES, type Fault, labelSettings, printer } from '../printers/index.ts';

/** A visit has at most one of each. */
export const labelKind = z.enum(['badge', 'signInSlip', 'signOutSlip']);
export type LabelKind = z.output<typeof labelKind>;

const fault = z.enum(FAULT_NAMES).nullable().default(null);

/** `printed` is the printer's own word. `sent` is all that can be said of one that cannot confirm. */
export const outcome = z.object({ status: z.enum(['sent', 'printed', 'failed']), fault });
export type Outcome = z.output<typeof outcome>;

export const failure = (reason: Fault): Outcome => ({ status: 'failed', fault: reason });

export const printJob = z.object({
  id,
  kind: z.enum([...labelKind.options, 'test', 'ping']),
  visitId: id.nullable(),
  entryPointId: id,
  /** `offered` waits for a tablet to take it, and `manual` for someone to open the print dialog. */
  status: z.enum(['sending', 'offered', 'manual', ...outcome.shape.status.options]),
  fault,
  /** The tablet that did the printing, if one did. */
  kioskId: id.nullable(),
  updatedAt: instant,
});
export type PrintJob = z.output<typeof printJob>;

export const printJobQuery = z.object({ visitId: id.optional() });
export const labelQuery = z.object({ kind: labelKind.default('badge') });
export const printerUseInput = z.object({ use: z.enum(['badge', 'slip']).default('badge') });
export const printerTestInput = z.object({ printer, ping: z.boolean().default(false) });

/** A tablet's word that it prints a label itself, so that the server does not, and later how that went. */
export const printReport = z.object({
  visitId: id,
  label: labelKind,
  status: z.enum(['sending', ...outcome.shape.status.options]),
  fault,
});
export type PrintReport = z.output<typeof printReport>;

/** A label as a PNG of the very dots that are printed. */
export const labelPicture = z.object({ uri: z.string(), width: z.int(), height: z.int(), dpi: z.int() });
export type LabelPicture = z.output<typeof labelPicture>;

/** What a tablet gets when it takes a job: the printer's bytes in base64, none for a ping, or a picture. */
export const takenJob = z.object({ printer, bytes: z.string().nullable(), picture: labelPicture.nullable() });
export type TakenJob = z.output<typeof takenJob>;

export const previewInput = labelSettings.extend({
  kind: labelKind.default('badge'),
  printer: printer.omit({ host: true }),
  entryPointId: id.optional(),
  typeName: text(100).default(''),
  name: text(200).default(''),
  photo: z.boolean().default(true),
});
export type PreviewInput = z.input<typeof previewInput>;
