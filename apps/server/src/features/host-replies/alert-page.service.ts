import type { AlertPage } from '@visitor-sign/core/host-replies';
import { DAY } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import type { Guard } from '../../http/route.ts';
import { ALERT_PAGE, ANSWERABLE_KINDS, alertComposers, describePreferences } from '../alerts/index.ts';
import { branding, configurationOf } from '../configuration/index.ts';
import { findNotificationById, type NotificationRow, readShortLink } from '../notifications/index.ts';
import { findUser, requireUser, type UserRow } from '../users/index.ts';
import { findVisit, type StoredVisit } from '../visits/index.ts';

const LINK_LIFETIME = 3 * DAY;

export interface AlertReader {
  alert: NotificationRow;
  user: UserRow;
}

const linkGone = () => new HttpError(404, 'link_invalid', 'This link is not valid, or has expired');

export const alertReader: Guard<AlertReader> = {
  allows: 'whoever holds the link from an alert, for three days',
  async admit(ctx, request) {
    const id = readShortLink(ctx, ALERT_PAGE, (request.params as { code: string }).code);
    const alert = id ? await findNotificationById(ctx.db.read, id) : undefined;
    if (!alert?.userId || ctx.now() - alert.dueAt > LINK_LIFETIME) throw linkGone();
    const user = await findUser(ctx.db.read, alert.accountId, alert.userId);
    if (!user) throw linkGone();
    return { alert, user };
  },
};

export const asksForAnswer = ({ kind }: NotificationRow) => ANSWERABLE_KINDS.some((one) => one === kind);

async function photoOf(ctx: Context, visit: StoredVisit | undefined): Promise<string | null> {
  const bytes = visit?.photoFile && (await ctx.files.read(visit.photoFile).catch(() => null));
  return bytes ? `data:image/jpeg;base64,${bytes.toString('base64')}` : null;
}

export async function describeAlert(ctx: Context, { alert, user }: AlertReader): Promise<AlertPage> {
  const { read } = ctx.db;
  const { accountId } = alert;
  // Whoever has the link has had the message, whatever its row says by now.
  const message = await alertComposers[alert.kind]?.(ctx, { ...alert, channel: 'sms', status: 'sent' });
  if (!message) throw linkGone();
  const config = await configurationOf(ctx, { accountId });
  const visit = await findVisit(read, accountId, alert.visitId ?? '');
  const { channels, reachableBy, departures } = await describePreferences(
    read,
    await requireUser(read, accountId, user.id),
  );
  return {
    accountName: config.account.name,
    branding: config.get(branding),
    subject: message.subject,
    lead: message.lead,
    details: message.details ?? [],
    photo: await photoOf(ctx, visit),
    canAnswer: asksForAnswer(alert) && visit?.status === 'signedIn',
    // A courier's visit is closed as it is made, while they wait at the door.
    hasLeft: asksForAnswer(alert) && visit?.status === 'signedOut' && !visit.expressButtonId,
    reply: visit?.hostReply ?? null,
    alerts: { channels, reachableBy, departures },
  };
}
