import styled from 'styled-components/native';
import Toggle from '../../../components/controls/Toggle';
import FittedText from '../../../components/display/FittedText';
import type { FormValues } from '../../../components/fields/useFormValues';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import {
  getToggledPayments,
  toItemDraft,
  type ItemValues,
} from '../../../domain/budget/itemForm';
import { isItemPaid } from '../../../domain/budget/payments';
import { spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { describeExcess } from '../../../utils/excess';

/** The Paid switch, beside how far Actual exceeds Planned. */
export default function PaidField({
  form: { values, setValue },
}: {
  form: FormValues<ItemValues>;
}) {
  const { format, decimalSeparator } = useMoneyFormat();
  const width = useLayout().contentWidth - spacing.sm;
  const draft = toItemDraft(values, decimalSeparator);
  const excessText = describeExcess(draft.actual, draft.planned, format);

  function setPaid(paid: boolean) {
    setValue('paid', paid);
    if (values.payments.length > 0) {
      setValue('payments', getToggledPayments(values, paid, decimalSeparator));
    }
  }

  return (
    <Row>
      <Toggle label="Paid" isOn={isItemPaid(draft)} onChange={setPaid} />
      {excessText !== undefined && (
        <FittedText
          variant="secondary"
          font="medium"
          color="error"
          width={width}
        >
          {excessText}
        </FittedText>
      )}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${spacing.md}px;
`;
