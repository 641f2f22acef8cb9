import { fitSms } from '@visitor-sign/core/notifications';
import type { Link, Message } from '../message.model.ts';

const detailLines = ({ details = [] }: Message) => details.map(({ label, value }) => `${label}: ${value}`);

const linkLines = (links: (Link | undefined)[]) =>
  links.flatMap((link) => (link ? `${link.label}: ${link.url}` : []));

export function plainText(message: Message): string {
  const blocks = [
    message.lead,
    ...(message.paragraphs ?? []),
    detailLines(message).join('\n'),
    linkLines(message.actions ?? []).join('\n'),
    linkLines([message.link, message.unsubscribe]).join('\n'),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

export function smsText(message: Message): string {
  const { sms = [message.lead, ...detailLines(message)].join('\n'), smsEnding, link } = message;
  return smsEnding ? fitSms(`${sms}\n${smsEnding}`, smsEnding) : fitSms(sms, link?.url);
}
