import { visitorAt } from '../sign-in/visitor.ts';
import { expect, test } from '../support/index.ts';

test('a tap presses a button once, and a finger that slides off it presses nothing', async ({
  kioskPage: page,
}) => {
  const visitor = visitorAt(page);
  await visitor.startAs('Ana Costa');
  // The step before has its own Back in the same place, which a second click would press.
  await visitor.tap('Back');
  await expect(visitor.heading('Been here before?')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  const { x, y } = await visitor.button('Skip').boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 20, y: y + 20 });
  await touch('touchMove', { x: x - 60, y: y + 20 });
  await touch('touchEnd');
  await visitor.box('E-mail or phone').fill('ana');
  await visitor.tap('Next');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(visitor.box('E-mail or phone')).toBeFocused();
});

test('a tap stays quick while the page scrolls by itself', async ({ kioskPage: page }) => {
  const visitor = visitorAt(page);
  await visitor.tap('Sign in');
  await visitor.box('E-mail or phone').fill('ana');
  const seen = await page.evaluateHandle(() => {
    const types = [];
    addEventListener('mousedown', ({ type }) => types.push(type), true);
    const scroll = () => document.dispatchEvent(new Event('scroll'));
    scroll();
    setInterval(scroll, 10);
    return types;
  });
  await visitor.tap('Next');
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await seen.jsonValue()).toEqual([]);
});
