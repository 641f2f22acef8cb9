import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@visitor-sign/core/time';
import sharp from 'sharp';
import { inviteAna } from './invitations.ts';
import { scan } from './phone.ts';
import { clientOf, eventually } from './server.ts';
import { testSite } from './site.ts';

export const ZOFIA = {
  name: 'Zofia Wróblewska',
  email: 'zofia.w@kestrel.example',
  phone: '+447700900456',
  company: 'Quillfeather',
};
export const ZOFIA_TERMS = [
  'Zofia',
  'Wróblewska',
  'kestrel.example',
  '7700900456',
  'Quillfeather',
  'XK55ZZW',
  'stairwell',
];
const RUI = { name: 'Rui Pinto', email: 'rui@example.org', phone: '+447700900789' };

/** A site at which Zofia has left a trace in every feature, and Rui in some. Both have gone home. */
export async function muchSeen(t, env = {}) {
  const type = {
    signature: true,
    photo: 'optional',
    followUpTemplate: 'Thank you, {name}.',
    followUpDelayMinutes: 0,
  };
  const site = await testSite(t, { type, env: { VISITOR_SIGN_INBOUND_SECRET: 'inbound', ...env } });
  const { api, server, building, host } = site;
  const [car] = await site.addFields({ label: 'Car' });
  const nda = await api.post('agreements', { title: 'NDA', body: 'Tell nobody.' });
  await api.patch(`visitor-types/${site.visitorType.id}`, { agreementIds: [nda.id] });
  const kiosk = await site.pairKiosk();
  const blank = sharp({ create: { width: 80, height: 80, channels: 3, background: '#a64' } });
  const given = {
    answers: { [car.id]: 'XK55ZZW' },
    agreementVersions: { [nda.id]: 1 },
    signature: { kind: 'typed', text: ZOFIA.name },
    photo: (await blank.jpeg().toBuffer()).toString('base64'),
  };
  const signOut = (id) => api.patch(`visits/${id}`, { status: 'signedOut' });

  const invited = await inviteAna(site, { personEmail: ZOFIA.email, personName: ZOFIA.name });
  await invited.visitor.put('/invitation/registration', { person: ZOFIA, ...given });
  await inviteAna(site, { personEmail: ZOFIA.email, personName: 'Zofia', validFrom: '2027-02-01' });
  const first = await kiosk.signIn(site.arrival(ZOFIA.name, { invitationId: invited.invitation.id }));
  await api.post(`visits/${first.id}/printed`, {});
  const rui = await site.signIn(RUI, { hostUserId: host.id });

  const emergency = await api.post('emergencies', { buildingId: building.id, message: 'Fire. Leave now.' });
  await api.post(`emergencies/${emergency.id}/people`, { name: 'wróblewska zofia' });
  await site.delivered();
  await clientOf(server, 'inbound').post('/inbound/sms', {
    from: ZOFIA.phone,
    body: 'Zofia here, in the stairwell',
  });
  await api.post(`emergencies/${emergency.id}/end`, { confirmMissing: true });
  await signOut(first.id);

  server.travel(HOUR);
  const button = await api.post('express-buttons', {
    visitorTypeId: site.visitorType.id,
    label: 'Delivery',
    countsAsOnSite: false,
  });
  await kiosk.signIn({ expressButtonId: button.id, name: ZOFIA.name });
  // A rush, so that her next alert is part of a summary.
  const rush = Array.from({ length: 40 }, (_, number) =>
    site.arrival(`Crowd ${number}`, { hostUserId: host.id }),
  );
  await kiosk.sync(rush.map((arrival) => kiosk.fact('signIn', { arrival })));
  const phone = await scan(site);
  const pass = await phone.signIn(ZOFIA, { ...given, hostUserId: host.id });
  await pass.api.post('/phone/pass/sign-out');
  await signOut(rui.id);
  server.travel(HOUR);
  await eventually(async () =>
    (await server.outbox('email')).some(({ text }) => /more visitor alert/.test(text)),
  );
  await site.delivered();

  const outbox = join(server.dataFolder, 'outbox');
  for (const folder of ['sms-sent', 'sms-error', 'sms-inbox'])
    await mkdir(join(outbox, folder), { recursive: true });
  const texted = (await server.outbox('sms')).find(({ name }) => name.includes(ZOFIA.phone));
  await rename(texted.path, join(outbox, 'sms-sent', texted.name));
  return { ...site, kiosk, phone, pass, invited, emergency, first, rui, given, personId: first.personId };
}
