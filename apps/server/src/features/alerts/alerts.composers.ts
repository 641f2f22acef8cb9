import { ANSWER_WORDS, HOST_ANSWERS } from '@visitor-sign/core/host-replies';
import { configurationOf } from '../configuration/index.ts';
import {
  type Composer,
  type InlinePicture,
  type Message,
  type NotificationRow,
  shortLink,
} from '../notifications/index.ts';
import { findVisit, type StoredVisit, typeNameOf } from '../visits/index.ts';
import { ALERT_PAGE, type AlertKind, ANSWERABLE_KINDS, alertRules } from './alerts.model.ts';
import { composeDigest } from './digest.composer.ts';
import { filled, type Scene, sceneOf } from './scene.model.ts';
import { wordings } from './wording.ts';

const PHOTO_WIDTH = 160;

async function photoOf({ ctx, visit, who }: Scene): Promise<InlinePicture[]> {
  // An alert without its photo is better than none.
  const content = visit.photoFile && (await ctx.files.read(visit.photoFile).catch(() => null));
  return content
    ? [{ content, contentType: 'image/jpeg', alt: `Photo of ${who}`, width: PHOTO_WIDTH, portrait: true }]
    : [];
}

/** The links only open the page, so a mail scanner that follows them answers nothing. */
function waysToAnswer({ config }: Scene, page: string): Pick<Message, 'actions' | 'smsEnding'> {
  const byNumber = HOST_ANSWERS.map((answer, index) => `${index + 1} ${ANSWER_WORDS[answer]}`).join(', ');
  return {
    actions: HOST_ANSWERS.map((answer) => ({ label: ANSWER_WORDS[answer], url: `${page}?answer=${answer}` })),
    smsEnding: config.get(alertRules).repliesBySms ? `Reply ${byNumber}, or open ${page}` : `Answer: ${page}`,
  };
}

/** An escalation that is still queued is dropped once the visitor has left or someone has answered. */
function isOvertaken(kind: AlertKind, { status }: NotificationRow, visit: StoredVisit): boolean {
  const escalation = kind !== 'arrival' && ANSWERABLE_KINDS.some((one) => one === kind);
  const fetched = visit.hostReply !== null && visit.hostReply.answer !== 'cannotCome';
  return escalation && status === 'queued' && (fetched || visit.status !== 'signedIn');
}

const composerOf =
  (kind: AlertKind): Composer =>
  async (ctx, row) => {
    const { accountId, userId, channel } = row;
    const visit = await findVisit(ctx.db.read, accountId, row.visitId ?? '');
    if (!visit || isOvertaken(kind, row, visit)) return null;
    const scene = sceneOf(ctx, await configurationOf(ctx, { accountId }), visit);
    const message = await wordings[kind](scene, row);
    const about = visit.kind === 'visitor' ? filled([['Visitor type', typeNameOf(scene.config, visit)]]) : [];
    // Anyone in a chat channel could follow its link, so that one needs a login.
    const page = userId ? shortLink(ctx, ALERT_PAGE, row.id) : `${ctx.publicUrl}/admin?visit=${visit.id}`;
    const asks = userId && visit.status === 'signedIn' && ANSWERABLE_KINDS.some((one) => one === kind);
    return {
      ...message,
      details: [...(message.details ?? []), ...about],
      link: { label: userId ? 'Open this alert, or change how you get alerts' : 'Open the visit', url: page },
      pictures: channel === 'email' && kind !== 'departure' ? await photoOf(scene) : [],
      ...(asks && waysToAnswer(scene, page)),
    };
  };

export const alertComposers: Record<string, Composer> = {
  ...Object.fromEntries((Object.keys(wordings) as AlertKind[]).map((kind) => [kind, composerOf(kind)])),
  digest: composeDigest,
};
