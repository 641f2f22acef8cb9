import { chatLine } from '@visitor-sign/core/alerts';
import { triggeredRule } from '@visitor-sign/core/forms';
import { formAsSeen } from '../configuration/index.ts';
import type { Message, NotificationRow } from '../notifications/index.ts';
import { listGroup } from '../visits/index.ts';
import { findWatchEntries } from '../watchlist/index.ts';
import { type AlertKind, isLetIn } from './alerts.model.ts';
import { type Details, detailsOf, filled, type Scene } from './scene.model.ts';

type Wording = (scene: Scene, row: NotificationRow) => Promise<Message>;

const listOfNames = new Intl.ListFormat('en-GB');

async function hostAndDetails(scene: Scene): Promise<Details> {
  return [...filled([['Host', scene.visit.hostName]]), ...(await detailsOf(scene, scene.visit))];
}

async function watchDetails(scene: Scene): Promise<Details> {
  const { ctx, visit } = scene;
  const entries = await findWatchEntries(ctx.db.read, visit.accountId, visit.watchEntryIds);
  const matches = entries.map(({ name, note }) => ({
    label: 'Watchlist',
    value: note ? `${name} (${note})` : name,
  }));
  return [...matches, ...(await hostAndDetails(scene))];
}

const arrival: Wording = async (scene, { topic, userId }) => {
  const { ctx, visit, door, time } = scene;
  const { hostName } = visit;
  const group = topic && visit.groupId ? await listGroup(ctx.db.read, visit.accountId, visit.groupId) : [];
  const members = group.filter((member) => isLetIn(member) && member.hostUserId === visit.hostUserId);
  const several = members.length > 1;
  const who = several ? listOfNames.format(members.map(({ name }) => name ?? '')) : scene.who;
  const details = several ? [] : await detailsOf(scene, visit);
  for (const [index, member] of (several ? members : []).entries())
    details.push(...filled([[`Visitor ${index + 1}`, member.name]]), ...(await detailsOf(scene, member)));
  const forHost = hostName && userId !== visit.hostUserId ? ` for ${hostName}` : '';
  return {
    subject: `${scene.who} ${several ? `and ${members.length - 1} more have` : 'has'} arrived${forHost}`,
    lead: `${who} arrived${forHost} at ${door} at ${time(visit.inAt)}.`,
    chat: chatLine('Arrival', { ...scene, who, hostName, time: time(visit.inAt) }),
    details,
  };
};

const stillWaiting =
  (why: (scene: Scene) => string): Wording =>
  async (scene) => ({
    subject: `${scene.who} is waiting for ${scene.visit.hostName}`,
    lead: `${scene.who} arrived at ${scene.door} at ${scene.time(scene.visit.inAt)}, and ${why(scene)}. Can you fetch them?`,
    details: await hostAndDetails(scene),
  });

export const wordings: Record<AlertKind, Wording> = {
  arrival,
  unanswered: stillWaiting(({ visit }) => `${visit.hostName} has not answered`),
  unreachable: stillWaiting(({ visit }) => `no alert could reach ${visit.hostName}`),
  declined: stillWaiting(({ visit }) => `${visit.hostName} cannot come`),

  async departure(scene) {
    const { visit, who, door, time } = scene;
    const left = time(visit.outAt ?? scene.ctx.now());
    return {
      subject: `${who} has left`,
      lead: `${who} signed out at ${left}, after arriving at ${door} at ${time(visit.inAt)}.`,
      chat: chatLine('Departure', { ...scene, hostName: visit.hostName, time: left }),
      details: await detailsOf(scene, visit),
    };
  },

  async held(scene) {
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
      actions: [{ label: 'Admit or deny', url: `${ctx.publicUrl}/admin?visit=${visit.id}` }],
    };
  },

  vip: async (scene) => ({
    subject: `VIP: ${scene.who} has arrived`,
    lead: `${scene.who}, a VIP, arrived at ${scene.door} at ${scene.time(scene.visit.inAt)}.`,
    details: await watchDetails(scene),
  }),
};
