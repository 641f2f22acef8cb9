import { addDays, instantOf, localDay, toIso, zoneOffsets } from '@visitor-sign/core/time';
import { parse } from 'csv-parse/sync';
import { downloadBy } from '../reports/files.ts';
import { expect, expectAccessible, screenshot, signInVisitor, test } from '../support/index.ts';

test("check 11: a log filtered to one day exports as many CSV rows as that day's visits", async ({
  site,
  openConsole,
}) => {
  // Far from the zones of the server and the browser, whose days must not count.
  const timezone = 'America/Los_Angeles';
  await site.api.patch(`buildings/${site.building.id}`, { timezone });
  const zone = zoneOffsets(timezone);
  const day = addDays(localDay(zone, Date.now()), -3);
  const [start, end] = [instantOf(zone, day), instantOf(zone, addDays(day, 1))];
  const arrivals = {
    'Eve Before': start - 1000,
    'First In': start,
    'Ruiz, "Paco"': start + 9 * 3_600_000,
    'Last In': end - 30_000,
    'Morning After': end,
  };
  for (const [name, at] of Object.entries(arrivals)) await signInVisitor(site, name, { inAt: toIso(at) });

  const page = await openConsole();
  await page.getByRole('link', { name: 'Visit log' }).click();
  await expect(page.getByText(/^5 visits/)).toBeVisible();
  await page.getByRole('combobox', { name: /^Dates/ }).click();
  await page.getByRole('option', { name: 'Choose days…' }).click();
  await page.getByRole('textbox', { name: 'First day' }).fill(day);
  await page.getByRole('textbox', { name: 'Last day' }).fill(addDays(day, -1));
  await page.getByRole('button', { name: 'Show', exact: true }).click();
  await expect(page.getByText('The last day must not be before the first.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'log-days');
  await page.getByRole('textbox', { name: 'Last day' }).fill(day);
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^3 visits/)).toBeVisible();

  const csv = await downloadBy(page.getByRole('button', { name: 'Export CSV' }));
  expect(csv.name).toBe(`visits_${day}.csv`);
  const records = parse<{ Name: string }>(csv.bytes, { bom: true, columns: true });
  expect(records.map(({ Name }) => Name)).toEqual(['Last In', 'Ruiz, "Paco"', 'First In']);
});
