import { expect, test } from './support/test';

test('the preview page shows the app and switches to the sample data', async ({
  page,
}) => {
  const app = page.frameLocator('iframe');
  await page.goto('./');
  await expect(
    app.getByRole('heading', { name: 'Notes', exact: true }),
  ).toBeVisible();

  await page.getByRole('link', { name: 'Sample data' }).tap();

  await expect(
    app.getByRole('button', { name: 'Lisbon packing list' }),
  ).toBeVisible();
});
