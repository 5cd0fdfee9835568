import {
  findSegmentAt,
  layOutSegments,
} from '../../src/components/charts/donutSegments';

function layOutAmounts(amounts: number[]) {
  const slices = amounts.map((amount, index) => ({
    key: String(index),
    label: `Slice ${index}`,
    color: '#000000',
    amount,
  }));
  return layOutSegments(slices, '#888888');
}

it('orders slices by amount and drops empty ones', () => {
  expect(layOutAmounts([100, 0, 300])).toMatchObject([
    { key: '2', share: 0.75, start: 0, sweep: 0.75 },
    { key: '0', share: 0.25, start: 0.75, sweep: 0.25 },
  ]);
});

it('has no segments when nothing is spent', () => {
  expect(layOutAmounts([0, 0])).toEqual([]);
});

it('merges the smallest of 20 slices', () => {
  const segments = layOutAmounts(Array.from({ length: 20 }, () => 100));

  expect(segments).toHaveLength(7);
  expect(segments[6]).toMatchObject({ label: '14 more', amount: 1400 });
});

it('draws a tiny slice visibly but reports its true share', () => {
  const [, tinySegment] = layOutAmounts([9999, 1]);

  expect(tinySegment?.share).toBe(0.0001);
  expect(tinySegment?.sweep).toBeGreaterThan(0.01);
});

it.each([
  [1, -1, '0'],
  [-1, 1, '0'],
  [-1, -1, '1'],
])('finds the slice towards (%d, %d)', (x, y, expectedKey) => {
  expect(findSegmentAt(layOutAmounts([300, 100]), x, y)?.key).toBe(expectedKey);
});
