import {
  type Address,
  type Printer,
  type PrinterSettings,
  readAddress,
  rollFor,
} from '@visitor-sign/core/printers';
import { mayBePrinter } from '../../adapters/printer.ts';
import type { Context } from '../../context.ts';
import { invalid } from '../../http/errors.ts';

export function isAllowed({ settings, publicUrl }: Context, address: Address): boolean {
  const portOf = (url = '') => Number(URL.parse(url)?.port);
  return mayBePrinter(address, [
    settings.port,
    ...[publicUrl, settings.databaseUrl, settings.smtpUrl].map(portOf),
  ]);
}

/** `names` are what the request calls the host and the roll. */
export function checkPrinter(
  ctx: Context,
  { host, model, roll }: Omit<Printer, 'roll'> & { roll: Printer['roll'] | null },
  names: [host: string, roll: string],
): void {
  const address = host && readAddress(host);
  if (address && !isAllowed(ctx, address))
    throw invalid({ [names[0]]: 'Must be a printer’s address, and not one of the server’s own services' });
  if (roll && rollFor(model, roll) !== roll)
    throw invalid({ [names[1]]: 'This model does not take that roll' });
}

export function checkPrinters(ctx: Context, to: PrinterSettings): void {
  const badges = { host: to.printerHost, model: to.printerModel, roll: to.printerRoll };
  const slips = { host: to.slipPrinterHost, model: to.slipPrinterModel, roll: to.slipPrinterRoll };
  checkPrinter(ctx, badges, ['printerHost', 'printerRoll']);
  checkPrinter(ctx, slips, ['slipPrinterHost', 'slipPrinterRoll']);
}
