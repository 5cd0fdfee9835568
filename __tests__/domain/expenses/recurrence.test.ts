import {
  addDueOccurrences,
  applyRuleChanges,
  createRule,
  findRuleOfExpense,
  getAverageMonthlyCost,
  getNextDate,
  sortByNextDate,
  sumUpcomingOccurrences,
} from '../../../src/domain/expenses/recurrence';
import { buildExpense, buildRecurringExpense } from '../../../test/factories';

const rent = buildRecurringExpense({ id: 'rent' });

describe('addDueOccurrences', () => {
  it('creates an expense with a derived id for each due date', () => {
    const data = { expenses: [], recurringExpenses: [rent] };

    expect(addDueOccurrences(data, '2027-03-01')).toMatchObject({
      expenses: [
        {
          id: 'rent@2027-02-01',
          date: '2027-02-01',
          amount: 90_000,
          note: 'Rent',
        },
        { id: 'rent@2027-03-01', date: '2027-03-01', categoryId: 'bills' },
      ],
      recurringExpenses: [{ generatedThrough: '2027-03-01' }],
    });
  });

  it.each(['2027-01-31', '2026-06-01'])('changes nothing on %s', today => {
    const data = { expenses: [], recurringExpenses: [rent] };

    expect(addDueOccurrences(data, today)).toBe(data);
  });

  it('keeps an occurrence that exists already', () => {
    const edited = buildExpense({ id: 'rent@2027-02-01', amount: 1 });
    const data = { expenses: [edited], recurringExpenses: [rent] };

    expect(addDueOccurrences(data, '2027-02-10').expenses).toEqual([edited]);
  });

  it('catches up at most ten years', () => {
    const rule = buildRecurringExpense({
      startDate: '1900-01-01',
      generatedThrough: '1900-01-01',
    });
    const data = { expenses: [], recurringExpenses: [rule] };

    expect(addDueOccurrences(data, '2027-01-10').expenses).toHaveLength(120);
  });
});

it('adds no second copy of later occurrences when a stopped rule restarts from an earlier one', () => {
  const february = buildExpense({ id: 'rent@2027-02-01', date: '2027-02-01' });
  const march = buildExpense({ id: 'rent@2027-03-01', date: '2027-03-01' });
  const data = {
    expenses: [february, march],
    recurringExpenses: [createRule(february, 'monthly')],
  };

  const { expenses } = addDueOccurrences(data, '2027-04-10');

  expect(expenses.map(({ date }) => date)).toEqual([
    '2027-02-01',
    '2027-03-01',
    '2027-04-01',
  ]);
});

describe('applyRuleChanges', () => {
  const rule = buildRecurringExpense({
    startDate: '2027-01-31',
    generatedThrough: '2027-02-10',
  });
  const changes = {
    amount: 95_000,
    categoryId: 'bills',
    note: 'Rent',
    frequency: 'monthly',
    nextDate: '2027-02-28',
  } as const;

  it('keeps the anchor day when only the amount changes', () => {
    expect(applyRuleChanges(rule, changes)).toEqual({
      ...rule,
      amount: 95_000,
    });
  });

  it.each([
    [{ frequency: 'weekly' }, '2027-02-28'],
    [{ nextDate: '2027-06-15' }, '2027-06-15'],
  ] as const)(
    'adds nothing before the next date after %j',
    (change, expectedDate) => {
      expect(
        getNextDate(applyRuleChanges(rule, { ...changes, ...change })),
      ).toBe(expectedDate);
    },
  );
});

it.each([
  ['rent', rent],
  ['rent@2027-02-01', rent],
  ['rental', undefined],
])('finds the rule of the expense %s', (expenseId, expectedRule) => {
  expect(findRuleOfExpense([rent], expenseId)).toBe(expectedRule);
});

describe('with a monthly, a weekly and a yearly rule', () => {
  const rules = [
    rent,
    buildRecurringExpense({
      id: 'class',
      frequency: 'weekly',
      amount: 1200,
      startDate: '2027-01-03',
      generatedThrough: '2027-01-10',
    }),
    buildRecurringExpense({
      id: 'insurance',
      frequency: 'yearly',
      amount: 24_000,
      startDate: '2027-01-20',
      generatedThrough: '2027-01-20',
    }),
  ];

  it('totals the occurrences of this month that are not yet expenses', () => {
    expect(sumUpcomingOccurrences(rules, '2027-01-10')).toBe(3600);
  });

  it('averages their cost per month', () => {
    expect(getAverageMonthlyCost(rules)).toBe(97_200);
  });

  it('sorts them by next date', () => {
    expect(sortByNextDate(rules).map(({ id }) => id)).toEqual([
      'class',
      'rent',
      'insurance',
    ]);
  });
});
