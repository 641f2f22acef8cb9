import { configure, visitorAt } from '../sign-in/visitor.ts';
import { expect, test } from '../support/index.ts';

test('check 2: Next stays disabled while a required dropdown is skipped', async ({ site, openKiosk }) => {
  const purpose = { label: 'Purpose', kind: 'dropdown', options: ['Meeting', 'Tour'], required: true };
  await configure(site, [purpose], { photo: true });
  const kiosk = await openKiosk();
  const visitor = visitorAt(kiosk);

  await visitor.startAs('Ana Costa');
  await visitor.box('Company').fill('Acme');
  await visitor.pickHost('hana', 'Hana Lee');
  await expect(visitor.button('Next')).toBeDisabled();
  await expect(kiosk.getByText('Still needed: Purpose')).toBeVisible();
  await visitor.button('Next').tap({ force: true });
  await expect(visitor.button('Next')).toBeDisabled();

  await visitor.choose('Purpose', 'Tour');
  await visitor.tap('Next');
  await expect(visitor.heading('Your photo')).toBeVisible();
});
