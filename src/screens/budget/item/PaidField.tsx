import styled from 'styled-components/native';
import Toggle from '../../../components/controls/Toggle';
import AppText from '../../../components/display/AppText';
import type { FormValues } from '../../../components/fields/useFormValues';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import {
  getToggledPayments,
  toItemDraft,
  type ItemValues,
} from '../../../domain/budget/itemForm';
import { getExcess } from '../../../domain/budget/overview';
import { isItemPaid } from '../../../domain/budget/payments';
import { spacing } from '../../../theme/tokens';

/** The Paid switch, beside how far Actual exceeds Planned. */
export default function PaidField({
  form: { values, setValue },
}: {
  form: FormValues<ItemValues>;
}) {
  const { format, decimalSeparator } = useMoneyFormat();
  const draft = toItemDraft(values, decimalSeparator);
  const excess = getExcess(draft.actual, draft.planned);

  function setPaid(paid: boolean) {
    setValue('paid', paid);
    if (values.payments.length > 0) {
      setValue('payments', getToggledPayments(values, paid, decimalSeparator));
    }
  }

  return (
    <Row>
      <Toggle label="Paid" isOn={isItemPaid(draft)} onChange={setPaid} />
      {excess > 0 && (
        <Warning variant="secondary" font="medium" color="error">
          Over by {format(excess)}
        </Warning>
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

const Warning = styled(AppText)`
  flex-shrink: 1;
`;
