import {
  AXES,
  describeElement,
  getExcess,
  getLength,
  isClipping,
  listBounds,
  TOLERANCE,
  X_AXIS,
  type LayoutElement,
} from './layoutTree';

const MIN_TARGET_SIZE = 48;
/** A smaller drawing is an icon. */
const MAX_ICON_SIZE = 64;
/** How many levels above a drawing its legend may be. */
const MAX_LEGEND_DISTANCE = 5;

const CONTROL_TAGS = ['a', 'button', 'input', 'textarea'];
const STATE_ATTRIBUTES_BY_ROLE: Record<string, string | null> = {
  button: null,
  link: null,
  menuitem: null,
  checkbox: 'aria-checked',
  radio: 'aria-checked',
  switch: 'aria-checked',
  tab: 'aria-selected',
  option: 'aria-selected',
  slider: 'aria-valuenow',
};

function hasControlRole({ tagName, attributes }: LayoutElement): boolean {
  return (
    CONTROL_TAGS.includes(tagName) ||
    (attributes.role ?? '') in STATE_ATTRIBUTES_BY_ROLE
  );
}

function getLabel({ attributes }: LayoutElement): string | undefined {
  return attributes['aria-label']?.trim() || attributes['aria-labelledby'];
}

function listControlProblems(control: LayoutElement): (string | false)[] {
  const { attributes, rect } = control;
  const stateAttribute = STATE_ATTRIBUTES_BY_ROLE[attributes.role ?? ''];
  const size = AXES.map(axis => Math.round(getLength(rect, axis)));
  const isOverflowing = listBounds(control, X_AXIS).some(
    ancestor =>
      isClipping(ancestor, X_AXIS) &&
      getExcess(rect, ancestor.rect, X_AXIS) > TOLERANCE,
  );
  return [
    !hasControlRole(control) && 'Control without a role',
    !getLabel(control) && !control.text && 'Control without a name',
    typeof stateAttribute === 'string' &&
      attributes[stateAttribute] === undefined &&
      `Control without ${stateAttribute}`,
    // A link inside a line of text is exempt.
    !control.isInline &&
      Math.min(...size) < MIN_TARGET_SIZE &&
      `Touch target of ${size.join(' x ')} pt`,
    !control.isInline && isOverflowing && 'Control overflows horizontally',
  ];
}

/** A Pressable around a text input only enlarges the input's touch target. */
function containsInput(element: LayoutElement, elements: LayoutElement[]) {
  return elements.some(
    ({ tagName, lineage }) =>
      ['input', 'textarea'].includes(tagName) && lineage.includes(element),
  );
}

export function findControlDefects(
  element: LayoutElement,
  elements: LayoutElement[],
): string[] {
  // react-native-web makes every Pressable focusable, with or without a role.
  const isControl =
    hasControlRole(element) ||
    (element.attributes.tabindex === '0' && !containsInput(element, elements));
  if (!isControl || element.isAriaHidden) {
    return [];
  }
  return listControlProblems(element)
    .filter(problem => problem !== false)
    .map(problem => `${problem}: ${describeElement(element)}`);
}

/** A chart has a label, or is hidden from screen readers and has text beside it. */
export function findChartDefects(element: LayoutElement): string[] {
  const isChart =
    element.tagName === 'svg' &&
    AXES.some(axis => getLength(element.rect, axis) > MAX_ICON_SIZE);
  const surroundings = element.lineage
    .slice(0, MAX_LEGEND_DISTANCE)
    .filter(({ isAriaHidden }) => !isAriaHidden);
  const hasTextEquivalent = surroundings.some(
    ancestor =>
      (getLabel(ancestor) && !isDialog(ancestor)) ||
      (element.isAriaHidden && ancestor.text),
  );
  return isChart && !hasTextEquivalent && surroundings.length > 0
    ? [`Chart without a text equivalent: ${describeElement(element)}`]
    : [];
}

function isDialog({ attributes }: LayoutElement): boolean {
  return attributes.role === 'dialog' || attributes.role === 'alertdialog';
}

/** Requires a heading in each open sheet or dialog, or else on the screen. */
export function findHeadingDefects(elements: LayoutElement[]): string[] {
  const exposedElements = elements.filter(({ isAriaHidden }) => !isAriaHidden);
  const headings = exposedElements.filter(
    ({ tagName, attributes }) =>
      attributes.role === 'heading' || /^h[1-6]$/.test(tagName),
  );
  const dialogs = exposedElements.filter(isDialog);
  return (dialogs.length > 0 ? dialogs : elements.slice(0, 1))
    .filter(scope => !headings.some(({ lineage }) => lineage.includes(scope)))
    .map(scope => `No heading: ${describeElement(scope)}`);
}
