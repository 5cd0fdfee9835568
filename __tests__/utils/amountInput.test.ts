import {
  addToAmountInput,
  formatAmountInput,
  parseAmount,
} from '../../src/utils/amountInput';

describe.each(['.', ','])(
  'parseAmount with decimal separator "%s"',
  separator => {
    it.each([
      ['4.20', 420],
      ['4,20', 420],
      ['4,2', 420],
      ['19.99', 1999],
      ['.5', 50],
      ['5.', 500],
      ['1,234.56', 123456],
      ['1.234,56', 123456],
      ['1 234,56', 123456],
      ['R$ 1.234,56', 123456],
      ['1.234,56 €', 123456],
      ['$.50', 50],
      ['Rs. 500', 50000],
      ['1,234,567', 123456700],
      ['12,34,567', 123456700],
      ["1'234.56", 123456],
      ['١٢٫٥', 1250],
      ['99999999.99', 9999999999],
      ['', 0],
    ])('parses "%s" as %i', (text, amount) => {
      expect(parseAmount(text, separator)).toEqual({ amount });
    });

    it.each([
      ['100000000', 'Enter an amount below 100 million'],
      ['-5', "An amount can't be negative"],
      ['1e3', 'Enter an amount in digits'],
      ['5k', 'Enter an amount in digits'],
      ['5 mil', 'Enter an amount in digits'],
      ['3 50', 'Check the spaces between the digits'],
      ['abc', 'Enter an amount in digits'],
      ['1.2.3', 'Check the commas and points'],
      ['1.2345', 'Use at most two decimals'],
    ])('rejects "%s"', (text, error) => {
      expect(parseAmount(text, separator)).toEqual({ error });
    });
  },
);

describe('parseAmount with one separator before three digits', () => {
  it.each([
    ['2,000', '.'],
    ['2.000', ','],
  ])(
    'reads "%s" as grouped when the decimal separator is "%s"',
    (text, separator) => {
      expect(parseAmount(text, separator)).toEqual({ amount: 200000 });
    },
  );

  it('rejects three decimals', () => {
    expect(parseAmount('12.345', '.')).toEqual({
      error: 'Use at most two decimals',
    });
  });
});

describe('formatAmountInput', () => {
  it.each([
    [220000, '.', '2200'],
    [405, '.', '4.05'],
    [420, ',', '4,20'],
    [0, '.', ''],
  ])('formats %i with "%s" as "%s"', (amount, separator, expected) => {
    expect(formatAmountInput(amount, separator)).toBe(expected);
  });
});

describe('addToAmountInput', () => {
  it.each([
    ['', 500, '5'],
    ['19.99', 2000, '39.99'],
    ['99,999,990.00', 500, '99999995'],
    ['99,999,990.00', 1000, undefined],
    ['abc', 500, undefined],
  ])('"%s" plus %i is %s', (text, increment, expected) => {
    expect(addToAmountInput(text, increment, '.')).toBe(expected);
  });
});
