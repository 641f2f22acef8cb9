import type { Page } from '@playwright/test';
import type { Field } from '@visitor-sign/core/fields';
import type { Visit, VisitDetail } from '@visitor-sign/core/visits';
import { expect, expectAccessible, type Site, screenshot } from '../support/index.ts';

/** What a visitor does at the kiosk, in English. */
export function visitorAt(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const box = (name: string) => page.getByRole('textbox', { name, exact: true });
  const heading = (name: string | RegExp) => page.getByRole('heading', { name });
  const tap = (name: string | RegExp) => button(name).tap();
  return {
    button,
    box,
    heading,
    tap,
    tick: (name: string) => page.getByRole('checkbox', { name }).tap(),
    answer: (question: string, name: string) =>
      page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true }).tap(),
    async choose(question: string, name: string) {
      await page.getByRole('combobox', { name: question }).tap();
      await page.getByRole('option', { name }).tap();
    },
    async pickHost(typed: string, name: string) {
      await box('Who are you visiting?').fill(typed);
      await tap(name);
    },
    /** From Welcome to a details form with the name filled in. */
    async startAs(name: string) {
      await tap('Guest');
      await tap('Skip');
      await box('Full name').fill(name);
    },
    /** Waits for a step, and holds it to WCAG. */
    async inspect(title: string | RegExp, picture: string) {
      await expect(heading(title)).toBeVisible();
      await expectAccessible(page);
      await screenshot(page, `sign-in-${picture}`);
    },
    async leave(outcome: string | RegExp = /You.re signed in/) {
      await expect(heading(outcome)).toBeVisible();
      // Done ignores taps at first, which may be the second half of a double tap.
      await expect(async () => {
        if (await button('Done').isVisible()) await tap('Done');
        await expect(button('Guest')).toBeVisible({ timeout: 300 });
      }).toPass();
    },
  };
}

/** Gives the site's visitor type these questions and settings. */
export async function configure({ api, visitorType }: Site, questions: object[], settings: object = {}) {
  const fieldIds = [];
  for (const question of questions) fieldIds.push((await api.post<Field>('fields', question)).id);
  await api.patch(`visitor-types/${visitorType.id}`, { fieldIds, ...settings });
  return fieldIds;
}

/** Every visit, oldest first, once there are this many. */
export async function visitsOf({ api }: Site, count: number) {
  await expect.poll(() => api.list('visits')).toHaveLength(count);
  const visits = (await api.list<Visit>('visits')).reverse();
  return Promise.all(visits.map(({ id }) => api.get<VisitDetail>(`visits/${id}`)));
}
