import { button } from '../kiosk/door.ts';
import { PHONE } from '../phone/phone.ts';
import { expect, test } from '../support/index.ts';
import { invite } from './invite.ts';

test('an Arabic invitation spells its time in Arabic, and its form offers the privacy notice', async ({
  site,
  mail,
  openPage,
}) => {
  await site.api.patch('privacy', {
    retentionDays: 730,
    notice: 'We keep little.',
    translations: { ar: { notice: 'نحتفظ بالقليل.' } },
  });
  const { link } = await invite(site, mail, 'Layla Hassan', { language: 'ar', time: '14:30' });
  const phone = await openPage(PHONE);
  await phone.goto(link);
  await expect(phone.getByText(/، 14:30$/)).toBeVisible();
  await button(phone, 'إدخال بياناتي').tap();
  await button(phone, 'إشعار الخصوصية').tap();
  await expect(phone.getByRole('dialog')).toContainText(/نحتفظ بالقليل.*بعد سنتين/);
});
