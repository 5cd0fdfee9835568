import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { parseAmount } from '../../utils/amountInput';
import AppText from '../display/AppText';
import TextField, { type TextFieldProps } from './TextField';

/** With these caps, the largest amount and the widest symbol fit on the narrowest phone. */
const MAX_SYMBOL_SCALE = 1.2;
const MAX_AMOUNT_SCALE = 1.35;

interface AmountFieldProps extends TextFieldProps {
  /** The text as typed. Convert with `formatAmountInput` and `parseAmount`. */
  value: string;
}

/** A text field on the decimal keypad that shows the currency symbol and its own parse error. */
export default function AmountField({
  error,
  placeholder = '0',
  ...fieldProps
}: AmountFieldProps) {
  const { symbol, isSymbolLeading, decimalSeparator } = useMoneyFormat();
  const symbolText = (
    <AppText aria-hidden color="onSurfaceVariant" maxScale={MAX_SYMBOL_SCALE}>
      {symbol}
    </AppText>
  );
  return (
    <TextField
      {...fieldProps}
      maxScale={MAX_AMOUNT_SCALE}
      inputMode="decimal"
      font={fieldProps.value === '' ? 'regular' : 'semibold'}
      placeholder={placeholder}
      error={parseAmount(fieldProps.value, decimalSeparator).error ?? error}
      leading={isSymbolLeading && symbolText}
      trailing={!isSymbolLeading && symbolText}
    />
  );
}
