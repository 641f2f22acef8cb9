import ICAL from 'ical.js';
import { simpleParser } from 'mailparser';
import { clientOf } from './server.ts';

/** The e-mails to an address so far, oldest version first, each with its calendar entry as another parser reads it. */
export async function lettersTo(site, address) {
  await site.delivered();
  const mails = await Promise.all((await site.server.outbox('email')).map(({ text }) => simpleParser(text)));
  return mails
    .filter((mail: any) => mail.to.value[0].address === address)
    .map((mail) => {
      const part = mail.attachments.find(({ contentType }) => contentType === 'text/calendar');
      const calendar = new ICAL.Component(ICAL.parse(String(part.content)));
      const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
      return { mail, event, method: calendar.getFirstPropertyValue('method') };
    })
    .sort((a, b) => a.event.sequence - b.event.sequence);
}

/** Invites Ana to the site's host, and follows the link in her e-mail. */
export async function inviteAna(site, more = {}) {
  const body = { personEmail: 'ana@example.org', personName: 'Ana Costa', hostUserId: site.host.id, ...more };
  const invitation = await site.api.post('pre-auths', body);
  const letters = await lettersTo(site, body.personEmail);
  const { mail } = letters.find(({ event }) => event.uid.startsWith(invitation.id));
  const link = /\/i\/([\w-]+)/.exec(mail.text)[1];
  const visitor = clientOf(site.server, link);
  return {
    invitation,
    link,
    visitor,
    code: (await visitor.get('/invitation')).open.code.split(':')[2],
    status: async (api = site.api) => (await api.get(`pre-auths/${invitation.id}`)).status,
    arrival: (rest = {}) => site.arrival('Ana Costa', { invitationId: invitation.id, ...rest }),
  };
}
