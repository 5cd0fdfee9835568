import { buildAppData, buildNote, buildNoteCategory } from '../test/factories';
import { openApp, restartApp } from './support/app';
import { expect, test } from './support/test';
import { dragByTouch, pressAndHold } from './support/touch';

const DATA = buildAppData({
  noteCategories: [
    buildNoteCategory({ id: 'travel', name: 'Travel' }),
    buildNoteCategory({ id: 'home', name: 'Home' }),
  ],
  notes: [
    buildNote({ title: 'Packing', categoryId: 'travel', starred: true }),
    buildNote({
      title: 'Sourdough',
      body: `${'Fold the dough and wait. '.repeat(40)}Serve it at the **Café**.`,
      categoryId: 'home',
    }),
  ],
});

test('acceptance: a first note appears as a card titled "Trip" and survives a restart', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText('No notes yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add note' }).tap();
  await expect(page.getByLabel('Note body')).toBeFocused();
  await page.keyboard.type('# Trip');
  await page.getByRole('button', { name: 'Done' }).tap();

  const card = page.getByRole('button', { name: 'Trip' });
  await expect(card).toHaveText('TripToday');
  await restartApp(page);
  await expect(card).toHaveText('TripToday');
});

test('acceptance: the Starred chip shows only the starred note, in compact rows too', async ({
  page,
}) => {
  await openApp(page, { data: DATA });
  const cards = page.getByRole('button', { name: /^(Packing|Sourdough)$/ });
  await expect(cards).toHaveCount(2);

  await page.getByRole('button', { name: 'Starred' }).tap();
  await expect(cards).toHaveText([/^PackingPassports/]);
  await page.getByRole('radio', { name: 'Compact' }).tap();

  await expect(cards).toHaveText([/^PackingTravel/]);
});

test('a search shows the matching passage of a long note', async ({ page }) => {
  await openApp(page, { data: DATA });

  await page.getByLabel('Search notes').pressSequentially('cafe');

  await expect(page.getByText('1 note', { exact: true })).toBeVisible();
  await expect(page.getByText('Café', { exact: true })).toBeInViewport();
});

test('a long press stars a note without opening it', async ({ page }) => {
  await openApp(page, { data: DATA });

  await pressAndHold(page.getByRole('button', { name: 'Sourdough' }));
  await page.getByRole('button', { name: 'Star', exact: true }).tap();
  await page.getByRole('button', { name: 'Starred' }).tap();

  await expect(page.getByRole('button', { name: 'Sourdough' })).toBeVisible();
});

test('a long list is virtualised and returns to its top for a new search', async ({
  page,
}) => {
  const notes = Array.from({ length: 1000 }, (_, index) =>
    buildNote({ title: `Note ${index}`, starred: index === 0 }),
  );
  await openApp(page, { data: buildAppData({ notes }) });
  const firstCard = page.getByRole('button', { name: 'Note 0', exact: true });
  const cards = page.getByRole('button', { name: /^Note \d+$/ });
  await dragByTouch(cards.nth(6), { deltaY: -450 });
  await expect(firstCard).not.toBeInViewport();

  await page.getByLabel('Search notes').fill('note');

  await expect(firstCard).toBeInViewport();
  expect(await cards.count()).toBeLessThan(60);
});
