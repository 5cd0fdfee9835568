import {
  formatAxisTick,
  listAxisTicks,
} from '../../src/components/charts/amountAxis';

it.each([
  [0, ['0', '10']],
  [1, ['0', '10']],
  [4500, ['0', '20', '40', '60']],
  [100_000, ['0', '250', '500', '750', '1k']],
  [160_000, ['0', '500', '1k', '1,5k', '2k']],
  [250_000, ['0', '1k', '2k', '3k']],
  [9_999_999_999, ['0', '25M', '50M', '75M', '100M']],
])('labels an axis up to %i', (maxAmount, expectedLabels) => {
  expect(
    listAxisTicks(maxAmount).map(tick => formatAxisTick(tick, ',')),
  ).toEqual(expectedLabels);
});
