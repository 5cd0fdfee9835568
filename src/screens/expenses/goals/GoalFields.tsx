import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import IconTile from '../../../components/display/IconTile';
import AmountField from '../../../components/fields/AmountField';
import Field from '../../../components/fields/Field';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { DEFAULT_MONTH } from '../../../domain/expenses/goals';
import { sizes, spacing } from '../../../theme/tokens';
import { estimateFigureWidth, typography } from '../../../theme/typography';
import type { StyledCategory } from '../categories/useStyledCategories';
import type { useGoalsForm } from './useGoalsForm';

/** Fits the largest amount and the field's padding, at a font scale of 1. */
const FIELD_WIDTH_WITHOUT_SYMBOL = 156;
/** A category's field moves under its name rather than leave it less than this. */
const MIN_NAME_WIDTH = 84;
/** The sheet's padding, the icon tile and the gaps of a row. */
const ROW_INSET = 2 * spacing.xl + sizes.tile + 2 * spacing.md;

interface GoalFieldsProps {
  form: ReturnType<typeof useGoalsForm>;
  /** A month key, or `DEFAULT_MONTH`. */
  month: string;
  categories: readonly StyledCategory[];
  autoFocus: boolean;
}

export default function GoalFields({
  form,
  month,
  categories,
  autoFocus,
}: GoalFieldsProps) {
  const sheetWidth = Math.min(useWindowDimensions().width, sizes.maxSheetWidth);
  const { fontScale } = useTheme();
  const symbolWidth =
    estimateFigureWidth(useMoneyFormat().symbol) * typography.body.fontSize;
  const fieldWidth = (FIELD_WIDTH_WITHOUT_SYMBOL + symbolWidth) * fontScale;
  const isStacked =
    sheetWidth - ROW_INSET - fieldWidth < MIN_NAME_WIDTH * fontScale;

  function getFieldProps(categoryId: string | null) {
    return {
      value: form.getText({ month, categoryId }),
      onChangeText: (text: string) => form.setText({ month, categoryId }, text),
      placeholder: form.getText({ month: DEFAULT_MONTH, categoryId }) || 'None',
    };
  }

  return (
    <>
      <AmountField
        {...getFieldProps(null)}
        label="Overall goal"
        autoFocus={autoFocus}
      />
      <Field label="By category">
        {categories.map(({ id, name, icon, color }) => (
          <Row key={id} $isStacked={isStacked}>
            <Subject>
              <IconTile icon={icon} color={color} />
              <Name font="medium">{name}</Name>
            </Subject>
            <AmountField
              {...getFieldProps(id)}
              label={`${name} goal`}
              isLabelHidden
              style={isStacked ? undefined : { width: fieldWidth }}
            />
          </Row>
        ))}
      </Field>
    </>
  );
}

const Row = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'stretch' : 'flex-start')};
  justify-content: space-between;
  column-gap: ${spacing.md}px;
`;

const Subject = styled.View`
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.button}px;
`;

const Name = styled(AppText)`
  flex-shrink: 1;
`;
