import type { Rect } from './captureLayout';
import {
  describeElement,
  hasArea,
  intersectRects,
  type LayoutElement,
} from './layoutTree';
import { listGlyphRects } from './textRules';

interface TextBlock {
  element: LayoutElement;
  rects: Rect[];
}

function listUnsharedAncestors(element: LayoutElement, other: LayoutElement) {
  return element.lineage.filter(ancestor => !other.lineage.includes(ancestor));
}

function doBlocksOverlap(first: TextBlock, second: TextBlock): boolean {
  const intersections = first.rects
    .flatMap(rect => second.rects.map(other => intersectRects(rect, other)))
    .filter(hasArea);
  const ancestors = [
    ...listUnsharedAncestors(first.element, second.element),
    ...listUnsharedAncestors(second.element, first.element),
  ];
  // Text may scroll under an opaque surface, such as the dock or a toast.
  if (ancestors.some(ancestor => ancestor.backgroundAlpha === 1)) {
    return false;
  }
  const clipRects = ancestors
    .filter(
      ({ overflowY, hasEllipsis }) => overflowY !== 'visible' && !hasEllipsis,
    )
    .map(({ rect }) => rect);
  return intersections.some(rect =>
    hasArea(clipRects.reduce(intersectRects, rect)),
  );
}

function getBoundingRect(rects: Rect[]): Rect {
  return {
    left: Math.min(...rects.map(({ left }) => left)),
    top: Math.min(...rects.map(({ top }) => top)),
    right: Math.max(...rects.map(({ right }) => right)),
    bottom: Math.max(...rects.map(({ bottom }) => bottom)),
  };
}

export function findOverlapDefects(elements: LayoutElement[]): string[] {
  const blocks = elements
    .map(element => ({ element, rects: listGlyphRects(element) }))
    .filter(({ rects }) => rects.length > 0)
    .map(block => ({ ...block, bounds: getBoundingRect(block.rects) }));
  return blocks.flatMap((first, index) =>
    blocks
      .slice(index + 1)
      .filter(
        second =>
          hasArea(intersectRects(first.bounds, second.bounds)) &&
          doBlocksOverlap(first, second),
      )
      .map(
        second =>
          `Overlapping text: ${describeElement(first.element)} and ${describeElement(second.element)}`,
      ),
  );
}
