import type { Message } from '../message.model.ts';

const MAX_LINE_LENGTH = 3000;

const lineOf = ({ chat, lead }: Message) => (chat ?? lead).slice(0, MAX_LINE_LENGTH).toWellFormed();

/** Unescaped, a visitor named `<!channel>` would ping everyone. */
export function slackBody(message: Message) {
  const text = lineOf(message).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  // Styling and link previews are turned off only where the text could trigger them.
  return /[*_~`]|\w\.[a-z]{2}|:\/\//i.test(text)
    ? { text, mrkdwn: false, unfurl_links: false, unfurl_media: false }
    : { text };
}

/** A TextRun is the one element that does not render Markdown. */
const literal = (text: string, style: object = {}) => ({
  type: 'RichTextBlock',
  inlines: [{ type: 'TextRun', text, ...style }],
});

export function teamsBody(message: Message) {
  const { subject, link, alarm } = message;
  const content = {
    type: 'AdaptiveCard',
    version: '1.4',
    body: [
      literal(subject, { weight: 'Bolder', size: 'Medium', color: alarm ? 'Attention' : 'Default' }),
      literal(lineOf(message)),
    ],
    actions: link ? [{ type: 'Action.OpenUrl', title: link.label, url: link.url }] : [],
  };
  return {
    type: 'message',
    attachments: [{ contentType: 'application/vnd.microsoft.card.adaptive', content }],
  };
}
