import type { CDPSession, Page } from '@playwright/test';
import { DEVICES, type Variant } from './variants';

/** Differs from the width of every device. */
const INTERMEDIATE_WIDTH = 360;
const IDLE_FRAME_COUNT = 6;
const MAX_SETTLING_DURATION_MS = 5000;
const SHORTEST_TOAST_DURATION_MS = 2000;

export async function setInsets(
  session: CDPSession,
  insets: { top: number; bottom: number },
): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Changes the system settings, size and safe area of a running app from `previous` to `variant`. */
export async function applyVariant(
  page: Page,
  session: CDPSession,
  variant: Variant,
  previous: Variant,
): Promise<void> {
  const { theme, device, fontScale } = variant;
  await page.emulateMedia({
    colorScheme: theme === 'glassLight' ? 'light' : 'dark',
  });
  if (device === previous.device && fontScale === previous.fontScale) {
    return;
  }
  const { viewport, insets } = DEVICES[device];
  await setInsets(session, insets);
  await page.evaluate(scale => window.setFontScale?.(scale), fontScale);
  // The app reads the font scale on a resize, and an open sheet is positioned for the new
  // height only when its own width changes afterwards.
  await page.setViewportSize({ ...viewport, width: INTERMEDIATE_WIDTH });
  await waitUntilSettled(page);
  await page.setViewportSize(viewport);
}

/** Waits until the DOM has not changed for `IDLE_FRAME_COUNT` frames. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ frameCount, maxDurationMs }) => {
      const deadline = performance.now() + maxDurationMs;
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (idleFrameCount++ < frameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { frameCount: IDLE_FRAME_COUNT, maxDurationMs: MAX_SETTLING_DURATION_MS },
  );
}

/** Keeps toasts on screen: timeouts that are as long as a toast's never fire. */
export async function disableToastTimeouts(page: Page): Promise<void> {
  await page.addInitScript(minDelayMs => {
    window.setTimeout = new Proxy(window.setTimeout.bind(window), {
      apply: (startTimer, _this, parameters: [() => void, number]) =>
        parameters[1] >= minDelayMs ? 0 : startTimer(...parameters),
    }) as typeof setTimeout;
  }, SHORTEST_TOAST_DURATION_MS);
}
