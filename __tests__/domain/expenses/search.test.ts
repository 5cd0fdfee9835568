import {
  buildExpenseSearchIndex,
  searchExpenses,
} from '../../../src/domain/expenses/search';
import { SEEDED_EXPENSE_CATEGORIES } from '../../../src/domain/expenses/seededCategories';
import { buildExpense } from '../../../test/factories';

const index = buildExpenseSearchIndex(
  [
    buildExpense({ id: 'card', note: 'Cartão', amount: 1280 }),
    buildExpense({
      id: 'train',
      note: 'train to Lisbon',
      categoryId: 'transport',
      amount: 1285,
    }),
    buildExpense({ id: 'book', note: 'c++ (2nd)', amount: 120_000 }),
    buildExpense({ id: 'cat', note: '明天买猫粮', amount: 4500 }),
  ],
  SEEDED_EXPENSE_CATEGORIES,
);

it.each([
  ['cartao', ['card']],
  ['lisbon TRAIN', ['train']],
  ['transp', ['train']],
  ['food 12', ['card']],
  ['c++ (', ['book']],
  ['猫', ['cat']],
  ['12', ['card', 'train']],
  ['12,8', ['card', 'train']],
  ['12.80', ['card']],
  ['€45', ['cat']],
  ['45,00 €', ['cat']],
  ['1.200', ['book']],
  ['1200', ['book']],
  ['2', ['book']],
  ['12th', []],
  ['ps45', []],
  ['.', []],
  ['€', []],
  ['  ', []],
])('matches %j', (query, expectedIds) => {
  const matches = searchExpenses(index, query, {
    symbol: '€',
    decimalSeparator: ',',
  });

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

it('matches an amount that is written with a symbol of letters', () => {
  const matches = searchExpenses(index, '45Kč', {
    symbol: 'Kč',
    decimalSeparator: ',',
  });

  expect(matches.map(({ id }) => id)).toEqual(['cat']);
});
