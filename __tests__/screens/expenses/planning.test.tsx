import { screen } from '@testing-library/react-native';
import {
  enterText,
  getButton,
  renderExpenses,
} from '../../../test/expenseActions';
import {
  buildExpense,
  buildExpenseCategory,
  buildGoal,
  buildRecurringExpense,
} from '../../../test/factories';
import { pickDate, readStoredData, relaunchApp } from '../../../test/renderApp';

function getRing(name: string) {
  return screen.getByRole('progressbar', { name });
}

describe('goals', () => {
  it('shows the total and no percentage until a goal is set', async () => {
    const { pressButtons } = await renderExpenses({
      expenses: [buildExpense()],
    });
    expect(screen.getByText('$45')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();

    await pressButtons('Set a goal');
    await enterText('Overall goal', '265');
    await enterText('Food goal', '40');
    await pressButtons('Save');

    expect(screen.getByText('17%')).toBeOnTheScreen();
    expect(
      screen.getByText('$10 a day for the 22 days left'),
    ).toBeOnTheScreen();
    expect(getRing('Food')).toHaveAccessibilityValue({
      text: '$45 Over by $5',
    });
  });

  it('overrides the usual goal in one month only', async () => {
    const { user, pressButtons } = await renderExpenses({
      goals: [buildGoal()],
    });
    await pressButtons('Goals');
    await user.press(screen.getByRole('radio', { name: 'Only January' }));
    await enterText('Overall goal', '500');

    await pressButtons('Save');
    expect(getRing('All spending')).toHaveAccessibilityValue({
      text: '$0 / $500',
    });

    await pressButtons('Next month');
    expect(getRing('All spending')).toHaveAccessibilityValue({
      text: '$0 / $1,000',
    });
    expect(screen.queryByText(/a day/)).not.toBeOnTheScreen();
  });

  it("returns to the usual goal when the month's goals are cleared", async () => {
    const usualGoal = buildGoal();
    const { services, pressButtons } = await renderExpenses({
      goals: [usualGoal, buildGoal({ month: '2027-01', amount: 500 })],
    });

    await pressButtons('Goals', 'Clear these goals', 'Save');

    expect((await readStoredData(services)).goals).toEqual([usualGoal]);
  });

  it('names the hidden choice whose invalid amount disables Save', async () => {
    const { user, pressButtons } = await renderExpenses();
    await pressButtons('Goals');
    await enterText('Overall goal', 'abc');

    await user.press(screen.getByRole('radio', { name: 'Only January' }));

    expect(getButton('Save')).toBeDisabled();
    expect(
      screen.getByText('An amount under “Every month” needs correcting.'),
    ).toBeOnTheScreen();
  });

  it('shows the goals beyond the rings on request', async () => {
    const expenseCategories = [...'ABCDEF'].map(name =>
      buildExpenseCategory({ id: name, name }),
    );
    const { pressButtons } = await renderExpenses({
      expenseCategories,
      goals: expenseCategories.map(({ id }) => buildGoal({ categoryId: id })),
    });

    await pressButtons('Show all goals');

    expect(getRing('F')).toHaveAccessibilityValue({ text: '$0 / $1,000' });
  });

  it.each([
    [
      112_000,
      '2027-01-10',
      '$10 a day for the 22 days left, after $900 of repeating expenses',
    ],
    [
      50_000,
      '2027-01-10',
      'Nothing left to spend this month, after $900 of repeating expenses',
    ],
    [100_000, '2027-01-31', '$100 left for today'],
  ])(
    'counts rent in the allowance of a goal of %i on %s',
    async (amount, today, expectedText) => {
      const rent = buildRecurringExpense({ startDate: '2027-01-20' });

      await renderExpenses(
        { goals: [buildGoal({ amount })], recurringExpenses: [rent] },
        `${today}T12:00:00-03:00`,
      );

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('categories', () => {
  it('creates one from the expense sheet and selects it', async () => {
    const { user, services, pressButtons } = await renderExpenses();
    await pressButtons('Add expense', '+5', 'New category');
    await enterText('Name', 'Cat');
    await user.press(screen.getByRole('radio', { name: 'Pets' }));

    await pressButtons('Save', 'Save');

    expect(getButton('Cat, $5.00')).toBeOnTheScreen();
    expect((await readStoredData(services)).expenseCategories).toContainEqual(
      expect.objectContaining({ name: 'Cat', icon: 'paw-print' }),
    );
  });

  it('ends the offer to undo a deletion before it deletes the emptied category', async () => {
    const { user, pressButtons } = await renderExpenses({
      expenses: [buildExpense({ note: 'Tea' })],
    });
    await pressButtons('Tea, Food, $45.00', 'Delete');
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await pressButtons('Expense categories', 'Food');
    expect(getButton('Undo')).toBeOnTheScreen();

    await pressButtons('Delete');

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('offers the tenth and later ones behind a chip', async () => {
    const { pressButtons } = await renderExpenses({
      expenseCategories: [...'ABCDEFGHIJK'].map(name =>
        buildExpenseCategory({ name }),
      ),
    });

    await pressButtons('Add expense', '+5', '2 more', 'K', 'Save');

    expect(getButton('K, $5.00')).toBeOnTheScreen();
  });

  it('renames one, but not to the name of another', async () => {
    const { pressButtons } = await renderExpenses();
    await pressButtons('Categories', 'Food');
    await enterText('Name', 'bills');
    expect(getButton('Save')).toBeDisabled();

    await enterText('Name', 'Meals');
    await pressButtons('Save');

    expect(getButton('Meals')).toBeOnTheScreen();
  });

  it('asks where to move the expenses of a deleted one', async () => {
    const { services, pressButtons } = await renderExpenses({
      expenses: [buildExpense()],
      goals: [buildGoal({ categoryId: 'food' })],
    });
    await pressButtons('Categories', 'Food', 'Delete');
    expect(
      screen.getByText('“Food” has 1 expense. Its goals will be removed.'),
    ).toBeOnTheScreen();

    await pressButtons('Other', 'Move and delete');

    expect(await readStoredData(services)).toMatchObject({
      expenses: [{ categoryId: 'other' }],
      goals: [],
    });
  });

  it('deletes an unused one, but never the last', async () => {
    const { pressButtons } = await renderExpenses({
      expenseCategories: [
        buildExpenseCategory({ name: 'Gym' }),
        buildExpenseCategory({ name: 'Pets', icon: 'unknown-icon' }),
      ],
    });

    await pressButtons('Categories', 'Gym', 'Delete', 'Delete', 'Pets');

    expect(
      screen.getByText(/last category can't be deleted/),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Delete' }),
    ).not.toBeOnTheScreen();
  });
});

describe('repeating expenses', () => {
  const rent = buildRecurringExpense({ id: 'rent' });

  it('repeats monthly from 30 January on 28 February, 30 March and 30 April', async () => {
    const { services, pressButtons } = await renderExpenses(
      {},
      '2027-01-30T12:00:00-03:00',
    );
    await pressButtons(
      'Repeating expenses',
      'Add repeating expense',
      '+50',
      'Save',
    );

    await relaunchApp(services, { now: '2027-05-02T12:00:00-03:00' });

    const { expenses } = await readStoredData(services);
    expect(expenses.map(({ date }) => date).sort()).toEqual([
      '2027-01-30',
      '2027-02-28',
      '2027-03-30',
      '2027-04-30',
    ]);
  });

  it.each([
    ['Add', 3],
    ['Skip', 1],
  ])(
    'asks about past repeats, and %s leaves %i expenses',
    async (answer, expectedCount) => {
      const { services, pressButtons } = await renderExpenses();
      await pressButtons('Add expense', '+10', 'Weekly', 'Pick a date');
      await pickDate('2026-12-21');
      await pressButtons('Save');
      expect(
        screen.getByText(
          /2 more expenses from Dec 28, 2026 until today, \$20 in all/,
        ),
      ).toBeOnTheScreen();

      await pressButtons(answer);

      const { expenses, recurringExpenses } = await readStoredData(services);
      expect(expenses).toHaveLength(expectedCount);
      expect(recurringExpenses).toMatchObject([
        { generatedThrough: '2027-01-10' },
      ]);
    },
  );

  it('offers no second rule for an occurrence', async () => {
    const { pressButtons } = await renderExpenses(
      { recurringExpenses: [rent] },
      '2027-02-01T12:00:00-03:00',
    );

    await pressButtons(/^Rent/);

    expect(screen.getByText(/^Repeats monthly/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Weekly' }),
    ).not.toBeOnTheScreen();
  });

  it('edits a rule from a next date that must be after today', async () => {
    const { pressButtons } = await renderExpenses({
      recurringExpenses: [rent],
    });
    await pressButtons('Repeating expenses', /^Rent/, '+50', 'Yearly', 'Feb 1');
    await pickDate('2027-01-05');
    expect(screen.getByText('Pick a date after Jan 10')).toBeOnTheScreen();

    await pickDate('2027-03-05');
    await pressButtons('Save');

    expect(getButton('Rent, Yearly · next Mar 5, $950.00')).toBeOnTheScreen();
  });

  it('stops a rule and keeps its expenses', async () => {
    const { services, pressButtons } = await renderExpenses(
      { recurringExpenses: [rent] },
      '2027-02-01T12:00:00-03:00',
    );

    await pressButtons('Repeating expenses', /^Rent/, 'Stop repeating', 'Stop');

    expect(screen.getByText('Nothing repeats yet')).toBeOnTheScreen();
    expect((await readStoredData(services)).expenses).toHaveLength(1);
  });
});

describe('search and insights', () => {
  const expenses = [
    buildExpense({ note: 'Café', amount: 420 }),
    buildExpense({ note: 'cafe', amount: 380, date: '2026-12-02' }),
    buildExpense({ amount: 900, categoryId: 'bills', date: '2026-12-20' }),
  ];

  it('totals the matches of every month', async () => {
    const { pressButtons } = await renderExpenses({ expenses });
    await pressButtons('Search');

    await enterText('Search expenses', 'CAFE');

    expect(screen.getByText('Total of 2 matches')).toBeOnTheScreen();
    expect(screen.getByText('$8.00')).toBeOnTheScreen();
  });

  it('suggests categories when nothing matches', async () => {
    const { pressButtons } = await renderExpenses({ expenses });
    await pressButtons('Search');
    await enterText('Search expenses', 'zzz');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressButtons('Bills');

    expect(getButton('Bills, $9.00')).toBeOnTheScreen();
  });

  it('states the values of every chart in text', async () => {
    const { pressButtons } = await renderExpenses({
      expenses,
      goals: [buildGoal()],
    });

    await pressButtons('Insights');

    expect(
      screen.getByText('$0.40 more than by this day in December'),
    ).toBeOnTheScreen();
    for (const name of [
      'Running total: Jan $4.20, Dec $12.80, Goal $1,000',
      'Food: $4.20, 100%',
      /November 2026 \$0, December 2026 \$12.80, January 2027 \$4.20$/,
    ]) {
      expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    }
  });

  it('offers to log an expense when there is nothing to chart', async () => {
    const { pressButtons } = await renderExpenses();

    await pressButtons('Insights', 'Log an expense', '+5', 'Save');

    expect(screen.getByText('Last 12 months')).toBeOnTheScreen();
  });
});
