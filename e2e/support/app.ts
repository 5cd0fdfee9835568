import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/previewOptions';
import type { AppData } from '../../src/domain/appData';

/** How long storage must stay idle before the write queue counts as empty. */
const IDLE_DURATION_MS = 150;

export interface OpenAppOptions extends PreviewOptions {
  /** Replaces `fixture`. Build it with test/factories.ts. */
  data?: AppData;
}

async function waitUntilRendered(page: Page, options: OpenAppOptions = {}) {
  const selector =
    options.fault === 'loading' ? '#root > *' : '[role=heading], h1';
  await page
    .locator(selector)
    .first()
    .waitFor({ state: 'attached', timeout: 60_000 });
}

/** Passes `data` to every later load of `page`. */
export async function injectData(page: Page, data: AppData): Promise<void> {
  await page.addInitScript(json => {
    window.previewDataJson = json;
  }, JSON.stringify(data));
}

/**
 * Opens the app. Without options it is a fresh install whose data survives `restartApp`.
 * With `fixture` or `data`, changes survive only if `persist` is set.
 */
export async function openApp(
  page: Page,
  { data, ...options }: OpenAppOptions = {},
): Promise<void> {
  if (data) {
    await injectData(page, data);
  }
  const query = new URLSearchParams(
    Object.entries(options)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`app.html?${query.toString()}`);
  await waitUntilRendered(page, options);
}

/** Moves the app to the background or the foreground, as `AppState` reports it. */
export async function setAppVisibility(
  page: Page,
  visibilityState: DocumentVisibilityState,
): Promise<void> {
  await page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Waits until storage has no write in progress and none has started for `IDLE_DURATION_MS`. */
async function waitForWrites(page: Page): Promise<void> {
  let idleSince = Date.now();
  while (Date.now() - idleSince < IDLE_DURATION_MS) {
    if (await page.evaluate(() => window.pendingWriteCount)) {
      idleSince = Date.now();
    }
  }
}

/** Leaves the app as a user does, which flushes its writes, and launches it again. */
export async function restartApp(page: Page): Promise<void> {
  await setAppVisibility(page, 'hidden');
  await waitForWrites(page);
  await page.reload();
  await waitUntilRendered(page);
}

export function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function getHapticCount(page: Page): Promise<number> {
  return page.evaluate(() => window.hapticCount ?? 0);
}

/** Presses Android's back button, for which the preview uses the Escape key. */
export function pressBackButton(page: Page): Promise<void> {
  return page.keyboard.press('Escape');
}
