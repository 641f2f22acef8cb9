import assert from 'node:assert/strict';
import { test } from 'node:test';
import { siteWithMail } from '../../testing/outside.ts';
import { clientOf } from '../../testing/server.ts';

test('the alert about a courier does not say that they have left', async (t) => {
  const { api, server, visitorType, pairKiosk, mailTo } = await siteWithMail(t);
  await api.post('users', { name: 'Rae', email: 'desk@example.com', role: 'reception' });
  const button = { visitorTypeId: visitorType.id, label: 'Delivery', countsAsOnSite: false };
  const { id: expressButtonId } = await api.post('express-buttons', button);
  await (await pairKiosk()).signIn({ expressButtonId });
  const { text } = await mailTo('desk@example.com');
  const page = await clientOf(server).get(`/alerts/${/\/r\/([\w-]+)/.exec(text)[1]}`);
  assert.deepEqual([page.subject, page.hasLeft], ['Delivery has arrived', false]);
});
