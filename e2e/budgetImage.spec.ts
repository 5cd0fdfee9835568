import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { createBoundaryText } from '../dev/fixtures/boundaryText';
import { createFixture } from '../dev/fixtures/createFixture';
import { PALETTES } from '../src/theme/palettes';
import { buildSettings } from '../test/factories';
import { buildBeachTrip } from '../test/fixtures/beachTrip';
import { openApp, type OpenAppOptions } from './support/app';
import { readDownload } from './support/files';
import { getButton, getTab } from './support/locators';
import { expect, test } from './support/test';

/** Runs in the page: resolves with the card's texts, and those that leave their parent, once it is mounted. */
function observeCard() {
  function isOutsideParent(element: Element): boolean {
    const box = element.getBoundingClientRect();
    const parentBox = element.parentElement?.getBoundingClientRect() ?? box;
    return box.right > parentBox.right + 1 || box.bottom > parentBox.bottom + 1;
  }

  const result = new Promise<{ text: string; overflowing: string[] }>(
    resolve => {
      new MutationObserver(() => {
        const card = document.querySelector<HTMLElement>(
          '[aria-label="Summary image"]',
        );
        if (card) {
          resolve({
            text: card.innerText.replaceAll('\n', ' | '),
            overflowing: [...card.querySelectorAll('div')]
              .filter(isOutsideParent)
              .map(element => element.innerText),
          });
        }
      }).observe(document.body, { childList: true, subtree: true });
    },
  );
  return { result };
}

/** Shares the card and keeps the PNG in the test's output directory. */
async function shareCard(page: Page, options: OpenAppOptions) {
  await openApp(page, options);
  await getTab(page, 'Budget').tap();
  const observation = await page.evaluateHandle(observeCard);
  const file = await readDownload(getButton(page, 'Share'));
  await writeFile(test.info().outputPath('card.png'), file.content);
  return { ...file, ...(await observation.evaluate(({ result }) => result)) };
}

/** Decodes `png` and counts the pixels that are exactly the hex `color`. */
function countPixels(page: Page, png: Buffer, color: string): Promise<number> {
  return page.evaluate(
    async ({ base64, rgb }) => {
      const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      const pixels = new DataView(
        context?.getImageData(0, 0, width, height).data.buffer ??
          new ArrayBuffer(0),
      );
      let count = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        count += Number(pixels.getUint32(offset) >>> 8 === rgb);
      }
      return count;
    },
    { base64: png.toString('base64'), rgb: parseInt(color.slice(1), 16) },
  );
}

test('acceptance: Share hands over a PNG with the name, totals and rings', async ({
  page,
}) => {
  const { colors, series } = PALETTES.gold;

  const { name, content, text } = await shareCard(page, {
    data: buildBeachTrip(),
    theme: 'gold',
  });

  expect(name).toBe('Beach trip.png');
  expect(content.toString('latin1', 1, 4)).toBe('PNG');
  expect([content.readUInt32BE(16), content.readUInt32BE(20)]).toEqual([
    1080, 1350,
  ]);
  expect(text).toContain(
    'Beach trip | 37.5% | spent | Total budget | $2,000 | Spent | $750 | Planned | $840 | Paid | 1 of 3 | Remaining | $1,250',
  );
  // The text, the Remaining figure and each ring have a colour of their own.
  for (const color of [
    colors.onSurface,
    colors.success,
    ...series.slice(0, 3),
  ]) {
    expect(await countPixels(page, content, color)).toBeGreaterThan(500);
  }
});

test('the image is the same at 200% text', async ({ page }) => {
  const normal = await shareCard(page, { fixture: 'sample' });

  const enlarged = await shareCard(page, { fixture: 'sample', fontScale: 2 });

  expect(enlarged.content.equals(normal.content)).toBe(true);
});

const boundaryData = createFixture('boundary-values');

for (const [title, data, expectedText] of [
  [
    'the largest amounts',
    { ...boundaryData, settings: buildSettings({ currencySymbol: 'R$' }) },
    'R$\u00a099.999.999,99',
  ],
  [
    'a name of the 60 widest letters',
    buildBeachTrip(undefined, { name: createBoundaryText(60, 3) }),
    'W'.repeat(59),
  ],
  [
    'overspending',
    buildBeachTrip(undefined, { totalBudget: 60_000 }),
    'Over by | $\u00a0150',
  ],
  ['no items', buildBeachTrip([], { totalBudget: 0 }), 'No items yet'],
] as const) {
  test(`the image holds ${title}`, async ({ page }) => {
    const { text, overflowing } = await shareCard(page, {
      data,
      locale: 'pt-BR',
      theme: 'glassDark',
    });

    expect(text).toContain(expectedText);
    expect(overflowing).toEqual([]);
  });
}
