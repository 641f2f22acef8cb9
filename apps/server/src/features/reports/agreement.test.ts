import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pdfText } from '../../testing/history.ts';
import { testSite } from '../../testing/site.ts';

test("an agreement's PDF is the version and language that were signed, with the signature", async (t) => {
  const site = await testSite(t);
  const translations = { es: { title: 'Normas de la casa', body: 'Quédese con su anfitrión.' } };
  const rules = await site.api.post('agreements', {
    title: 'House rules',
    body: 'Stay with your host.',
    translations,
  });
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { agreementIds: [rules.id], signature: true });
  const kiosk = await site.pairKiosk();
  const sign = (name, language, signature) =>
    kiosk.signIn(site.arrival(name, { language, signature, agreementVersions: { [rules.id]: 1 } }));
  const ana = await sign('Ana Costa', 'es', { kind: 'typed', text: 'A. <Costa> & Co' });
  const ben = await sign('Ben Okafor', 'en', {
    kind: 'drawn',
    width: 600,
    height: 200,
    strokes: [[10, 20, 200, 150, 400, 30]],
  });
  await site.api.patch(`agreements/${rules.id}`, { body: 'Wander freely.', translations: {} });

  const path = (visit, id = rules.id) => `visits/${visit.id}/agreements/${id}/signed.pdf`;
  assert.match(
    pdfText(await site.api.get(path(ana))),
    /Normas de la casa\s+Quédese con su anfitrión\.\s+A\. <Costa> & Co\s+Ana Costa\s+Signed by typing on 11 January 2027, 09:00 \(Europe\/London\)\s+At Head office, North Door\s+Version 1/,
  );
  assert.match(pdfText(await site.api.get(path(ben))), /Stay with your host\.\s+Ben Okafor\s+Signed on/);

  await site.api.refused(404, 'GET', path(ana, 'constructor'));
  await (await site.as('employee')).refused(403, 'GET', path(ana));
});
