import { isAccountedFor, messageIn } from '@visitor-sign/core/emergency';
import { localTime } from '@visitor-sign/core/time';
import { LRUCache } from 'lru-cache';
import { redrawPicture } from '../../adapters/images.ts';
import { type Context, perServer } from '../../context.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import {
  type Composer,
  type InlinePicture,
  type NotificationRow,
  shortLink,
} from '../notifications/index.ts';
import { isShared, LINK_PAGE } from './answers.service.ts';
import type { ContactPayload } from './contacts.service.ts';
import { findByEntry, findRunning } from './emergencies.repository.ts';
import { personOf } from './people.model.ts';
import { findPerson, listByPhone } from './people.repository.ts';
import { WORDING } from './wording.ts';

/** A longer message could be cut from an SMS, so where to go is said before it. */
const SHORT_MESSAGE = 90;

/** Drawn small once, since thousands of e-mails carry it. */
const diagrams = perServer(
  (ctx) =>
    new LRUCache<string, { content?: Buffer }>({
      max: 8,
      async fetchMethod(url) {
        const file = await ctx.files.read(url.slice(1)).catch(() => null);
        const picture = file && (await redrawPicture(file, { maxSide: 1200, keepTransparency: false }));
        return { content: picture?.bytes };
      },
    }),
);

async function diagramOf(ctx: Context, url: string, alt: string): Promise<InlinePicture[]> {
  const content = (await diagrams(ctx).fetch(url))?.content;
  return content ? [{ content, contentType: 'image/jpeg', alt, width: 520 }] : [];
}

async function sceneOf(ctx: Context, notification: NotificationRow) {
  const payload: ContactPayload & { status?: string } = JSON.parse(notification.payload);
  const emergency = await findByEntry(ctx.db.read, payload.emergencyId);
  const building = (await configurationOf(ctx, notification)).find(buildings, notification.buildingId);
  if (!emergency || !building) return null;
  const row = await findPerson(ctx.db.read, emergency.id, notification.personKey ?? '');
  return { payload, emergency, building, row };
}

const alarm: Composer = async (ctx, notification) => {
  const scene = await sceneOf(ctx, notification);
  if (!scene?.row || scene.emergency.status !== 'running') return null;
  const { payload, emergency, building, row } = scene;
  if (isAccountedFor(row.state) && !payload.evenIfSafe) return null;

  const { language } = row;
  const words = WORDING[language];
  const subject = `${emergency.drill ? words.drill : words.emergency}: ${building.name}`;
  const message = messageIn(language, emergency.message);
  const where =
    emergency.evacuate && building.assemblyPoint ? [`${words.goTo}: ${building.assemblyPoint}.`] : [];
  const said = message.length <= SHORT_MESSAGE ? [message, ...where] : [...where, message];
  const link = { label: words.answer, url: shortLink(ctx, LINK_PAGE, row.token) };
  const { channel, recipient, accountId } = notification;
  // A reply from a shared number clears nobody, so each is told whose link this is.
  const shared = channel === 'sms' && isShared(await listByPhone(ctx.db.read, recipient, accountId));
  const ask = shared ? `${personOf(row).name}: ${words.tap}` : words.reply;
  const diagram = channel === 'email' && emergency.evacuate && building.exitDiagramUrl;
  return {
    subject,
    lead: said.join(' '),
    paragraphs: [personOf(row).name].filter(Boolean).map((name) => `${name}: ${words.tap}:`),
    actions: [link],
    link: channel === 'email' ? undefined : link,
    language,
    alarm: true,
    pictures: diagram ? await diagramOf(ctx, diagram, words.diagram) : [],
    sms: [`${subject}.`, ...said, `${ask} ${link.url}`].join('\n'),
  };
};

const allClear: Composer = async (ctx, notification) => {
  const scene = await sceneOf(ctx, notification);
  if (!scene?.row || (await findRunning(ctx.db.read, scene.building.id))) return null;
  const { language } = scene.row;
  const words = WORDING[language];
  const subject = `${words.allClear}: ${scene.building.name}`;
  const lead = scene.emergency.drill ? words.drillOver : words.over;
  return { subject, lead, language, sms: `${subject}. ${lead}` };
};

const forStaff: Composer = async (ctx, notification) => {
  const scene = await sceneOf(ctx, notification);
  if (!scene || scene.emergency.status !== scene.payload.status) return null;
  const { emergency, building } = scene;
  const offsets = (await configurationOf(ctx, notification)).offsetsOf(building.id);
  const { channel } = notification;
  const what = emergency.drill ? 'Drill' : 'Emergency';
  const started = `${emergency.startedByName} started it at ${localTime(offsets, emergency.startedAt).format('HH:mm [on] D MMMM')}`;
  const link = {
    label: 'Open the roll call',
    url: `${ctx.publicUrl}/admin/emergency?building=${building.id}`,
  };
  const [subject, detail] = {
    running: [`${what} at ${building.name}`, `${emergency.message} ${started}.`],
    unconfirmed: [
      `Is this still going on? ${what} at ${building.name}`,
      `${started}, on a device that was offline. Raise the alarm or close it in the console.`,
    ],
    ended: [`All clear at ${building.name}`, `${emergency.endedByName} ended the ${what.toLowerCase()}.`],
  }[emergency.status] as [string, string];
  const lead = channel === 'push' || channel === 'email' ? detail : `${subject}. ${detail}`;
  return { subject, lead, link, alarm: emergency.status === 'running' || undefined };
};

export const composers = { emergency: alarm, allClear, emergencyStaff: forStaff };
