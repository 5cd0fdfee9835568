import Trash from 'lucide-react-native/icons/trash';
import styled from 'styled-components/native';
import IconButton from '../../../components/controls/IconButton';
import Toggle from '../../../components/controls/Toggle';
import AmountField from '../../../components/fields/AmountField';
import DateField from '../../../components/fields/DateField';
import Card from '../../../components/layout/Card';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import {
  getPaymentError,
  type PaymentValues,
} from '../../../domain/budget/itemForm';
import { spacing } from '../../../theme/tokens';

const DATE_PRESETS = [{ label: 'No due date', date: null }];

interface PaymentFieldsProps {
  payment: PaymentValues;
  /** The 1-based index in the schedule. */
  ordinal: number;
  isNew: boolean;
  onChange: (payment: PaymentValues) => void;
  onRemove: () => void;
}

export default function PaymentFields({
  payment,
  ordinal,
  isNew,
  onChange,
  onRemove,
}: PaymentFieldsProps) {
  const { decimalSeparator } = useMoneyFormat();
  const today = useAppStore(state => state.today);
  return (
    <Panel>
      <AmountField
        label={`Payment ${ordinal}`}
        value={payment.amountText}
        onChangeText={amountText => onChange({ ...payment, amountText })}
        error={getPaymentError(payment, decimalSeparator)}
        autoFocus={isNew}
        selectTextOnFocus={isNew}
      />
      <DateField
        label="Due"
        value={payment.dueDate}
        onChange={dueDate => onChange({ ...payment, dueDate })}
        presets={DATE_PRESETS}
        today={today}
      />
      <Actions>
        <ToggleFrame>
          <Toggle
            label="Paid"
            accessibilityLabel={`Payment ${ordinal} paid`}
            isOn={payment.paid}
            onChange={paid => onChange({ ...payment, paid })}
          />
        </ToggleFrame>
        <IconButton
          label={`Remove payment ${ordinal}`}
          icon={Trash}
          onPress={onRemove}
        />
      </Actions>
    </Panel>
  );
}

const Panel = styled(Card)`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.md}px ${spacing.xs}px;
`;

const Actions = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

const ToggleFrame = styled.View`
  flex-shrink: 1;
`;
