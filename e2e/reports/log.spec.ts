import { execFileSync } from 'node:child_process';
import { addDays, instantOf, localDay, toIso, zoneOffsets } from '@visitor-sign/core/time';
import { expect, expectAccessible, screenshot, signInVisitor, test } from '../support/index.ts';
import { downloadBy } from './files.ts';

const pdfText = (input) => execFileSync('pdftotext', ['-', '-'], { input, encoding: 'utf8' });

/** Ana and Ben two days ago, and Cy in the period before. */
async function history(site) {
  const zone = zoneOffsets(site.building.timezone);
  const day = addDays(localDay(zone, Date.now()), -2);
  async function stay(name, on, from, to, more = {}) {
    const { id } = await signInVisitor(site, name, { inAt: toIso(instantOf(zone, on, from)), ...more });
    await site.api.patch(`visits/${id}`, { outAt: toIso(instantOf(zone, on, to)) });
  }
  const rules = await site.api.post('agreements', { title: 'House rules', body: 'Stay with your host.' });
  await site.api.patch(`visitor-types/${site.visitorType.id}`, { agreementIds: [rules.id] });
  await stay('Ana Costa', day, '09:10', '10:10', {
    person: { name: 'Ana Costa', company: 'Kestrel Avionics' },
    agreementVersions: { [rules.id]: 1 },
  });
  await stay('Ben Okafor', day, '14:00', '17:00', { hostUserId: null });
  await stay('Cy Before', addDays(day, -40), '09:00', '10:00');
  return day;
}

test('a manager narrows the log, finds who was inside, and saves what was signed', async ({
  site,
  consolePage: page,
}) => {
  const day = await history(site);
  const rows = page.getByRole('row', { name: /Ana|Ben|Cy|Di/ });
  await page.getByRole('link', { name: 'Visit log' }).click();
  await expect(rows).toHaveText([/Ben Okafor/, /Ana Costa/]);
  await signInVisitor(site, 'Di Live', { hostUserId: null });
  await expect(rows).toHaveText([/Di Live.*On site/, /Ben/, /Ana/]);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('textbox', { name: 'Host' }).fill('hana');
  await page.getByRole('button', { name: /^Hana Lee/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await expect(rows).toHaveText([/Ana Costa/]);
  await expectAccessible(page);
  const pdf = await downloadBy(page.getByRole('button', { name: 'Export PDF' }));
  expect(pdfText(pdf.bytes)).toMatch(/Host: Hana Lee.*1 visit.*Ana Costa/s);
  await page.getByRole('button', { name: 'Remove the filter Host: Hana Lee' }).click();

  await page.getByRole('combobox', { name: /^Dates/ }).click();
  await page.getByRole('option', { name: 'Who was inside at…' }).click();
  await page.getByRole('textbox', { name: 'Day' }).fill(day);
  await page.getByRole('textbox', { name: 'Time' }).fill('3 pm');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^1 person was inside on .*15:00/)).toBeVisible();
  await expect(rows).toHaveText([/Ben Okafor/]);

  await page.getByRole('combobox', { name: /^Dates/ }).click();
  await page.getByRole('option', { name: 'All dates' }).click();
  await page.getByLabel('Search by name or company').fill('kestrel');
  await expect(rows).toHaveText([/Ana Costa/]);
  await rows.click();
  const copy = await downloadBy(page.getByRole('button', { name: 'PDF of House rules, as signed' }));
  expect(pdfText(copy.bytes)).toMatch(/House rules\s+Stay with your host.*Ana Costa, Kestrel Avionics/s);
});

test('a press on a chart leads to the log of just those visits', async ({ site, consolePage: page }) => {
  await history(site);
  await page.getByRole('link', { name: 'Analytics' }).click();
  await expect(page.getByRole('link', { name: /^Visits: 2\. Up 100% from 1/ })).toBeVisible();
  await expect(page.getByText('Up 100% from 1 h')).toBeVisible();
  await expectAccessible(page);

  await screenshot(page, 'analytics');
  await page.getByTestId('column 14:00 to 14:59').click();
  await expect(page.getByText(/^1 visit\b/)).toBeVisible();
  await expect(page.getByRole('row', { name: /Ben Okafor/ })).toBeVisible();

  await page.goBack();
  await page.getByRole('link', { name: 'Hana Lee 1 was 1' }).click();
  await expect(page.getByRole('row', { name: /Ana|Ben|Cy/ })).toHaveText([/Ana Costa/]);

  await page.goBack();
  await page.getByRole('button', { name: 'Show as a list: Visits per day' }).click();
  await page.getByRole('link', { name: /\d{4} 2 was/ }).click();
  await expect(page.getByText(/^2 visits/)).toBeVisible();
});
