import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANA, BEN, emergencySite } from '../../testing/emergency.ts';
import { pdfText } from '../../testing/history.ts';

test('the report gives the times, who marked whom, and who was never found', async (t) => {
  const site = await emergencySite(t);
  const ana = await site.signIn(ANA);
  await site.signIn(BEN);
  await site.signIn('陈美玲');
  const emergency = await site.start();
  site.server.travel(90_000);
  await site.mark(emergency, ana.id, 'safe');
  await site.reply(BEN.phone, 'stuck on floor 2');
  await site.api.post(`emergencies/${emergency.id}/end`, { confirmMissing: true });

  const text = pdfText(await site.api.get(`emergencies/${emergency.id}/report.pdf`));
  assert.match(text, /Started 11 Jan 2027, 09:00:00 by Olive Owner/);
  assert.match(
    text,
    /Never found \(2\)[\s\S]*Ben Okoro.*stuck on floor 2[\s\S]*陈美玲[\s\S]*Accounted for \(1\)/,
  );
  assert.match(text, /Ana Costa +Safe +09:01:30 +Olive Owner/);
});
