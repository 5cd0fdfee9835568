import { useState } from 'react';
import AmountField from '../../../components/fields/AmountField';
import QuickAddChips from '../../../components/fields/QuickAddChips';
import Sheet from '../../../components/overlays/Sheet';

export default function ExpenseSheet() {
  const [amountText, setAmountText] = useState('');
  return (
    <Sheet title="New expense" isDirty={amountText !== ''}>
      <AmountField
        label="Amount"
        value={amountText}
        onChangeText={setAmountText}
        autoFocus
      />
      <QuickAddChips value={amountText} onChangeText={setAmountText} />
    </Sheet>
  );
}
