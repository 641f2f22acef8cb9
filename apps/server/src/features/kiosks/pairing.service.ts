import type { KioskCredential, KioskInput, KioskWithCode, PairInput } from '@visitor-sign/core/kiosks';
import { MINUTE, toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { newId } from '../../db/tables.ts';
import { conflict, HttpError } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import { typedCode } from '../../secrets.ts';
import { kioskToken, requireBuilding, type StaffCaller } from '../access/index.ts';
import { configurationOf, entryPoints } from '../configuration/index.ts';
import { listUsersWithRole, setPin } from '../users/index.ts';
import { findKioskByCode, insertKiosk, toKiosk, updateKiosk } from './kiosks.repository.ts';
import { announceKiosk, requireKiosk } from './kiosks.service.ts';

const CODE_LIFETIME = 15 * MINUTE;
const WRONG_CODES_PER_ADDRESS: RateLimit = {
  name: 'kiosks.wrong-codes-per-address',
  tries: 20,
  seconds: 5 * 60,
};

const hashOf = (ctx: Context, code: string) =>
  ctx.tokens.digest('pairing', code.toUpperCase().replace(/[^A-Z\d]/g, ''));

async function issueCode(
  ctx: Context,
  tx: Transaction,
  caller: StaffCaller,
  id: string,
): Promise<KioskWithCode> {
  const pairingCode = typedCode(4);
  const codeExpiresAt = ctx.now() + CODE_LIFETIME;
  const row = await updateKiosk(tx.sql, id, {
    codeHash: hashOf(ctx, pairingCode),
    codeExpiresAt,
    codeMadeBy: caller.isKey ? null : caller.id,
  });
  announceKiosk(ctx, tx, row);
  const kioskUrl = ctx.settings.publicUrl ? `${ctx.settings.publicUrl}/kiosk` : null;
  return { ...toKiosk(row), pairingCode, pairingCodeExpiresAt: toIso(codeExpiresAt), kioskUrl };
}

export async function createKiosk(
  ctx: Context,
  caller: StaffCaller,
  input: KioskInput,
): Promise<KioskWithCode> {
  const entryPoint = (await configurationOf(ctx, caller)).referenced(
    entryPoints,
    input.entryPointId,
    'entryPointId',
  );
  requireBuilding(caller, entryPoint.buildingId);
  return ctx.db.write(async (tx) => {
    const id = newId();
    await insertKiosk(tx.sql, {
      id,
      accountId: caller.accountId,
      entryPointId: entryPoint.id,
      buildingId: entryPoint.buildingId,
      label: input.label,
      unattended: JSON.stringify(input.unattended),
      lastSeq: -1,
      device: '{}',
      createdAt: ctx.now(),
    });
    return issueCode(ctx, tx, caller, id);
  });
}

export function renewCode(ctx: Context, caller: StaffCaller, id: string): Promise<KioskWithCode> {
  return ctx.db.write(async (tx) => {
    if ((await requireKiosk(tx.sql, caller, id)).pairedAt !== null)
      throw conflict('already_paired', 'This kiosk is paired. Revoke it, and add a new one.');
    return issueCode(ctx, tx, caller, id);
  });
}

const wrongCode = () =>
  new HttpError(
    400,
    'pairing_code_invalid',
    'This code is wrong, used or expired. Get a new one from the console.',
  );

/** Trades a one-use code for the kiosk's credential, once someone has the PIN that is the way out of kiosk mode. */
export async function pair(
  ctx: Context,
  { code, pin }: PairInput,
  address: string,
): Promise<KioskCredential> {
  await ctx.limits.spend(WRONG_CODES_PER_ADDRESS, address);
  const codeHash = hashOf(ctx, code);
  const kiosk = await findKioskByCode(ctx.db.read, codeHash, ctx.now());
  if (!kiosk) throw wrongCode();
  await ctx.limits.refund(WRONG_CODES_PER_ADDRESS, address);

  const { accountId, id } = kiosk;
  const keyholders = await listUsersWithRole(
    ctx.db.read,
    accountId,
    ['reception', 'admin', 'owner'],
    kiosk.buildingId,
  );
  if (!keyholders.some((user) => user.pinHash)) {
    if (!pin || !kiosk.codeMadeBy)
      throw conflict('pin_required', 'Choose a staff PIN first. It is the way out of kiosk mode.');
    await setPin(ctx, accountId, kiosk.codeMadeBy, pin);
  }

  await ctx.db.write(async (tx) => {
    if (!(await findKioskByCode(tx.sql, codeHash, ctx.now()))) throw wrongCode();
    announceKiosk(
      ctx,
      tx,
      await updateKiosk(tx.sql, id, { codeHash: null, pairedAt: ctx.now(), lastSeenAt: ctx.now() }),
    );
  });
  return { token: kioskToken(ctx, id), accountId, kioskId: id };
}
