import { LRUCache } from 'lru-cache';
import type { SendMailOptions } from 'nodemailer';
import { type Picture, redrawPicture } from '../../../adapters/images.ts';
import { type Context, perServer } from '../../../context.ts';
import { branding, type Configuration } from '../../configuration/index.ts';
import type { Message } from '../message.model.ts';
import { channelSettings } from '../settings.model.ts';
import { htmlOf, LOGO_ID, pictureId } from './html.ts';
import { plainText } from './text.ts';

const LOGO_SIDE = 400;

/** By address, which never names another picture. A logo that cannot be read is left out. */
const logosOf = perServer(
  ({ files }) =>
    new LRUCache<string, Promise<Picture | null>>({
      max: 50,
      memoMethod: (url) =>
        files.read(url).then(
          (bytes) => redrawPicture(bytes, { maxSide: LOGO_SIDE, keepTransparency: true }),
          () => null,
        ),
    }),
);

function headersOf({ unsubscribe }: Message) {
  return {
    // Keeps out-of-office replies from coming back.
    'Auto-Submitted': 'auto-generated',
    ...(unsubscribe && {
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribe.oneClickUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    }),
  };
}

export async function mailOf(
  ctx: Context,
  config: Configuration,
  message: Message,
): Promise<SendMailOptions> {
  const { logoUrl, primaryColor } = config.get(branding);
  const { name } = config.account;
  const logo = logoUrl ? await logosOf(ctx).memo(logoUrl) : null;
  const address = config.get(channelSettings).smtp?.from;
  const { pictures = [], attachments = [], calendar, replyTo } = message;
  return {
    from: address ? { name, address } : ctx.settings.mailFrom,
    subject: message.subject,
    text: plainText(message),
    html: htmlOf(message, { name, colour: primaryColor, hasLogo: logo !== null }),
    headers: headersOf(message),
    attachments: [
      ...(logo ? [{ filename: `logo.${logo.extension}`, content: logo.bytes, cid: LOGO_ID }] : []),
      ...pictures.map(({ content, contentType }, index) => ({ content, contentType, cid: pictureId(index) })),
      ...attachments,
    ],
    ...(calendar && { icalEvent: calendar }),
    ...(replyTo && { replyTo: { name: '', address: replyTo } }),
    ...(message.alarm && { priority: 'high' }),
  };
}
