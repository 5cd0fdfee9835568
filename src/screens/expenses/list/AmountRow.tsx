import type { PressableProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import IconTile from '../../../components/display/IconTile';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { sizes, spacing } from '../../../theme/tokens';
import { estimateFigureWidth, typography } from '../../../theme/typography';
import type { MinorUnits } from '../../../utils/money';
import type { StyledCategory } from '../categories/useStyledCategories';

const ROW_INSET = spacing.lg - spacing.xxs;
/** The amount moves to its own line rather than leave the title less than this, at a font scale of 1. */
const MIN_TITLE_WIDTH = 104;

interface AmountRowProps extends Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  category: StyledCategory;
  title: string;
  subtitle?: string;
  amount: MinorUnits;
  /** The width of the enclosing card. */
  width: number;
}

/** The row of an expense or a repeating expense. */
export default function AmountRow({
  category,
  title,
  subtitle,
  amount,
  width,
  ...pressableProps
}: AmountRowProps) {
  const { fontScale } = useTheme();
  const amountText = useMoneyFormat().formatExact(amount);
  const textWidth =
    width - 2 * (sizes.border + ROW_INSET) - sizes.tile - spacing.md;
  const amountWidth =
    estimateFigureWidth(amountText) * typography.itemTitle.fontSize;
  const isStacked = (amountWidth + MIN_TITLE_WIDTH) * fontScale > textWidth;
  const amountFigure = (
    <FittedText variant="itemTitle" align="right" width={textWidth}>
      {amountText}
    </FittedText>
  );
  return (
    <Target
      {...pressableProps}
      label={[title, subtitle, amountText].filter(Boolean).join(', ')}
    >
      <IconTile icon={category.icon} color={category.color} />
      <Texts>
        <AppText font="medium" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
        {isStacked && amountFigure}
      </Texts>
      {!isStacked && amountFigure}
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm + spacing.xxs}px ${ROW_INSET}px;
`;

const Texts = styled.View`
  flex: 1;
`;
