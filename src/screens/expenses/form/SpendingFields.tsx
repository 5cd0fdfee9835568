import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { PropsWithChildren } from 'react';
import AppIcon from '../../../components/display/AppIcon';
import QuickAddChips from '../../../components/fields/QuickAddChips';
import TextField from '../../../components/fields/TextField';
import AmountEntry from './AmountEntry';
import CategoryField from './CategoryField';
import type { SpendingForm } from './useSpendingForm';

interface SpendingFieldsProps {
  form: SpendingForm;
  autoFocus?: boolean;
}

/** The amount, category and note. `children` is the date field, which precedes the note. */
export default function SpendingFields({
  form: { values, setValue, amountError, noteError },
  autoFocus = false,
  children,
}: PropsWithChildren<SpendingFieldsProps>) {
  const setAmountText = (text: string) => setValue('amountText', text);
  return (
    <>
      <AmountEntry
        value={values.amountText}
        onChangeText={setAmountText}
        error={amountError}
        autoFocus={autoFocus}
      />
      <QuickAddChips value={values.amountText} onChangeText={setAmountText} />
      <CategoryField
        categoryId={values.categoryId}
        onChange={categoryId => setValue('categoryId', categoryId)}
      />
      {children}
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Note (optional)"
        leading={<AppIcon icon={TextAlignStart} />}
        value={values.note}
        onChangeText={note => setValue('note', note)}
        error={noteError}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
    </>
  );
}
