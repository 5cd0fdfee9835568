import { useRef } from 'react';
import { useWindowDimensions, type TextInputInstance } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import AppTextInput from '../../../components/fields/AppTextInput';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { sizes, spacing } from '../../../theme/tokens';
import { estimateFigureWidth, typography } from '../../../theme/typography';

const PLACEHOLDER = '0';
const SYMBOL_SCALE = 0.6;
/** Longer text, which is never a valid amount, scrolls inside the input. */
const MIN_SCALE = 0.4;
const CARET_WIDTH = spacing.sm;
const SHEET_INSET = spacing.xl + spacing.sm;

interface AmountEntryProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  autoFocus: boolean;
}

/** The large, centred amount of the expense sheet. It scales down as the amount grows. */
export default function AmountEntry({
  error,
  ...inputProps
}: AmountEntryProps) {
  const { fontScale } = useTheme();
  const { symbol, isSymbolLeading } = useMoneyFormat();
  const window = useWindowDimensions();
  const inputRef = useRef<TextInputInstance>(null);

  const { fontSize, lineHeight } = typography.amountEntry;
  const availableWidth =
    Math.min(window.width, sizes.maxSheetWidth) - 2 * SHEET_INSET;
  const textWidth =
    estimateFigureWidth(inputProps.value || PLACEHOLDER) * fontSize;
  const symbolWidth = estimateFigureWidth(symbol) * fontSize * SYMBOL_SCALE;
  const fittingScale = availableWidth / (textWidth + symbolWidth);
  const scale = Math.max(MIN_SCALE, Math.min(1, fittingScale));

  return (
    <Container
      accessible={false}
      focusable={false}
      onPress={() => inputRef.current?.focus()}
    >
      <Figure $isSymbolLeading={isSymbolLeading}>
        <AppText
          aria-hidden
          variant="amountEntry"
          color="onSurfaceVariant"
          maxScale={SYMBOL_SCALE * scale}
        >
          {symbol}
        </AppText>
        <Input
          {...inputProps}
          ref={inputRef}
          label="Amount"
          variant="amountEntry"
          inputMode="decimal"
          placeholder={PLACEHOLDER}
          style={{
            width: textWidth * scale + CARET_WIDTH,
            height: lineHeight,
            // The system multiplies the size by `fontScale`, and this text is already large.
            fontSize: (fontSize * scale) / fontScale,
            fontVariant: ['tabular-nums'],
            letterSpacing: 0,
            textAlign: isSymbolLeading ? 'left' : 'right',
          }}
        />
      </Figure>
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
          align="center"
        >
          {error}
        </AppText>
      )}
    </Container>
  );
}

const Container = styled.Pressable`
  gap: ${spacing.xs}px;
`;

const Figure = styled.View<{ $isSymbolLeading: boolean }>`
  flex-direction: ${({ $isSymbolLeading }) =>
    $isSymbolLeading ? 'row' : 'row-reverse'};
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
`;

const Input = styled(AppTextInput)`
  flex-shrink: 1;
  min-width: ${sizes.touchTarget}px;
`;
