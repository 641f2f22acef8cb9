import { readableOn, textOn } from '@visitor-sign/core/branding';
import type { InlinePicture, Link, Message } from '../message.model.ts';

export interface Letterhead {
  name: string;
  colour: string | null;
  hasLogo: boolean;
}

export const LOGO_ID = 'logo@visitor-sign';
export const pictureId = (index: number) => `picture-${index}@visitor-sign`;

const [FIELD, DANGER, BRASS] = ['#12382B', '#A8231B', '#B8955A'];
const [GROUND, PAPER, INK, MUTED, HAIRLINE] = ['#F7F8F6', '#FFFFFF', '#14201B', '#52605A', '#D8DDD8'];
const SANS = 'font-family:Helvetica,Arial,sans-serif';
const SERIF = 'font-family:Georgia,serif';

const escaped = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
const lines = (text: string) => escaped(text).replace(/\r?\n/g, '<br>');

/** Mail programs lay out little but tables, and keep only inline styles. */
const table = (rows: string, style = '') =>
  `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${style}">${rows}</table>`;

const paragraph = (text: string) => `<p style="margin:0 0 16px">${lines(text)}</p>`;

function picture({ alt, width, portrait }: InlinePicture, index: number): string {
  const style = `max-width:100%;border-radius:${portrait ? '50%' : '0'}`;
  const image = `<img src="cid:${pictureId(index)}" alt="${escaped(alt)}" width="${width}" style="${style}">`;
  return `<p style="margin:0 0 20px">${image}</p>`;
}

function button({ label, url }: Link, colour: string, main: boolean): string {
  const ink = readableOn(colour, PAPER);
  const fill = main ? `background:${ink};color:${PAPER}` : `color:${ink}`;
  const box = `display:inline-block;margin:0 4px 8px 0;padding:11px 18px;border:1px solid ${ink};border-radius:3px`;
  return `<a href="${escaped(url)}" style="${box};font-weight:bold;text-decoration:none;${fill}">${escaped(label)}</a>`;
}

function detailTable(details: NonNullable<Message['details']>): string {
  const cell = `padding:10px 0;border-top:1px solid ${HAIRLINE};vertical-align:top`;
  const rows = details.map(
    ({ label, value }) =>
      `<tr><td width="36%" style="${cell};color:${MUTED}">${escaped(label)}</td><td width="12" style="${cell}"></td><td style="${cell}"><bdi>${lines(value)}</bdi></td></tr>`,
  );
  return table(rows.join('\n'), 'font-size:15px;table-layout:fixed');
}

const quietLink = (link?: Link) =>
  link
    ? `<p style="margin:16px 0 0;font-size:14px"><a href="${escaped(link.url)}" style="color:${MUTED}">${escaped(link.label)}</a></p>`
    : '';

function content(message: Message, colour: string): string {
  const { pictures = [], actions = [], paragraphs = [], details = [] } = message;
  const shown = (portraits: boolean) =>
    pictures.flatMap((one, index) => (Boolean(one.portrait) === portraits ? picture(one, index) : []));
  const buttons = actions.map((action, index) => button(action, colour, index === 0));
  const answers = buttons.length > 0 ? `<p style="margin:24px 0 20px">${buttons.join('\n')}</p>` : '';
  return [
    ...shown(true),
    `<h1 style="margin:0 0 16px;${SERIF};font-size:28px;line-height:34px;font-weight:normal">${escaped(message.subject)}</h1>`,
    ...[message.lead, ...paragraphs].map(paragraph),
    // In an alarm, the answer must not lie below a diagram.
    ...(message.alarm ? [answers, ...shown(false)] : [...shown(false), answers]),
    details.length > 0 ? detailTable(details) : '',
    quietLink(message.link),
  ].join('\n');
}

export function htmlOf(message: Message, { name, colour: brand, hasLogo }: Letterhead): string {
  const { language = 'en' } = message;
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const colour = message.alarm ? DANGER : (brand ?? FIELD);
  const mark = hasLogo ? `<img src="cid:${LOGO_ID}" alt="${escaped(name)}" height="44">` : escaped(name);
  const band = `padding:20px 28px;background:${colour};color:${textOn(colour)};border-bottom:2px solid ${BRASS}`;
  const letter = table(
    `<tr><td style="${band};${SERIF};font-size:20px">${mark}</td></tr>
<tr><td style="padding:28px;overflow-wrap:anywhere">${content(message, colour)}</td></tr>`,
    `background:${PAPER};border:1px solid ${HAIRLINE}`,
  );
  // Some mail programs drop the html element, so the language and direction are repeated inside it.
  return `<!doctype html><html lang="${language}" dir="${direction}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${escaped(message.subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:${GROUND}">
<div lang="${language}" dir="${direction}" style="max-width:560px;margin:0 auto;${SANS};font-size:16px;line-height:24px;color:${INK}">
${letter}${quietLink(message.unsubscribe)}</div></body></html>`;
}
