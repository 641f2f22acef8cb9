import { randomUUID } from 'node:crypto';
import type { Building, EntryPoint } from '@visitor-sign/core/buildings';
import {
  type Door,
  type DoorCode,
  isFresh,
  poster,
  posterInput,
  readDoorCode,
  STARTED_LIFETIME_MS,
  writeDoorCode,
} from '@visitor-sign/core/phone';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { bearerToken, type Guard } from '../../http/route.ts';
import { sameSecret } from '../../secrets.ts';
import {
  asStored,
  branding,
  buildings,
  type Configuration,
  configurationOf,
  defineKind,
  entryPoints,
} from '../configuration/index.ts';
import { noticeOf } from '../privacy/index.ts';
import { SCANS_PER_ADDRESS } from './limits.ts';
import { findSource } from './phone.repository.ts';

export const posters = defineKind('posters', 'poster', posterInput, poster, asStored);

interface Place {
  config: Configuration;
  building: Building;
  entryPoint: EntryPoint;
}

/** A phone that has scanned a code. It may be anyone's. */
export interface PhoneCaller extends Place {
  scanId: string;
  /** Its address within this account, for limits. */
  address: string;
  wasGiven(formVersion: string): boolean;
}

/** Enough to tell a form's versions apart, and keeps the token short. */
const markOf = (formVersion: string) => formVersion.slice(0, 8);

/** The key with which one kiosk or poster seals its codes. */
export const doorKey = (ctx: Context, id: string): string => ctx.tokens.digest('door', id);

async function placeOf(ctx: Context, code: Pick<DoorCode, 'source' | 'id'>): Promise<Place> {
  const source = await findSource(ctx.db.read, code);
  const config = source && (await configurationOf(ctx, source));
  const entryPointId = source?.entryPointId ?? config?.active(posters, code.id)?.entryPointId;
  const entryPoint = config?.active(entryPoints, entryPointId);
  const building = config?.active(buildings, entryPoint?.buildingId);
  if (!config || !entryPoint || !building?.phoneSignIn)
    throw new HttpError(410, 'code_revoked', 'This code is no longer in use');
  return { config, building, entryPoint };
}

function genuineCode(ctx: Context, text: string): DoorCode {
  const code = readDoorCode(text);
  if (!code || !sameSecret(text, writeDoorCode(doorKey(ctx, code.id), code)))
    throw new HttpError(404, 'code_unknown', 'This is not one of our sign-in codes');
  return code;
}

/** Trades a code, which is soon stale, for a token that lasts as long as the visitor needs. */
export async function openDoor(ctx: Context, text: string, address: string): Promise<Door> {
  await ctx.limits.spend(SCANS_PER_ADDRESS, address);
  const code = genuineCode(ctx, text);
  const { config, building, entryPoint } = await placeOf(ctx, code);
  if (!isFresh(code, ctx.now()))
    throw new HttpError(410, 'code_stale', 'This code has expired. Scan the one that the kiosk shows now.');

  const forms = config.forms(building.id);
  const claims = {
    sub: randomUUID(),
    source: code.source,
    sourceId: code.id,
    forms: forms.map(({ version }) => markOf(version)).join(),
  };
  return {
    token: ctx.tokens.sign('door', claims, STARTED_LIFETIME_MS),
    accountId: config.account.id,
    accountName: config.account.name,
    buildingId: building.id,
    place: `${building.name} · ${entryPoint.name}`,
    country: building.country,
    receptionPhone: building.receptionPhone,
    branding: config.get(branding),
    hasPrivacyNotice: noticeOf(config) !== null,
    forms: forms.map((form) => ({ ...form, type: { ...form.type, followUpTemplate: null } })),
  };
}

/** Revoking the kiosk or poster also stops those who have scanned it already. */
export const scannedPhone: Guard<PhoneCaller> = {
  allows: "a phone that has scanned a door's code",
  async admit(ctx, request) {
    const claims = ctx.tokens.verify('door', bearerToken(request));
    if (!claims) throw new HttpError(401, 'code_stale', 'Scan the code at the door again');
    const source = claims.source === 'kiosk' ? 'kiosk' : 'poster';
    const place = await placeOf(ctx, { source, id: String(claims.sourceId) });
    return {
      ...place,
      scanId: claims.sub,
      address: `${place.config.account.id} ${request.ip}`,
      wasGiven: (version) => String(claims.forms).split(',').includes(markOf(version)),
    };
  },
};
