import type { Page } from '@playwright/test';
import { buildBeachTrip } from '../test/fixtures/beachTrip';
import { openApp } from './support/app';
import { getTab } from './support/locators';
import { expect, test } from './support/test';

const FRAME_COUNT = 60;
const FRAME_DURATION_MS = 16;

/** Shows the rings, and returns the number of different lengths that the outer arc takes. */
async function countArcLengths(page: Page): Promise<number> {
  await page.clock.install({ time: 0 });
  await openApp(page, { data: buildBeachTrip() });
  await getTab(page, 'Budget').tap();
  await page.clock.pauseAt('1970-01-01T01:00:00Z');
  await page.getByRole('radio', { name: 'Rings' }).tap();

  const outerArc = page
    .locator('div:has(> div > [role=progressbar]) circle[stroke-dasharray]')
    .first();
  const offsets = new Set<string | null>();
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
    await page.clock.runFor(FRAME_DURATION_MS);
    offsets.add(await outerArc.getAttribute('stroke-dashoffset'));
  }
  return offsets.size;
}

test('a ring grows to its value', async ({ page }) => {
  expect(await countArcLengths(page)).toBeGreaterThan(10);
});

test('a ring jumps from empty to its value under reduced motion', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await countArcLengths(page)).toBeLessThanOrEqual(2);
});
