import { useState } from 'react';
import styled from 'styled-components/native';
import AmountField from '../../../components/fields/AmountField';
import Field from '../../../components/fields/Field';
import QuickAddChips from '../../../components/fields/QuickAddChips';
import type { FormValues } from '../../../components/fields/useFormValues';
import type { ItemValues } from '../../../domain/budget/itemForm';
import { spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';

const FIELD_LABELS = { plannedText: 'Planned', actualText: 'Actual' };
const FIELD_KEYS = ['plannedText', 'actualText'] as const;
/** The `textWidth` that two fields side by side need: for their frames, and per character. */
const FRAMES_TEXT_WIDTH = 170;
const CHARACTER_TEXT_WIDTH = 20;
const MIN_CHARACTER_COUNT = 5;

/** Planned and Actual, with quick-add chips for the one that had the focus last. */
export default function ItemAmountFields({
  form: { values, setValue },
}: {
  form: FormValues<ItemValues>;
}) {
  const { textWidth } = useLayout();
  const [activeKey, setActiveKey] = useState<(typeof FIELD_KEYS)[number]>(
    values.plannedText === '' && values.actualText === ''
      ? 'plannedText'
      : 'actualText',
  );
  const characterCount = Math.max(
    MIN_CHARACTER_COUNT,
    ...FIELD_KEYS.map(key => values[key].length),
  );
  const isStacked =
    textWidth < FRAMES_TEXT_WIDTH + characterCount * CHARACTER_TEXT_WIDTH;

  return (
    <>
      <Fields $isStacked={isStacked}>
        {FIELD_KEYS.map(key => (
          <AmountField
            key={key}
            label={FIELD_LABELS[key]}
            value={values[key]}
            onChangeText={text => setValue(key, text)}
            onFocus={() => setActiveKey(key)}
            style={!isStacked && { flex: 1 }}
          />
        ))}
      </Fields>
      <Field label={`Add to ${FIELD_LABELS[activeKey]}`}>
        <QuickAddChips
          value={values[activeKey]}
          onChangeText={text => setValue(activeKey, text)}
        />
      </Field>
    </>
  );
}

const Fields = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  gap: ${spacing.md}px;
`;
