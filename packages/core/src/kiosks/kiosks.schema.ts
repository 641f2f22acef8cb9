import * as z from 'zod';
import { id, instant, recordMeta, requiredText, text } from '../common/index.ts';
import { pin } from '../users/index.ts';

export const kioskInput = z.object({
  entryPointId: id,
  label: requiredText(100).default('Kiosk'),
  /** When the express buttons show. */
  unattended: z
    .union([z.boolean(), z.literal('outsideHours')], { error: 'Must be true, false or outsideHours' })
    .default(false),
});

export type KioskInput = z.output<typeof kioskInput>;

/** What a tablet says of itself when it syncs. */
export const deviceReport = z.object({
  appVersion: text(40).optional(),
  queueLength: z.int().min(0).optional(),
  /** Writes that the server refused, which the tablet keeps. */
  parked: z.int().min(0).optional(),
  storagePersisted: z.boolean().optional(),
  /** False for a browser that cannot keep the app, as on plain HTTP. */
  startsOffline: z.boolean().optional(),
  /** How the camera answered when it was last opened. */
  camera: z.enum(['ready', 'denied', 'unavailable']).optional(),
});
export type DeviceReport = z.output<typeof deviceReport>;

export const kiosk = kioskInput.extend({
  ...recordMeta,
  buildingId: id,
  pairedAt: instant.nullable(),
  lastSeenAt: instant.nullable(),
  /** How far the tablet's clock is behind the server's. */
  clockSkewMs: z.number().nullable(),
  device: deviceReport,
});
export type Kiosk = z.output<typeof kiosk>;

export const kioskWithCode = kiosk.extend({
  pairingCode: z.string(),
  pairingCodeExpiresAt: instant,
  /** The kiosk's page at the server's public address, or null if the operator has named none. */
  kioskUrl: z.string().nullable(),
});
export type KioskWithCode = z.output<typeof kioskWithCode>;

/** `pin` is needed only while nobody who works there has a staff PIN. It goes to whoever made the code. */
export const pairInput = z.object({ code: requiredText(40), pin: pin.optional() });
export type PairInput = z.output<typeof pairInput>;

export const kioskCredential = z.object({ token: z.string(), accountId: id, kioskId: id });
export type KioskCredential = z.output<typeof kioskCredential>;
