import type { CapturedElement, Rect } from './captureLayout';

export interface LayoutElement extends CapturedElement {
  /** The element itself, then its ancestors up to the body. */
  lineage: LayoutElement[];
  isAriaHidden: boolean;
}

export const AXES = [
  { start: 'left', end: 'right', overflow: 'overflowX' },
  { start: 'top', end: 'bottom', overflow: 'overflowY' },
] as const;
export type Axis = (typeof AXES)[number];
export const X_AXIS = AXES[0];
const Y_AXIS = AXES[1];

/** Absorbs subpixel rounding, in points. */
export const TOLERANCE = 1;
const MAX_DESCRIPTION_LENGTH = 50;
/** The share of a font's height, above and below, that glyphs leave almost empty. */
const GLYPH_INSET_RATIO = 0.15;

export function buildLayoutTree(captured: CapturedElement[]): LayoutElement[] {
  const elements: LayoutElement[] = [];
  for (const fields of captured) {
    const parent = elements[fields.parentIndex];
    const element: LayoutElement = {
      ...fields,
      lineage: [],
      isAriaHidden:
        fields.attributes['aria-hidden'] === 'true' ||
        parent?.isAriaHidden === true,
    };
    element.lineage = [element, ...(parent?.lineage ?? [])];
    elements.push(element);
  }
  return elements;
}

/** Names `element` by its label or text, or else by the text around it. */
export function describeElement(element: LayoutElement): string {
  const getName = ({ attributes, text }: LayoutElement) =>
    attributes['aria-label'] || text;
  const named = element.lineage.find(getName) ?? element;
  const name = `"${getName(named).slice(0, MAX_DESCRIPTION_LENGTH)}"`;
  return named === element ? name : `<${element.tagName}> in ${name}`;
}

export function getLength(rect: Rect, { start, end }: Axis): number {
  return rect[end] - rect[start];
}

function isScroller(element: LayoutElement, axis: Axis): boolean {
  return ['auto', 'scroll'].includes(element[axis.overflow]);
}

export function isClipping(element: LayoutElement, axis: Axis): boolean {
  return ['hidden', 'clip'].includes(element[axis.overflow]);
}

/** Returns how far `inner` extends beyond `outer` along `axis`; at most 0 if it fits. */
export function getExcess(inner: Rect, outer: Rect, { start, end }: Axis) {
  return Math.max(outer[start] - inner[start], inner[end] - outer[end]);
}

/** The result has a negative width or height if the rectangles are disjoint. */
export function intersectRects(first: Rect, second: Rect): Rect {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function hasArea(rect: Rect): boolean {
  return AXES.every(axis => getLength(rect, axis) > TOLERANCE);
}

export function getGlyphRect(rect: Rect): Rect {
  const inset = getLength(rect, Y_AXIS) * GLYPH_INSET_RATIO;
  return { ...rect, top: rect.top + inset, bottom: rect.bottom - inset };
}

/** Returns the ancestors that bound `element` along `axis`: none beyond a scroller or a swiped row. */
export function listBounds(element: LayoutElement, axis: Axis) {
  const endIndex = element.lineage.findIndex(
    ancestor =>
      isScroller(ancestor, axis) || (axis === X_AXIS && ancestor.isTranslatedX),
  );
  return endIndex < 0 ? element.lineage : element.lineage.slice(0, endIndex);
}
