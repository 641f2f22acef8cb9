import {
  idsOf,
  type Mark,
  markOfReply,
  messageIn,
  type SafetyAnswer,
  type SafetyNotice,
} from '@visitor-sign/core/emergency';
import type { Context } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import { HttpError } from '../../http/errors.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { type ReceivedSms, readShortLink, shortCode } from '../notifications/index.ts';
import type { StoredVisit } from '../visits/index.ts';
import { type EmergencyRow, findByEntry, findRunning } from './emergencies.repository.ts';
import { recordMark } from './facts.service.ts';
import { personOf } from './people.model.ts';
import { findByToken, findPerson, listByPhone, type PersonRow } from './people.repository.ts';
import { standingOf } from './people.service.ts';

export const LINK_PAGE = 's';

type Word = Pick<Mark, 'state' | 'replaces' | 'via' | 'text' | 'attention' | 'shared'>;

async function ownWord(ctx: Context, row: PersonRow, wordOf: (heads: Mark[]) => Word | null): Promise<void> {
  const known = await findByEntry(ctx.db.read, row.emergencyId);
  if (!known) return;
  const config = await configurationOf(ctx, known);
  await ctx.db.write(async (tx) => {
    const emergency = await findByEntry(tx.sql, known.id);
    const word = wordOf((await standingOf(tx.sql, row)).heads);
    if (emergency?.status !== 'running' || !word) return;
    const stamp = { id: newId(), serial: 0, at: ctx.now(), device: null, seq: 0, byName: null };
    await recordMark({ ctx, tx, config }, emergency, { ...stamp, kind: 'mark', personId: row.id, ...word });
  });
}

export const isShared = (rows: PersonRow[]) => new Set(rows.map(({ subjectId }) => subjectId)).size > 1;

export async function readSms(ctx: Context, { from, body, accountId }: ReceivedSms): Promise<void> {
  if (!body) return;
  const rows = await listByPhone(ctx.db.read, from, accountId);
  const people = new Map(rows.map((row) => [`${row.emergencyId} ${row.aliasOf ?? row.id}`, row]));
  for (const row of people.values())
    await ownWord(ctx, row, (heads) => ({ ...markOfReply(body, heads, isShared(rows)), via: 'sms' }));
}

async function noticeOf(
  ctx: Context,
  config: Configuration,
  emergency: EmergencyRow,
  row: PersonRow,
): Promise<SafetyNotice> {
  const building = config.find(buildings, emergency.buildingId);
  const { state, heads } = await standingOf(ctx.db.read, row);
  const evacuate = emergency.evacuate === 1;
  return {
    code: shortCode(ctx, LINK_PAGE, row.token),
    over: emergency.status !== 'running',
    message: messageIn(row.language, emergency.message),
    drill: emergency.drill === 1,
    evacuate,
    name: personOf(row).name,
    language: row.language,
    buildingName: building?.name ?? '',
    assemblyPoint: (evacuate && building?.assemblyPoint) || null,
    exitDiagramUrl: (evacuate && building?.exitDiagramUrl) || null,
    state,
    marks: idsOf(heads),
  };
}

async function rowOfLink(ctx: Context, code: string): Promise<PersonRow> {
  const token = readShortLink(ctx, LINK_PAGE, code);
  const row = token && (await findByToken(ctx.db.read, token));
  if (!row) throw new HttpError(404, 'link_unknown', 'This link is not valid');
  return row;
}

/** An old link follows its visit into the building's next emergency, so that it never says "all clear" in one. */
async function openLink(ctx: Context, code: string) {
  const { read } = ctx.db;
  const linked = await rowOfLink(ctx, code);
  const own = await findByEntry(read, linked.emergencyId);
  if (!own) throw new Error('A roll call row has no emergency');
  const running = await findRunning(read, own.buildingId);
  const current = running && (await findPerson(read, running.id, linked.id));
  return running && current ? { emergency: running, row: current } : { emergency: own, row: linked };
}

export async function readLink(ctx: Context, code: string): Promise<SafetyNotice> {
  const { emergency, row } = await openLink(ctx, code);
  return noticeOf(ctx, await configurationOf(ctx, emergency), emergency, row);
}

/** The code must be that of the emergency itself, so that a tap meant for an earlier one marks nothing. */
export async function answerLink(ctx: Context, code: string, answer: SafetyAnswer): Promise<SafetyNotice> {
  await ownWord(ctx, await rowOfLink(ctx, code), (heads) => {
    // Texts that wait for a warden stay, and so a call for help made by text is cleared only by staff.
    const replaces = idsOf(heads.filter(({ id, attention }) => answer.replaces.includes(id) && !attention));
    const repeated = heads.some(
      ({ via, state, id }) => via === 'link' && state === answer.state && !replaces.includes(id),
    );
    return repeated && replaces.length === 0 ? null : { state: answer.state, replaces, via: 'link' };
  });
  return readLink(ctx, code);
}

export async function noticeForPass({
  ctx,
  config,
  visit,
}: {
  ctx: Context;
  config: Configuration;
  visit: StoredVisit;
}) {
  const emergency = visit.safetyStatus !== 'none' && (await findRunning(ctx.db.read, visit.buildingId));
  const row = emergency && (await findPerson(ctx.db.read, emergency.id, visit.id));
  return emergency && row ? { emergency: await noticeOf(ctx, config, emergency, row) } : {};
}
