import type { Locator, Page } from '@playwright/test';

const FRAME_DURATION_MS = 16;
const DOUBLE_TAP_INTERVAL_MS = 50;
const LONG_PRESS_DURATION_MS = 800;

interface DragOptions {
  deltaX?: number;
  deltaY?: number;
  /** One step is sent per frame, so more steps make a slower drag. */
  stepCount?: number;
  /** How long the finger rests before it moves. */
  holdDurationMs?: number;
}

/** Returns the centre of `target` once it is visible, stable and not covered. */
async function getTapPoint(target: Locator) {
  await target.tap({ trial: true });
  return target.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Returns a handle whose `isScrolling` is true from a `scroll` event until the next `scrollend`. */
function observeScrolling(page: Page) {
  return page.evaluateHandle(() => {
    const state = { isScrolling: false };
    // Scroll events of elements do not bubble, so they are captured.
    addEventListener('scroll', () => (state.isScrolling = true), true);
    addEventListener('scrollend', () => (state.isScrolling = false), true);
    return state;
  });
}

/**
 * Drags one finger from the centre of `target`. The browser scrolls as it does for a real touch.
 * Resolves after momentum scrolling has ended, because Playwright scrolls by itself when it
 * retries an action on a moving element.
 */
export async function dragByTouch(
  target: Locator,
  { deltaX = 0, deltaY = 0, stepCount = 12, holdDurationMs = 0 }: DragOptions,
): Promise<void> {
  const start = await getTapPoint(target);
  const page = target.page();
  const scrollState = await observeScrolling(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  await page.waitForTimeout(holdDurationMs);
  for (let step = 1; step <= stepCount; step++) {
    const x = start.x + (deltaX * step) / stepCount;
    const y = start.y + (deltaY * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await session.send('Input.dispatchTouchEvent', {
    // Unlike a phone, Chromium clicks whatever is under a finger that lifts without having moved.
    type: stepCount === 0 ? 'touchCancel' : 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
  await page.waitForFunction(state => !state.isScrolling, scrollState);
}

/** Taps the centre of `target` twice, whatever is there by the second tap. */
export async function tapTwice(target: Locator): Promise<void> {
  const { x, y } = await getTapPoint(target);
  const page = target.page();
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
}

export function pressAndHold(target: Locator): Promise<void> {
  return dragByTouch(target, {
    stepCount: 0,
    holdDurationMs: LONG_PRESS_DURATION_MS,
  });
}
