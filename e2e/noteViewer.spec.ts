import type { Page } from '@playwright/test';
import { buildAppData, buildNote } from '../test/factories';
import {
  getHapticCount,
  openApp,
  readClipboard,
  restartApp,
  type OpenAppOptions,
} from './support/app';
import { readDownload } from './support/files';
import { getButton } from './support/locators';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

const NOTE_TITLE = 'Packing list';

async function openNote(
  page: Page,
  body: string,
  options: OpenAppOptions = {},
) {
  const note = buildNote({
    title: NOTE_TITLE,
    body,
    updatedAt: '2020-01-01T12:00:00.000Z',
  });
  await openApp(page, { ...options, data: buildAppData({ notes: [note] }) });
  await getButton(page, NOTE_TITLE).tap();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

test('acceptance: Copy puts exactly the code on the clipboard, with a toast and a light haptic', async ({
  page,
}) => {
  await openNote(page, '```js\nif (a) {\n\tb();  \n}\n```');
  await expect(page.getByText('js', { exact: true }).last()).toBeVisible();

  await getButton(page, 'Copy').tap();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await readClipboard(page)).toBe('if (a) {\n\tb();  \n}');
  expect(await getHapticCount(page)).toBe(1);
});

test('a long line of code scrolls sideways', async ({ page }) => {
  await openNote(page, `~~~js\nconst a = [${'b, '.repeat(15)}'end'];\n~~~`);
  const lineEnd = page.getByText("'end'", { exact: true });
  await expect(lineEnd).not.toBeInViewport();

  await dragByTouch(page.getByText('const', { exact: true }), {
    deltaX: -250,
    deltaY: 0,
  });

  await expect(lineEnd).toBeInViewport();
});

test('an image is a placeholder and makes no request', async ({
  page,
  pageProblems,
}) => {
  await openNote(page, '![map](map.gif) ![beach](https://example.com/a.png)');

  await expect(page.getByText('Image: beach')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
  expect(pageProblems).toEqual([]);
});

test('a ticked box survives a restart', async ({ page }) => {
  await openNote(page, '- [ ] Passports', { persist: true });

  await page.getByRole('checkbox', { name: 'Passports' }).tap();
  await restartApp(page);
  await getButton(page, NOTE_TITLE).tap();

  await expect(page.getByRole('checkbox', { name: 'Passports' })).toBeChecked();
});

test('ticking a box far down a long note does not move it', async ({
  page,
}) => {
  const lines = Array.from(
    { length: 10_000 },
    (_, index) => `- [ ] Item ${index}`,
  );
  await openNote(page, lines.join('\n'));
  const checkbox = page.getByRole('checkbox', {
    name: 'Item 108',
    exact: true,
  });
  await page.getByRole('checkbox', { name: 'Item 3', exact: true }).hover();
  await page.mouse.wheel(0, 5000);
  await checkbox.tap({ trial: true });
  const boundsBefore = await checkbox.boundingBox();

  await checkbox.tap();

  await expect(checkbox).toBeChecked();
  expect(await checkbox.boundingBox()).toEqual(boundsBefore);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('Share hands over a Markdown file', async ({ page }) => {
  await openNote(page, '- [ ] Café');

  const file = await readDownload(getButton(page, 'Share'));

  expect(file.name).toBe('Packing list.md');
  expect(file.content.toString()).toBe('# Packing list\n\n- [ ] Café');
});
