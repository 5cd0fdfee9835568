export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word {
  text: string;
  /** More than one if the word wraps. */
  rects: Rect[];
}

/** The facts that the audit needs about one rendered element. */
export interface CapturedElement {
  parentIndex: number;
  tagName: string;
  attributes: Record<string, string | undefined>;
  /** The start of the element's text, descendants included. */
  text: string;
  /** The words of the element's own text nodes. */
  words: Word[];
  rect: Rect;
  overflowX: string;
  overflowY: string;
  backgroundAlpha: number;
  hasBorder: boolean;
  hasEllipsis: boolean;
  hasTabularDigits: boolean;
  hasHiddenInputText: boolean;
  isInline: boolean;
  isAbsolute: boolean;
  isTranslatedX: boolean;
}

/**
 * Returns the `CapturedElement`s of the active layer as JSON, parents first.
 * It runs in the page, so it can refer to nothing outside its body.
 */
export function captureLayout(): string {
  const MAX_WORDS_PER_TEXT_NODE = 300;
  const MAX_TEXT_LENGTH = 80;
  const elements: CapturedElement[] = [];
  const range = document.createRange();

  function toRect({ left, top, right, bottom }: DOMRect): Rect {
    return { left, top, right, bottom };
  }

  function listWords(node: Node): Word[] {
    const matches = node instanceof Text ? [...node.data.matchAll(/\S+/g)] : [];
    return matches.slice(0, MAX_WORDS_PER_TEXT_NODE).map(match => {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rects = [...range.getClientRects()].filter(rect => rect.width > 0);
      return { text: match[0], rects: rects.map(toRect) };
    });
  }

  /** A covered screen or sheet, as opposed to a decorative part of the active one. */
  function isInactiveLayer(element: Element, { width, height }: DOMRect) {
    return (
      element.hasAttribute('inert') ||
      (element.ariaHidden === 'true' &&
        width >= innerWidth - 1 &&
        height > innerHeight / 2)
    );
  }

  function visitElement(element: Element, parentIndex: number): void {
    const style = getComputedStyle(element);
    const rect = element.getBoundingClientRect();
    if (
      style.display === 'none' ||
      style.visibility === 'hidden' ||
      style.opacity === '0' ||
      isInactiveLayer(element, rect)
    ) {
      return;
    }
    const alpha = /^rgba\(.*, ([\d.]+)\)$/.exec(style.backgroundColor)?.[1];
    const index = elements.length;
    elements.push({
      parentIndex,
      tagName: element.localName,
      attributes: Object.fromEntries(
        [...element.attributes]
          .filter(({ name }) => /^(aria-|role|tabindex|inputmode)/.test(name))
          .map(({ name, value }) => [name, value]),
      ),
      text: element.textContent.trim().slice(0, MAX_TEXT_LENGTH),
      words: [...element.childNodes].flatMap(listWords),
      rect: toRect(rect),
      overflowX: style.overflowX,
      overflowY: style.overflowY,
      backgroundAlpha: Number(alpha ?? 1),
      hasBorder: parseFloat(style.borderRightWidth) > 0,
      hasEllipsis:
        style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none',
      hasTabularDigits: style.fontVariantNumeric.includes('tabular-nums'),
      hasHiddenInputText:
        element instanceof HTMLInputElement &&
        element.scrollWidth > element.clientWidth + 1,
      isInline: style.display === 'inline',
      isAbsolute: style.position === 'absolute',
      isTranslatedX: Math.abs(new DOMMatrix(style.transform).e) >= 1,
    });
    if (element.localName !== 'svg') {
      [...element.children].forEach(child => visitElement(child, index));
    }
  }

  visitElement(document.body, -1);
  return JSON.stringify(elements);
}
