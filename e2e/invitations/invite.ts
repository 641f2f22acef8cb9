import type { Page } from '@playwright/test';
import type { Invitation } from '@visitor-sign/core/invitations';
import { addDays, localDay, zoneOffsets } from '@visitor-sign/core/time';
import type { ParsedMail } from 'mailparser';
import { expectAccessible, type Site, screenshot } from '../support/index.ts';
import type { Mailbox } from '../support/mail.ts';

export const dayAt = ({ building }: Site, fromToday = 0) =>
  addDays(localDay(zoneOffsets(building.timezone), Date.now()), fromToday);

/** What a visitor takes from their e-mail: the QR picture and the link. */
export function opened({ attachments, text = '' }: ParsedMail) {
  const picture = attachments.find(({ contentType }) => contentType === 'image/png')?.content ?? Buffer.of();
  return { picture, link: /http\S+\/i\/[\w-]+/.exec(text)?.[0] ?? '' };
}

/** For today and tomorrow, so that midnight cannot end it during a test. */
export async function invite(site: Site, mail: Mailbox, name: string, more: object = {}) {
  const personEmail = `${name.split(' ')[0]?.toLowerCase()}@example.org`;
  const body = { personEmail, personName: name, hostUserId: site.host.id, validTo: dayAt(site, 1), ...more };
  const invitation = await site.api.post<Invitation>('pre-auths', body);
  return { ...invitation, ...opened(await mail.waitFor({ to: personEmail })) };
}

export async function look(page: Page, name: string) {
  await screenshot(page, `invitations-${name}`);
  await expectAccessible(page);
}
