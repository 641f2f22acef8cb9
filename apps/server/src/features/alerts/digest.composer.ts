import { configurationOf } from '../configuration/index.ts';
import { type Composer, shortLink } from '../notifications/index.ts';
import { findVisit } from '../visits/index.ts';
import { ALERT_PAGE, type AlertKind, type Digest } from './alerts.model.ts';
import { type Details, sceneOf } from './scene.model.ts';

const WHAT_HAPPENED: Record<AlertKind, string> = {
  arrival: 'Arrived',
  departure: 'Left',
  held: 'Held',
  vip: 'VIP, arrived',
  unanswered: 'Waiting since',
  unreachable: 'Host not reached, waiting since',
  declined: 'Host cannot come, waiting since',
};

/** One message for the alerts of a rush, with each visitor's own time. */
export const composeDigest: Composer = async (ctx, { id, accountId, userId, payload }) => {
  const { count, entries }: Digest = JSON.parse(payload);
  const config = await configurationOf(ctx, { accountId });
  const details: Details = [];
  for (const { kind, visitId } of entries) {
    const visit = await findVisit(ctx.db.read, accountId, visitId);
    if (!visit) continue;
    const { who, entryPointName, time } = sceneOf(ctx, config, visit);
    const host = visit.hostName && visit.hostUserId !== userId ? ` for ${visit.hostName}` : '';
    const at = time((kind === 'departure' && visit.outAt) || visit.inAt);
    details.push({ label: `${WHAT_HAPPENED[kind]} ${at}`, value: `${who}${host} at ${entryPointName}` });
  }
  if (details.length === 0) return null;
  if (count > entries.length)
    details.push({ label: `And ${count - entries.length} more`, value: 'Reception has the whole list' });
  const subject = `${count} more visitor ${count === 1 ? 'alert' : 'alerts'}`;
  return {
    subject,
    lead: `The door is busy, so ${subject} ${count === 1 ? 'comes' : 'come'} in this summary.`,
    details,
    chat: [
      `${subject}:`,
      ...details.map(({ label, value }) => `${label}: ${value.replace(/\s+/g, ' ')}`),
    ].join('\n'),
    link: { label: 'See the list', url: userId ? shortLink(ctx, ALERT_PAGE, id) : `${ctx.publicUrl}/admin` },
  };
};
