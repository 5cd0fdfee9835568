import type { Page } from '@playwright/test';
import { openApp, restartApp } from './support/app';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

const getBody = (page: Page) => page.getByLabel('Note body');

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add note').tap();
  await expect(getBody(page)).toBeFocused();
});

test('Enter continues a checklist and ends it on an empty item', async ({
  page,
}) => {
  await getButton(page, 'Checklist').tap();

  await page.keyboard.type('Milk\nEggs\n\nDone');

  await expect(getBody(page)).toHaveValue('- [ ] Milk\n- [ ] Eggs\n\nDone');
});

test('Enter in the middle of a list leaves the cursor in the new item', async ({
  page,
}) => {
  await page.keyboard.type('- a\nc');
  await page.keyboard.press('ArrowUp');

  await page.keyboard.type('\nb');

  await expect(getBody(page)).toHaveValue('- a\n- b\n- c');
});

test('typing goes on inside the markers of a format and then after them', async ({
  page,
}) => {
  await page.keyboard.type('A ');
  await getButton(page, 'Bold').tap();
  await page.keyboard.type('big ');
  await getButton(page, 'Bold').tap();
  await page.keyboard.type('day\n');
  await getButton(page, 'Code block').tap();
  await page.keyboard.type('echo "a" --b');

  await expect(getBody(page)).toHaveValue(
    'A **big** day\n```\necho "a" --b\n```',
  );
});

test('Bold leaves the trailing space of the selection outside, and Undo reverts it', async ({
  page,
}) => {
  await page.keyboard.type('bold ');
  await page.keyboard.press('Shift+Home');

  await getButton(page, 'Bold').tap();
  await expect(getBody(page)).toHaveValue('**bold** ');
  await getButton(page, 'Undo').tap();

  await expect(getBody(page)).toHaveValue('bold ');
});

test('Enter in the title moves to the body', async ({ page }) => {
  await page.getByLabel('Title').tap();

  await page.keyboard.type('Trip\nPassports');

  await expect(page.getByLabel('Title')).toHaveValue('Trip');
  await expect(getBody(page)).toHaveValue('Passports');
});

test('a paste past the limit is refused with a message', async ({ page }) => {
  await page.keyboard.type('Log: ');

  await page.keyboard.insertText('a'.repeat(200_000));

  await expect(page.getByRole('alert')).toContainText('200,000 characters');
  await expect(getBody(page)).toHaveValue('Log: ');
});

test('text survives leaving the app straight after typing', async ({
  page,
}) => {
  await page.keyboard.type('Milk');

  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Milk' })).toBeVisible();
});

test('Back saves the note with a category created in the picker', async ({
  page,
}) => {
  await page.keyboard.type('Milk');
  await getButton(page, 'Category: none').tap();
  await getButton(page, 'New category').tap();
  await page.getByLabel('Name').fill('Home');
  await getButton(page, 'Save').tap();

  await getButton(page, 'Back').tap();

  await expect(page.getByRole('button', { name: 'Milk' })).toHaveText(
    'MilkHomeToday',
  );
});
