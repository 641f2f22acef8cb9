import * as z from 'zod';
import { idList, optionalText } from '../common/index.ts';
import { isPrinterPort, RAW_PRINTING_PORT, readAddress } from './address.ts';
import { MODEL_NAMES, ROLLS, rollFor } from './models.ts';

const host = optionalText(260).superRefine((typed, check) => {
  if (typed === null) return;
  const address = readAddress(typed);
  if (!address)
    check.addIssue('Must be a name or IP address, with a port if need be, such as 192.168.1.50:9100');
  else if (!isPrinterPort(address.port))
    check.addIssue(
      `Port ${address.port} is another service’s. Printers usually listen on ${RAW_PRINTING_PORT}`,
    );
});
const model = z.enum(MODEL_NAMES);
const roll = z.enum(ROLLS);

export const printer = z.object({ host, model, roll });
export type Printer = z.output<typeof printer>;

/** An entry point's printers. A roll that is left out is the model's usual one. */
export const printerSettings = z.object({
  printerHost: host,
  printerModel: model.default('ql-820nwb'),
  printerRoll: roll.nullable().default(null),
  /** Without one, gate slips go to the badge printer. */
  slipPrinterHost: host,
  slipPrinterModel: model.exclude(['dialog']).default('escpos'),
  slipPrinterRoll: roll.nullable().default(null),
});
export type PrinterSettings = z.output<typeof printerSettings>;

export const badgeLayout = z.enum(['classic', 'nameFirst', 'upright']);
export type BadgeLayout = z.output<typeof badgeLayout>;

/** How a visitor type's labels look. */
export const labelSettings = z.object({
  badgeLayout: badgeLayout.default('classic'),
  /** The questions whose answers a gate slip shows. */
  slipFieldIds: idList(12),
});

/** The printer of an entry point that takes badges, or the one that takes slips. */
export function printerOf(settings: PrinterSettings, use: 'badge' | 'slip'): Printer | null {
  const [host, model, roll] =
    use === 'slip' && settings.slipPrinterHost
      ? [settings.slipPrinterHost, settings.slipPrinterModel, settings.slipPrinterRoll]
      : [settings.printerHost, settings.printerModel, settings.printerRoll];
  return host || model === 'dialog' ? { host, model, roll: rollFor(model, roll) } : null;
}

/** What is drawn for where there is no printer. */
export const NO_PRINTER: Printer = { host: null, model: 'dialog', roll: '62' };
