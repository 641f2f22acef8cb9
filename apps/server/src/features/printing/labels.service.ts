import type { Label } from '@visitor-sign/core/badges';
import { labelSettings } from '@visitor-sign/core/printers';
import { type LabelKind, labelOf, type PreviewInput } from '@visitor-sign/core/printing';
import { HOUR } from '@visitor-sign/core/time';
import { redrawPicture } from '../../adapters/images.ts';
import { type Context, perServer } from '../../context.ts';
import {
  branding,
  buildings,
  type Configuration,
  entryPoints,
  fields,
  formAsSeen,
  visitorTypes,
} from '../configuration/index.ts';
import { type StoredVisit, typeNameOf } from '../visits/index.ts';
import { SAMPLE_PORTRAIT } from './sample-portrait.ts';

/** As long as a real one, so that the QR code is as dense. */
const SAMPLE_ID = '00000000-0000-0000-0000-000000000000';

const samplePhoto = perServer(() =>
  redrawPicture(Buffer.from(SAMPLE_PORTRAIT), { maxSide: 500, keepTransparency: false }),
);

/** A picture that has gone missing must not cost the visitor their badge. */
const readIfThere = async ({ files }: Context, name: string | null) =>
  name ? files.read(name).catch(() => null) : null;

async function letterhead(ctx: Context, config: Configuration) {
  const key = config.get(branding).logoUrl;
  const bytes = await readIfThere(ctx, key);
  return { accountName: config.account.name, logo: key && bytes ? { key, bytes } : null };
}

export async function labelOfVisit(
  ctx: Context,
  config: Configuration,
  visit: StoredVisit,
  { kind, entryPointId }: { kind: LabelKind; entryPointId: string },
): Promise<Label> {
  const settings = config.find(visitorTypes, visit.visitorTypeId) ?? labelSettings.parse({});
  const form = kind === 'badge' ? undefined : await formAsSeen(ctx.db.read, config, visit);
  return labelOf(kind, {
    ...(await letterhead(ctx, config)),
    visit: { ...visit, name: visit.name ?? '' },
    photo: kind === 'badge' ? await readIfThere(ctx, visit.photoFile) : null,
    type: { ...settings, name: typeNameOf(config, visit) ?? 'Employee' },
    fields: form?.fields ?? [],
    entryPointName: config.find(entryPoints, entryPointId)?.name ?? '',
    offsetAt: config.offsetsOf(visit.buildingId),
  });
}

/** A label for an invented visitor, with the account's own logo. */
export async function sampleLabel(
  ctx: Context,
  config: Configuration,
  sample: Omit<PreviewInput, 'printer'>,
): Promise<Label> {
  const { kind = 'badge', photo = true } = sample;
  const settings = labelSettings.parse(sample);
  const asked = settings.slipFieldIds.flatMap((id) => config.active(fields, id) ?? []);
  const entryPoint = config.active(entryPoints, sample.entryPointId);
  return labelOf(kind, {
    ...(await letterhead(ctx, config)),
    visit: {
      id: SAMPLE_ID,
      name: sample.name || 'Ana Costa',
      company: 'Kestrel Avionics',
      hostName: 'Hana Lee',
      answers: Object.fromEntries(asked.map(({ id, options }) => [id, options[0] ?? 'Their answer'])),
      inAt: ctx.now() - (kind === 'signOutSlip' ? 2 * HOUR : 0),
      outAt: ctx.now(),
    },
    photo: (photo && (await samplePhoto(ctx))?.bytes) || null,
    type: { ...settings, name: sample.typeName || 'Visitor' },
    fields: asked,
    entryPointName: entryPoint?.name ?? 'Main entrance',
    offsetAt: config.offsetsOf(entryPoint?.buildingId ?? config.all(buildings)[0]?.id ?? ''),
  });
}
