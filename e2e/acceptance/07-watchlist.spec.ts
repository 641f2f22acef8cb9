import { addUser, expect, expectAccessible, screenshot, test } from '../support/index.ts';

test('check 7: a blocked name waits for reception, who is alerted and decides', async ({
  site,
  mail,
  openConsole,
  kioskPage: kiosk,
}) => {
  const reception = await addUser(site, 'reception');
  await site.api.post('watch-entries', { name: 'Sam Reed', kind: 'blocked', note: 'Call security on 4400.' });
  const desk = await openConsole(reception);
  // Set before following the link, so that this also fails if the side bar reloads the page.
  await desk.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => document.body.setAttribute('data-rang', 'yes'));
    };
  });
  await desk.getByRole('link', { name: 'My profile' }).click();

  await kiosk.getByRole('button', { name: 'Sign in', exact: true }).click();
  await kiosk.getByRole('button', { name: 'Skip' }).click();
  await kiosk.getByRole('textbox', { name: /^Full name/ }).fill('sam reed');
  await kiosk.getByRole('textbox', { name: /^Who are you visiting/ }).fill('Hana');
  await kiosk.getByRole('button', { name: /^Hana Lee/ }).click();
  await kiosk.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(kiosk.getByRole('heading', { name: 'Please wait for reception' })).toBeVisible();
  await expect(kiosk.getByText(/watchlist|blocked|security/i)).toHaveCount(0);

  await expect.poll(() => site.api.list('visits')).toMatchObject([{ name: 'sam reed', status: 'held' }]);
  const alert = desk.getByRole('alert', { name: 'Held visitors' });
  await expect(alert).toContainText('sam reed is waiting for reception');
  await expect(alert).toContainText('Blocked on the watchlist: Sam Reed');
  await expect(alert).toContainText('Call security on 4400.');
  await expect(desk.locator('body')).toHaveAttribute('data-rang', 'yes');
  await expect(desk).toHaveTitle(/^\(1\) Visitor held/);
  await mail.waitFor({ to: 'reception@example.com', subject: /sam reed/ });
  expect(await site.api.list('notifications')).not.toContainEqual(
    expect.objectContaining({ to: site.host.email }),
  );
  await expectAccessible(desk);
  await screenshot(desk, 'held-alert');

  await desk.reload();
  await alert.getByRole('button', { name: 'Admit' }).click();
  await desk.getByRole('dialog', { name: 'Admit sam reed?' }).getByRole('button', { name: 'Admit' }).click();
  await expect(alert).toBeHidden();
  await expect(desk).not.toHaveTitle(/held/);
  await mail.waitFor({ to: 'hana@example.com', subject: /sam reed/ });
});
