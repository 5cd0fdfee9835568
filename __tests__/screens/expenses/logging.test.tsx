import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  GestureStateManager,
  State,
  type PanGesture,
} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  enterText,
  getButton,
  renderExpenses,
} from '../../../test/expenseActions';
import { buildExpense, buildGoal } from '../../../test/factories';
import { listIds } from '../../../test/fixtures/storedData';
import {
  advanceTime,
  pickDate,
  readStoredData,
  relaunchApp,
  setAppStatus,
} from '../../../test/renderApp';

const lunch = buildExpense({ id: 'lunch', note: 'Lunch' });
const tram = buildExpense({
  id: 'tram',
  note: 'Tram',
  categoryId: 'transport',
});

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

function triggerRowAction(rowName: RegExp, actionName: string) {
  return fireEvent(getButton(rowName), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('a new expense', () => {
  it('acceptance: +20, +20 and +5 list 45 today at 4.5% of the goal, also after a relaunch', async () => {
    const { services, pressButtons } = await renderExpenses({
      goals: [buildGoal({ amount: 100_000 })],
    });

    await pressButtons('Add expense', '+20', '+20', '+5', 'Save');
    await relaunchApp(services, { initialTab: 'Expenses' });

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(getButton('Food, $45.00')).toBeOnTheScreen();
    expect(screen.getByText('4.5%')).toBeOnTheScreen();
    expect(
      screen.getByRole('progressbar', { name: 'All spending' }),
    ).toHaveAccessibilityValue({ text: '$45 / $1,000' });
  });

  it('disables Save for an amount that is zero or invalid', async () => {
    const { pressButtons } = await renderExpenses();
    await pressButtons('Add expense');
    expect(getButton('Save')).toBeDisabled();

    for (const [text, message] of [
      ['100000000', 'Enter an amount below 100 million'],
      ['-5', "An amount can't be negative"],
      ['1e3', 'Enter an amount in digits'],
      ['abc', 'Enter an amount in digits'],
      ['12.345', 'Use at most two decimals'],
    ] as const) {
      await enterText('Amount', text);
      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(getButton('Save')).toBeDisabled();
    }
  });

  it('disables the chips that would pass the maximum', async () => {
    const { pressButtons } = await renderExpenses();
    await pressButtons('Add expense');

    await enterText('Amount', '99,999,990.00');

    expect(getButton('+5')).toBeEnabled();
    expect(
      screen.getAllByRole('button', { name: /^\+/, disabled: true }),
    ).toHaveLength(4);
  });

  it('refuses a note that is too long, and keeps its text', async () => {
    const { pressButtons } = await renderExpenses();
    await pressButtons('Add expense', '+5');

    await enterText('Note', 'x'.repeat(201));

    expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('is stored once, in the last used category, when Save is pressed twice', async () => {
    const { user, services, pressButtons } = await renderExpenses({
      expenses: [tram],
    });
    await pressButtons('Add expense', '+5');
    const saveButton = getButton('Save');

    await user.press(saveButton);
    await user.press(saveButton);

    const { expenses } = await readStoredData(services);
    expect(expenses.filter(({ id }) => id !== 'tram')).toMatchObject([
      { amount: 500, categoryId: 'transport' },
    ]);
  });

  it('shows the month that it is saved into, with a way back', async () => {
    const { pressButtons } = await renderExpenses();
    await pressButtons('Add expense', '+5', 'Pick a date');
    await pickDate('2026-11-03');

    await pressButtons('Save');
    expect(screen.getByText('November 2026')).toBeOnTheScreen();
    expect(screen.getByText('Tue, Nov 3, 2026')).toBeOnTheScreen();

    await pressButtons(/Back to this month/);
    expect(screen.getByText('No expenses this month')).toBeOnTheScreen();
  });
});

describe('dates in São Paulo', () => {
  it('puts an expense at 22:00 on 30 September in September', async () => {
    const { services, pressButtons } = await renderExpenses(
      {},
      '2026-09-30T22:00:00-03:00',
    );

    await pressButtons('Add expense', '+20', 'Save');

    expect(screen.getByText('September 2026')).toBeOnTheScreen();
    expect(screen.getByText('$20')).toBeOnTheScreen();
    expect((await readStoredData(services)).expenses).toMatchObject([
      { date: '2026-09-30' },
    ]);
  });

  it('keeps the date of an expense that is opened and saved three times', async () => {
    const expense = { ...lunch, date: '2026-10-01' };
    const { services, pressButtons } = await renderExpenses(
      { expenses: [expense] },
      '2026-10-15T12:00:00-03:00',
    );

    await pressButtons(/^Lunch/, 'Save', /^Lunch/, 'Save', /^Lunch/, 'Save');

    expect((await readStoredData(services)).expenses).toEqual([expense]);
  });

  it('moves "Today" on while the app stays open past midnight', async () => {
    await renderExpenses({ expenses: [lunch] }, '2027-01-10T23:59:45-03:00');

    await advanceTime(30_000);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('moves the default date and the month on after midnight in the background', async () => {
    const { services, pressButtons } = await renderExpenses(
      {},
      '2027-01-31T23:00:00-03:00',
    );
    await pressButtons('Add expense', '+5');
    await setAppStatus('background');
    jest.setSystemTime(new Date('2027-02-01T08:00:00-03:00'));
    await setAppStatus('active');

    await pressButtons('Save');

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
    expect((await readStoredData(services)).expenses).toMatchObject([
      { date: '2027-02-01' },
    ]);
  });

  it('follows 31 January with February', async () => {
    const { pressButtons } = await renderExpenses(
      {},
      '2027-01-31T12:00:00-03:00',
    );

    await pressButtons('Next month');

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });
});

describe('an existing expense', () => {
  it('is edited in place', async () => {
    const { services, pressButtons } = await renderExpenses({
      expenses: [lunch],
    });
    await triggerRowAction(/^Lunch/, 'Edit');

    await enterText('Amount', '4,20');
    await pressButtons('Bills', 'Yesterday', 'Save');

    expect((await readStoredData(services)).expenses).toEqual([
      { ...lunch, amount: 420, categoryId: 'bills', date: '2027-01-09' },
    ]);
  });

  it('is added again for today and stays unchanged', async () => {
    const original = { ...lunch, date: '2027-01-02' };
    const { services, pressButtons } = await renderExpenses({
      expenses: [original],
    });

    await pressButtons(/^Lunch/, 'Add again for today');

    const { expenses } = await readStoredData(services);
    expect(expenses).toContainEqual(original);
    expect(expenses.filter(({ id }) => id !== 'lunch')).toMatchObject([
      { note: 'Lunch', amount: 4500, date: '2027-01-10' },
    ]);
  });

  it('acceptance: returns with the same id after Undo within 5 s', async () => {
    const { services, pressButtons } = await renderExpenses({
      expenses: [lunch],
    });
    await pressButtons(/^Lunch/, 'Delete');
    expect((await readStoredData(services)).expenses).toEqual([]);

    await advanceTime(4500);
    await pressButtons('Undo');

    expect(getButton(/^Lunch/)).toBeOnTheScreen();
    expect((await readStoredData(services)).expenses).toEqual([lunch]);
  });

  it('returns together with another that was deleted within 5 s', async () => {
    const { services, pressButtons } = await renderExpenses({
      expenses: [lunch, tram],
    });
    await triggerRowAction(/^Lunch/, 'Delete');
    await triggerRowAction(/^Tram/, 'Delete');
    expect(screen.getByText('2 expenses deleted')).toBeOnTheScreen();

    await pressButtons('Undo');

    expect(listIds((await readStoredData(services)).expenses)).toEqual([
      'lunch',
      'tram',
    ]);
  });

  it('cannot be restored after 5 s', async () => {
    await renderExpenses({ expenses: [lunch] });
    await triggerRowAction(/^Lunch/, 'Delete');

    await advanceTime(5000);

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});

describe('dragging a row', () => {
  /** Stands in for the native recogniser: it reports the touches, and pans only if the row activates. */
  async function dragRow(deltaX: number, deltaY: number) {
    const activate = jest.spyOn(GestureStateManager, 'activate');
    const fail = jest.spyOn(GestureStateManager, 'fail');
    activate.mockClear().mockImplementation();
    fail.mockClear().mockImplementation();
    const gesture = getByGestureTestId('swipe-row') as PanGesture;
    for (let step = 0; step <= 20; step++) {
      const x = (deltaX * step) / 20;
      const y = (deltaY * step) / 20;
      const touches = [{ id: 0, x, y, absoluteX: x, absoluteY: y }];
      gesture.config[step === 0 ? 'onTouchesDown' : 'onTouchesMove']?.({
        handlerTag: gesture.handlerTag,
        state: State.BEGAN,
        eventType: step === 0 ? 1 : 2,
        pointerType: 0,
        numberOfTouches: 1,
        allTouches: touches,
        changedTouches: touches,
      });
    }
    if (activate.mock.calls.length > 0) {
      await act(() =>
        fireGestureHandler(gesture, [
          { state: State.ACTIVE, translationX: 0 },
          { translationX: deltaX },
          { state: State.END, velocityX: 0 },
        ]),
      );
    }
    await advanceTime(300);
    await advanceTime(300);
    return { isLeftToList: fail.mock.calls.length > 0 };
  }

  it('acceptance: leaves a mostly downward drag to the list, and shows no actions', async () => {
    await renderExpenses({ expenses: [lunch] });

    expect(await dragRow(-40, 120)).toEqual({ isLeftToList: true });
    expect(queryButton('Delete')).not.toBeOnTheScreen();
  });

  it('acceptance: shows Edit and Delete after a clear left swipe', async () => {
    const { pressButtons } = await renderExpenses({ expenses: [lunch] });

    await dragRow(-140, 10);

    expect(getButton('Edit')).toBeOnTheScreen();
    await pressButtons('Delete');
    expect(screen.getByText('Expense deleted')).toBeOnTheScreen();
  });

  it('closes again after a short swipe', async () => {
    await renderExpenses({ expenses: [lunch] });

    await dragRow(-30, 0);

    expect(queryButton('Delete')).not.toBeOnTheScreen();
  });
});
