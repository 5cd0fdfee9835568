import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import Callout from '../../../components/display/Callout';
import type { FormValues } from '../../../components/fields/useFormValues';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import {
  createNextPayment,
  toItemDraft,
  type ItemValues,
} from '../../../domain/budget/itemForm';
import { isItemPaid } from '../../../domain/budget/payments';
import { MAX_PAYMENT_COUNT } from '../../../domain/budget/schemas';
import { spacing } from '../../../theme/tokens';
import { removeRecord, sumBy, upsertRecord } from '../../../utils/records';
import PaymentFields from './PaymentFields';

/** The item's deposits and instalments. Without any, it is a single button. */
export default function PaymentSchedule({
  form: { values, setValue },
}: {
  form: FormValues<ItemValues>;
}) {
  const { format, decimalSeparator } = useMoneyFormat();
  const [newPaymentId, setNewPaymentId] = useState<string>();
  const { payments } = values;
  const draft = toItemDraft(values, decimalSeparator);
  const scheduledAmount = sumBy(draft.payments, payment => payment.amount);
  const isFull = payments.length >= MAX_PAYMENT_COUNT;

  function addPayment() {
    const payment = createNextPayment(values, decimalSeparator);
    setNewPaymentId(payment.id);
    setValue('payments', [...payments, payment]);
  }

  function removePayment(paymentId: string) {
    // Without payments the `paid` flag applies again, and it must not turn the item paid.
    setValue('paid', values.paid && isItemPaid(draft));
    setValue('payments', removeRecord(payments, paymentId));
  }

  return (
    <Container>
      {payments.map((payment, index) => (
        <PaymentFields
          key={payment.id}
          payment={payment}
          ordinal={index + 1}
          isNew={payment.id === newPaymentId}
          onChange={changedPayment =>
            setValue('payments', upsertRecord(payments, changedPayment))
          }
          onRemove={() => removePayment(payment.id)}
        />
      ))}
      {scheduledAmount > 0 && scheduledAmount !== draft.actual && (
        <Callout icon={Info}>
          The payments add up to {format(scheduledAmount)}. Actual, which counts
          as spent, is {format(draft.actual)}.
        </Callout>
      )}
      <Button
        label={isFull ? `At most ${MAX_PAYMENT_COUNT} payments` : 'Add payment'}
        icon={CalendarPlus}
        variant="neutral"
        isCompact
        isDisabled={isFull}
        onPress={addPayment}
      />
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm}px;
`;
