import { useState } from 'react';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useStoreApi } from '../../../context/StoreContext';
import { findGoal, type GoalChange } from '../../../domain/expenses/goals';
import { formatAmountInput, parseAmount } from '../../../utils/amountInput';

type GoalKey = Omit<GoalChange, 'amount'>;

function isSameGoal(left: GoalKey, right: GoalKey): boolean {
  return left.month === right.month && left.categoryId === right.categoryId;
}

/** Holds the edits of the goal fields, for every month and for one month at once. */
export function useGoalsForm() {
  const { decimalSeparator } = useMoneyFormat();
  const store = useStoreApi();
  const [goals] = useState(() => store.getState().goals);
  const [edits, setEdits] = useState<(GoalKey & { text: string })[]>([]);

  function getStoredText({ month, categoryId }: GoalKey): string {
    const amount = findGoal(goals, month, categoryId)?.amount ?? 0;
    return formatAmountInput(amount, decimalSeparator);
  }

  function getText(key: GoalKey): string {
    return (
      edits.find(edit => isSameGoal(edit, key))?.text ?? getStoredText(key)
    );
  }

  function setText(key: GoalKey, text: string): void {
    setEdits(current => [
      ...current.filter(edit => !isSameGoal(edit, key)),
      ...(text === getStoredText(key) ? [] : [{ ...key, text }]),
    ]);
  }

  const changes: GoalChange[] = [];
  const invalidMonths: string[] = [];
  for (const { text, ...key } of edits) {
    const { amount } = parseAmount(text, decimalSeparator);
    if (amount === undefined) {
      invalidMonths.push(key.month);
    } else {
      changes.push({ ...key, amount });
    }
  }

  return {
    getText,
    setText,
    changes,
    invalidMonths,
    isDirty: edits.length > 0,
  };
}
