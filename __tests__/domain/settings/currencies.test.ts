import { getFieldError } from '../../../src/domain/fieldSchemas';
import { searchCurrencies } from '../../../src/domain/settings/currencies';
import { settingsSchema } from '../../../src/domain/settings/schemas';

function searchCodes(query: string) {
  return searchCurrencies(query).map(currency => currency.code);
}

it('offers at least 60 different currencies', () => {
  expect(new Set(searchCodes('')).size).toBeGreaterThanOrEqual(60);
});

it('lists the common currencies first', () => {
  expect(searchCodes('').slice(0, 3)).toEqual(['USD', 'EUR', 'GBP']);
});

it('offers only symbols that the settings can store', () => {
  const invalidCurrencies = searchCurrencies('').filter(({ symbol }) =>
    getFieldError(settingsSchema.entries.currencySymbol, symbol),
  );

  expect(invalidCurrencies).toEqual([]);
});

it.each([
  ['zloty', ['PLN']],
  ['huf', ['HUF']],
  ['₪', ['ILS']],
  ['dollar canad', ['CAD']],
  ['doubloon', []],
])('finds "%s"', (query, expectedCodes) => {
  expect(searchCodes(query)).toEqual(expectedCodes);
});
