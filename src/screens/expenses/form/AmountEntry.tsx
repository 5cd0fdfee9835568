import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import AppTextInput from '../../../components/fields/AppTextInput';
import FieldError from '../../../components/fields/FieldError';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { sizes, spacing } from '../../../theme/tokens';
import { estimateFigureWidth, typography } from '../../../theme/typography';

const PLACEHOLDER = '0';
const SYMBOL_SCALE = 0.6;
/** Longer text, which is never a valid amount, scrolls inside the input. */
const MIN_SCALE = 0.3;
/** Keeps the figure clear of the sheet's padding, with room for the caret. */
const SHEET_INSET = spacing.xl + spacing.sm;

interface AmountEntryProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  autoFocus: boolean;
}

/**
 * The large amount of the expense sheet, which scales down as it grows. The input spans the
 * sheet, so that a tap anywhere on the line focuses it; padding centres it with the symbol.
 */
export default function AmountEntry({
  error,
  ...inputProps
}: AmountEntryProps) {
  const { symbol, isSymbolLeading } = useMoneyFormat();
  const sheetWidth = Math.min(useWindowDimensions().width, sizes.maxSheetWidth);

  const { fontSize } = typography.amountEntry;
  const availableWidth = sheetWidth - 2 * SHEET_INSET;
  const textWidth =
    estimateFigureWidth(inputProps.value || PLACEHOLDER) * fontSize;
  const symbolWidth = estimateFigureWidth(symbol) * fontSize * SYMBOL_SCALE;
  const figureWidth = textWidth + spacing.sm + symbolWidth;
  const scale = Math.max(MIN_SCALE, Math.min(1, availableWidth / figureWidth));
  const margin = Math.max(0, (availableWidth - figureWidth * scale) / 2);
  const padding = spacing.sm + margin + (symbolWidth + spacing.xs) * scale;

  return (
    <View>
      <View>
        <SymbolFrame
          aria-hidden
          style={{
            [isSymbolLeading ? 'left' : 'right']: spacing.sm + margin,
            minWidth: symbolWidth * scale,
            alignItems: isSymbolLeading ? 'flex-end' : 'flex-start',
          }}
        >
          <AppText
            variant="amountEntry"
            color="onSurfaceVariant"
            maxScale={SYMBOL_SCALE * scale}
          >
            {symbol}
          </AppText>
        </SymbolFrame>
        <Input
          {...inputProps}
          label="Amount"
          variant="amountEntry"
          maxScale={scale}
          inputMode="decimal"
          placeholder={PLACEHOLDER}
          style={{
            [isSymbolLeading ? 'paddingLeft' : 'paddingRight']: padding,
            textAlign: isSymbolLeading ? 'left' : 'right',
            fontVariant: ['tabular-nums'],
            letterSpacing: 0,
          }}
        />
      </View>
      {error !== undefined && <FieldError align="center">{error}</FieldError>}
    </View>
  );
}

const SymbolFrame = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  justify-content: center;
  pointer-events: none;
`;

const Input = styled(AppTextInput)`
  height: ${typography.amountEntry.lineHeight}px;
`;
