import type { Page } from '@playwright/test';
import {
  findChartDefects,
  findControlDefects,
  findHeadingDefects,
} from './accessibilityRules';
import { captureLayout, type CapturedElement } from './captureLayout';
import { buildLayoutTree } from './layoutTree';
import { findOverlapDefects } from './overlapRule';
import { findAmountDefects, findTextBoundsDefects } from './textRules';

/** Returns one message for each layout or accessibility defect in the active layer of `page`. */
export async function auditPage(
  page: Page,
  { isLoading = false } = {},
): Promise<string[]> {
  const elements = buildLayoutTree(
    JSON.parse(await page.evaluate(captureLayout)) as CapturedElement[],
  );
  const defects = [
    ...elements.flatMap(findTextBoundsDefects),
    ...elements.flatMap(findAmountDefects),
    ...findOverlapDefects(elements),
    ...elements.flatMap(element => findControlDefects(element, elements)),
    // The launch screen has only the app's mark: no heading and no text.
    ...(isLoading ? [] : elements.flatMap(findChartDefects)),
    ...(isLoading ? [] : findHeadingDefects(elements)),
  ];
  return [...new Set(defects)];
}
