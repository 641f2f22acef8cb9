import { expect, expectAccessible, screenshot, signInVisitor, test } from '../support/index.ts';

const HOUR = 3_600_000;

test('reception settles automatic sign-outs: still here, a corrected time, and the rest at once', async ({
  site,
  consolePage: desk,
}) => {
  // A zone with no clock changes, far from the browser's.
  await site.api.patch(`buildings/${site.building.id}`, { timezone: 'Asia/Tokyo' });
  const day = new Date(Date.now() - 72 * HOUR).toISOString().slice(0, 10);
  const visits = [];
  for (const name of ['Ana Costa', 'Ben Adler', 'Cy Dunn', 'Dee Fox'])
    visits.push(await signInVisitor(site, name, { inAt: `${day}T09:15:00+09:00` }));
  const item = (name: string) => desk.getByRole('listitem').filter({ hasText: name });

  await desk.getByRole('link', { name: /^Review\s*4$/ }).click();
  await expect(item('Ana Costa')).toContainText('Signed out automatically');
  await expect(item('Ana Costa')).toContainText(/09:15.*00:00/);
  await expectAccessible(desk);
  await screenshot(desk, 'review');

  await desk.getByRole('button', { name: 'Still here: Ana Costa' }).click();
  await expect(item('Ana Costa')).toBeHidden();

  await item('Ben Adler').getByRole('button', { name: 'Correct times' }).click();
  await desk.getByRole('combobox', { name: 'Day out' }).click();
  await desk
    .getByRole('option', { name: new RegExp(` ${Number(day.slice(8))} `) })
    .first()
    .click();
  const timeOut = desk.getByRole('textbox', { name: 'Time out' });
  await timeOut.fill('8:00');
  await timeOut.press('Enter');
  await expect(desk.getByText('Must not be before the time in')).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'correct-times');
  await timeOut.fill('5:30 pm');
  await timeOut.press('Enter');
  await expect(item('Ben Adler')).toBeHidden();

  await desk.getByRole('button', { name: 'Confirm all' }).click();
  await desk
    .getByRole('dialog', { name: 'Confirm all 2 visits?' })
    .getByRole('button', { name: 'Confirm all' })
    .click();
  await expect(desk.getByText('Nothing to review')).toBeVisible();

  expect(await Promise.all(visits.map(({ id }) => site.api.get(`visits/${id}`)))).toMatchObject([
    { status: 'signedIn', needsReview: false },
    { outAt: `${day}T08:30:00.000Z`, needsReview: false },
    { status: 'signedOut', needsReview: false },
    { status: 'signedOut', needsReview: false },
  ]);
});
