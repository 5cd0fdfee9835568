import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import Field from '../../../components/fields/Field';
import TextField from '../../../components/fields/TextField';
import { getFieldError } from '../../../domain/fieldSchemas';
import { settingsSchema } from '../../../domain/settings/schemas';
import { spacing } from '../../../theme/tokens';

const LABEL = 'Custom symbol';

export default function CustomSymbolField({
  onSelect,
}: {
  onSelect: (symbol: string) => void;
}) {
  const [text, setText] = useState('');
  const symbol = text.trim();
  const error = getFieldError(settingsSchema.entries.currencySymbol, symbol);

  function applySymbol() {
    if (error === undefined) {
      onSelect(symbol);
    }
  }

  return (
    <Field label={LABEL} error={symbol === '' ? undefined : error}>
      <Row>
        <Input
          label={LABEL}
          isLabelHidden
          placeholder="Up to 4 characters"
          value={text}
          onChangeText={setText}
          onSubmitEditing={applySymbol}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Button
          label="Use"
          variant="tonal"
          isDisabled={error !== undefined}
          onPress={applySymbol}
        />
      </Row>
    </Field>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Input = styled(TextField)`
  flex: 1;
`;
