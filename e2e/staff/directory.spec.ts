import { startSlapd, withoutSlapd } from '../../apps/server/src/testing/slapd.ts';
import { button, choose, dialog, look, save, textbox } from '../admin/controls.ts';
import { expect, test } from '../support/index.ts';

test('the owner connects a directory over LDAPS, previews the sync, runs it and schedules it', async ({
  consolePage: page,
  site,
}) => {
  test.skip(Boolean(withoutSlapd), String(withoutSlapd));
  const slapd = await startSlapd(1200);
  try {
    const { ldapHost, bindDn, password, baseDn } = slapd.connection;
    await page.goto('/admin/integrations');
    await page.getByRole('button', { name: /^Directory/ }).click();
    await textbox(page, 'Server').fill(ldapHost);
    await textbox(page, 'Port').fill(String(slapd.securePort));
    await textbox(page, 'Account').fill(bindDn);
    await textbox(page, 'Password').fill(password);
    await textbox(page, 'Base').fill(baseDn);
    await look(page, 'directory-new');
    await save(page);
    await button(page, 'Test').click();
    await expect(page.getByRole('alert').filter({ hasText: 'Encryption failed' })).toBeVisible();

    await textbox(page, 'CA certificate').fill(slapd.caCertificate);
    await textbox(page, 'Password').fill(password);
    await save(page);
    await button(page, 'Test').click();
    await expect(page.getByText('Connected, and found 1,200 people')).toBeVisible();

    await button(page, 'Preview sync').click();
    await expect(page.getByRole('tab', { name: 'New (1,200)' })).toBeVisible();
    await look(page, 'directory-preview');
    expect(await site.api.list('users')).toHaveLength(2);
    await button(page, 'Sync now').click();
    await button(dialog(page, 'Sync report'), 'Close').last().click();
    expect(await site.api.list('users')).toHaveLength(1202);

    await choose(page, 'Sync by itself', 'Every 6 hours');
    await expect(page.getByText(/^Next at/)).toBeVisible();
    await look(page, 'directory');
  } finally {
    await slapd.stop();
  }
});
