import type { Form } from '@visitor-sign/core/forms';
import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { printerOf } from '@visitor-sign/core/printers';
import type { LabelSource, PrintedVisit } from '@visitor-sign/core/printing';
import { tableOffsets } from '@visitor-sign/core/time';
import { mediaUri } from '@/features/device';
import { fromBase64 } from '@/platform/base64';
import { ownPrinting } from '@/platform/own-printing';

export async function sourceOf(
  { account, branding, building, entryPoint }: KioskConfig,
  { type, fields }: Form,
  visit: PrintedVisit,
  photo?: string | null,
): Promise<LabelSource> {
  const key = branding.logoUrl;
  const bytes = key && (await ownPrinting?.readFile(mediaUri(key)));
  return {
    accountName: account.name,
    logo: key && bytes ? { key, bytes } : null,
    visit,
    photo: photo ? fromBase64(photo) : null,
    type,
    fields,
    entryPointName: entryPoint.name,
    offsetAt: tableOffsets(building.offsets),
  };
}

/** Draws a badge and throws it away, so that the faces and the logo are ready for the first visitor. */
export async function rehearse(config: KioskConfig): Promise<void> {
  const printer = printerOf(config.entryPoint, 'slip');
  const [form] = config.forms;
  if (!printer?.host || !form) return;
  const nobody = { id: 'none', name: '', company: null, hostName: null, answers: {}, inAt: 0, outAt: null };
  await ownPrinting?.draw('badge', await sourceOf(config, form, nobody), printer);
}
