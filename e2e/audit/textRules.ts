import type { Rect, Word } from './captureLayout';
import {
  AXES,
  describeElement,
  getExcess,
  getGlyphRect,
  hasArea,
  intersectRects,
  isClipping,
  listBounds,
  TOLERANCE,
  type Axis,
  type LayoutElement,
} from './layoutTree';

const AMOUNT = /\p{Sc}\d|\d\p{Sc}|\d[.,]\d\d$/u;
/** Longer text is prose that merely mentions an amount. */
const MAX_AMOUNT_TEXT_LENGTH = 50;
/** An ellipsis appears as soon as text exceeds its box by a fraction of a point. */
const ELLIPSIS_TOLERANCE = 0.1;

function isAmount(word: Word, element: LayoutElement): boolean {
  return element.hasTabularDigits
    ? /\d/.test(word.text)
    : AMOUNT.test(word.text) && element.text.length <= MAX_AMOUNT_TEXT_LENGTH;
}

function findEllipsisBox(element: LayoutElement): Rect | undefined {
  return element.lineage.find(ancestor => ancestor.hasEllipsis)?.rect;
}

/** Returns the glyph rectangles of `element`, without what an ellipsis replaces. */
export function listGlyphRects(element: LayoutElement): Rect[] {
  const box = findEllipsisBox(element);
  const rects = element.words.flatMap(word => word.rects).map(getGlyphRect);
  if (!box) {
    return rects;
  }
  // A line that the box cuts through keeps its height, so that it counts as clipped.
  return rects
    .filter(rect => hasArea(intersectRects(rect, box)))
    .map(rect => ({
      ...intersectRects(rect, box),
      top: rect.top,
      bottom: rect.bottom,
    }));
}

export function findAmountDefects(element: LayoutElement): string[] {
  const box = findEllipsisBox(element);
  const amounts = element.words.filter(word => isAmount(word, element));
  const isWrapped = amounts.some(
    ({ rects }) => new Set(rects.map(rect => Math.round(rect.top))).size > 1,
  );
  const isCutByEllipsis = amounts
    .flatMap(({ rects }) => rects.map(getGlyphRect))
    .some(
      rect =>
        box &&
        AXES.some(axis => getExcess(rect, box, axis) > ELLIPSIS_TOLERANCE),
    );
  const isCutByInput =
    element.attributes.inputmode === 'decimal' && element.hasHiddenInputText;
  if (isWrapped) {
    return [`Wrapped amount: ${describeElement(element)}`];
  }
  return isCutByEllipsis || isCutByInput
    ? [`Truncated amount: ${describeElement(element)}`]
    : [];
}

function findBoundsDefect(
  element: LayoutElement,
  rects: Rect[],
  axis: Axis,
): string | undefined {
  let isInFlow = true;
  for (const ancestor of listBounds(element, axis)) {
    const isPainted = ancestor.hasBorder || ancestor.backgroundAlpha > 0;
    const isCut = isClipping(ancestor, axis);
    if (isCut || (isPainted && isInFlow && !ancestor.isInline)) {
      const excess = Math.max(
        ...rects.map(rect => getExcess(rect, ancestor.rect, axis)),
      );
      if (excess > TOLERANCE) {
        const kind = isCut ? 'Clipped text' : 'Text overflows its container';
        return `${kind}: ${describeElement(element)} by ${Math.round(excess)} pt (${axis.overflow})`;
      }
    }
    isInFlow &&= !ancestor.isAbsolute;
  }
  return undefined;
}

/** Finds text that an ancestor cuts off, or that leaves the card or button around it. */
export function findTextBoundsDefects(element: LayoutElement): string[] {
  const rects = listGlyphRects(element);
  // Decorative text, such as a view that is only rendered for capture, may be off screen.
  const isOffScreen =
    element.isAriaHidden &&
    !hasArea(
      element.lineage
        .filter(ancestor => AXES.some(axis => isClipping(ancestor, axis)))
        .map(({ rect }) => rect)
        .reduce(intersectRects, element.rect),
    );
  return rects.length === 0 || isOffScreen
    ? []
    : AXES.flatMap(axis => findBoundsDefect(element, rects, axis) ?? []);
}
