import {
  classifyDrag,
  shouldSettleOpen,
} from '../../src/components/swipe/swipeRules';

it.each([
  [-9, 0, 'undecided'],
  [-9, 9, 'undecided'],
  [-10, 0, 'swipe'],
  [-10, 4.9, 'swipe'],
  [-10, -4.9, 'swipe'],
  [-10, 5, 'scroll'],
  [-4, 10, 'scroll'],
  [0, -10, 'scroll'],
  [10, 0, 'scroll'],
])(
  'classifies a drag of (%d, %d) on a closed row as %s',
  (deltaX, deltaY, expected) => {
    expect(classifyDrag(deltaX, deltaY, false)).toBe(expected);
  },
);

it('swipes an open row to the right', () => {
  expect(classifyDrag(10, 0, true)).toBe('swipe');
});

it.each([
  [-80, 0, true],
  [-70, 0, false],
  [-20, -900, true],
  [-140, 900, false],
])(
  'settles from offset %d at velocity %d open: %s',
  (offset, velocity, expected) => {
    expect(shouldSettleOpen(offset, velocity, 152)).toBe(expected);
  },
);
