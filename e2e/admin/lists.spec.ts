import { expect, test, viewports } from '../support/index.ts';
import { button } from './controls.ts';

test('a long list keeps its place while one of its records is opened and closed', async ({
  site,
  consolePage: page,
}) => {
  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      site.api.post('fields', { label: `Question ${index}`, kind: 'text' }),
    ),
  );
  await page.goto('/admin/fields');
  const row = page.getByRole('button', { name: /^Question 30\b/ });
  await page.getByRole('button', { name: /^Question 15\b/ }).scrollIntoViewIfNeeded();
  await row.click();
  await expect(page.getByRole('heading', { name: 'Question 30' })).toBeVisible();
  await expect(page.getByRole('listitem').getByText('Question 30')).toBeInViewport();
  await button(page, 'Close editor').click();
  await expect(page.getByRole('row', { name: 'Question 30' })).toBeInViewport();

  await page.setViewportSize(viewports.phone);
  await expect(page.getByRole('listitem').getByText('Question 30')).toBeInViewport();
  await row.click();
  await button(page, 'Back to the list').click();
  await expect(row).toBeInViewport();
});
