import {
  createMoneyFormat,
  formatPercent,
  getRatio,
} from '../../src/utils/money';

describe('createMoneyFormat', () => {
  it.each([
    ['en-US', '$', 123456, '$1,234.56'],
    ['en-US', '$', 200000, '$2,000'],
    ['en-US', '$', -30000, '−$300'],
    ['en-US', '$', 0, '$0'],
    ['en-US', 'CHF', 1200, 'CHF\u00a012'],
    ['de-DE', '€', 123456, '1.234,56\u00a0€'],
    ['pt-BR', 'R$', 9999999999, 'R$\u00a099.999.999,99'],
  ])('formats for %s with %s: %i as %s', (locale, symbol, amount, expected) => {
    expect(createMoneyFormat(locale, symbol).format(amount)).toBe(expected);
  });

  it('keeps a zero fraction in the exact format', () => {
    expect(createMoneyFormat('en-US', '$').formatExact(4500)).toBe('$45.00');
  });

  it('isolates a right-to-left symbol from the digits', () => {
    expect(createMoneyFormat('en-US', 'د.إ').format(1200)).toBe(
      '\u2068د.إ\u2069\u00a012',
    );
  });

  it.each([
    ['en-US', '.'],
    ['de-DE', ','],
  ])('reports the decimal separator of %s', (locale, expected) => {
    expect(createMoneyFormat(locale, '$').decimalSeparator).toBe(expected);
  });
});

describe('formatPercent', () => {
  it.each([
    [4500, 100000, '4.5%'],
    [600, 2000, '30%'],
    [150, 90150, '0.2%'],
    [1, 100000, '<0.1%'],
    [99999, 100000, '99.9%'],
    [100001, 100000, '100.1%'],
    [80, 80, '100%'],
    [80, 0, '0%'],
  ])('formats %i of %i as %s', (value, target, expected) => {
    expect(formatPercent(getRatio(value, target))).toBe(expected);
  });
});
