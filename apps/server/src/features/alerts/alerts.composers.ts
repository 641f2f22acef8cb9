import { answerValues, triggeredRule } from '@visitor-sign/core/forms';
import { localDay, localTime } from '@visitor-sign/core/time';
import { PermanentFailure } from '../../adapters/delivery.ts';
import type { Context } from '../../context.ts';
import {
  buildings,
  type Configuration,
  configurationOf,
  entryPoints,
  formAsSeen,
} from '../configuration/index.ts';
import type { Composer, Message } from '../notifications/index.ts';
import { findVisit, listGroup, type StoredVisit, typeNameOf } from '../visits/index.ts';
import { findWatchEntries } from '../watchlist/index.ts';
import { isLetIn } from './alerts.service.ts';

type Details = NonNullable<Message['details']>;

interface Scene {
  ctx: Context;
  config: Configuration;
  visit: StoredVisit;
  who: string;
  door: string;
  /** In the building's time, and with the date unless it is today's. */
  time(instant: number): string;
}

const filled = (pairs: [string, string | null | undefined][]): Details =>
  pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));

async function detailsOf({ ctx, config }: Scene, visit: StoredVisit): Promise<Details> {
  const fields = (await formAsSeen(ctx.db.read, config, visit))?.fields ?? [];
  return filled([
    ['Company', visit.company],
    ...fields
      .filter((field) => !field.keepOutOfAlerts)
      .map((field): [string, string] => [field.label, answerValues(visit.answers[field.id]).join(', ')]),
    ['E-mail', visit.email],
    ['Phone', visit.phone],
  ]);
}

function composer(write: (scene: Scene, topic: string | null) => Promise<Omit<Message, 'link'>>): Composer {
  return async (ctx, { accountId, visitId, topic }) => {
    const visit = await findVisit(ctx.db.read, accountId, visitId ?? '');
    if (!visit) throw new PermanentFailure('The visit no longer exists');
    const config = await configurationOf(ctx, { accountId });
    const offsets = config.offsetsOf(visit.buildingId);
    const today = localDay(offsets, ctx.now());
    const type = typeNameOf(config, visit);
    const scene: Scene = {
      ctx,
      config,
      visit,
      who:
        (visit.kind === 'express' ? type && `${type}${visit.name ? ` (${visit.name})` : ''}` : visit.name) ||
        'A visitor',
      door: [
        config.find(entryPoints, visit.entryPointId)?.name,
        config.find(buildings, visit.buildingId)?.name,
      ].join(', '),
      time: (instant) =>
        localTime(offsets, instant).format(
          localDay(offsets, instant) === today ? 'HH:mm' : 'HH:mm [on] D MMMM',
        ),
    };
    const { subject, lead, details = [] } = await write(scene, topic);
    const about = visit.kind === 'visitor' ? filled([['Visitor type', type]]) : [];
    return {
      subject,
      lead,
      details: [...details, ...about],
      link: { label: 'Open the visit', url: `${ctx.publicUrl}/admin?visit=${visit.id}` },
    };
  };
}

async function watchDetails(scene: Scene): Promise<Details> {
  const { ctx, visit } = scene;
  const entries = await findWatchEntries(ctx.db.read, visit.accountId, visit.watchEntryIds);
  const matches = entries.map(({ name, note }): [string, string] => [
    'Watchlist',
    note ? `${name} (${note})` : name,
  ]);
  return [...filled([...matches, ['Host', visit.hostName]]), ...(await detailsOf(scene, visit))];
}

const listOfNames = new Intl.ListFormat('en-GB');

export const alertComposers: Record<string, Composer> = {
  arrival: composer(async (scene, groupTopic) => {
    const { ctx, visit, door, time } = scene;
    const group =
      groupTopic && visit.groupId ? await listGroup(ctx.db.read, visit.accountId, visit.groupId) : [];
    const members = group.filter((member) => isLetIn(member) && member.hostUserId === visit.hostUserId);
    const arrived = `arrived at ${door} at ${time(visit.inAt)}.`;
    if (members.length < 2)
      return {
        subject: `${scene.who} has arrived`,
        lead: `${scene.who} ${arrived}`,
        details: await detailsOf(scene, visit),
      };

    const details: Details = [];
    for (const member of members)
      details.push(...filled([['Name', member.name]]), ...(await detailsOf(scene, member)));
    return {
      subject: `${scene.who} and ${members.length - 1} more have arrived`,
      lead: `${listOfNames.format(members.map(({ name }) => name ?? ''))} ${arrived}`,
      details,
    };
  }),

  departure: composer(async (scene) => {
    const { visit, who, door, time } = scene;
    return {
      subject: `${who} has left`,
      lead: `${who} signed out at ${time(visit.outAt ?? scene.ctx.now())}, after arriving at ${door} at ${time(visit.inAt)}.`,
      details: await detailsOf(scene, visit),
    };
  }),

  held: composer(async (scene) => {
    const { ctx, config, visit, who, door, time } = scene;
    const form = await formAsSeen(ctx.db.read, config, visit);
    const question = form && triggeredRule(form.fields, visit.answers)?.field.label;
    const inside = visit.flags.includes('heldLate');
    return {
      subject: inside ? `${who} is inside and needs attention` : `${who} is waiting for reception`,
      lead: inside
        ? `${who} was let in at ${door} at ${time(visit.inAt)}, and should have been held. Please find them.`
        : `${who} signed in at ${door} at ${time(visit.inAt)}, and is waiting for you to admit or deny them.`,
      details: [...filled([['Held for the answer to', question]]), ...(await watchDetails(scene))],
    };
  }),

  vip: composer(async (scene) => ({
    subject: `VIP: ${scene.who} has arrived`,
    lead: `${scene.who}, a VIP, arrived at ${scene.door} at ${scene.time(scene.visit.inAt)}.`,
    details: await watchDetails(scene),
  })),
};
