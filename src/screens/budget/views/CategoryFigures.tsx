import styled, { useTheme } from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import ColorDot from '../../../components/display/ColorDot';
import FittedText from '../../../components/display/FittedText';
import ProgressBar from '../../../components/display/ProgressBar';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { CategoryOverview } from '../../../domain/budget/overview';
import { getSeriesColor } from '../../../theme/theme';
import { CARD_INSET, spacing } from '../../../theme/tokens';
import { describeExcess } from '../../../utils/excess';
import { getRatio } from '../../../utils/money';
import { formatCount } from '../../../utils/text';

interface CategoryFiguresProps {
  category: CategoryOverview;
  cardWidth: number;
  /** Shows the whole name, as a heading. */
  isHeading?: boolean;
}

/** The content of a category's card: its name, spent against planned, and its item count. */
export default function CategoryFigures({
  category: { name, spent, planned, itemCount, colorIndex },
  cardWidth,
  isHeading = false,
}: CategoryFiguresProps) {
  const theme = useTheme();
  const { format } = useMoneyFormat();
  const width = cardWidth - 2 * CARD_INSET;
  const color = getSeriesColor(theme, colorIndex);
  const excessText = describeExcess(spent, planned, format);
  return (
    <>
      <NameLine>
        <ColorDot color={color} />
        <Name
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'section' : 'control'}
          font="semibold"
          numberOfLines={isHeading ? undefined : 2}
        >
          {name}
        </Name>
      </NameLine>
      <FittedText variant="section" font="bold" width={width}>
        {format(spent)}
      </FittedText>
      <AppText variant="secondary" color="onSurfaceVariant">
        {planned > 0 ? (
          <FittedText
            variant="secondary"
            color="onSurfaceVariant"
            width={width}
          >
            {`of ${format(planned)}`}
          </FittedText>
        ) : (
          'Nothing'
        )}
        {' planned'}
      </AppText>
      <BarFrame>
        <ProgressBar
          ratio={getRatio(spent, planned)}
          color={excessText ? theme.colors.error : color}
        />
      </BarFrame>
      <Footer>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatCount(itemCount, 'item')}
        </AppText>
        {excessText !== undefined && (
          <FittedText variant="caption" color="error" width={width}>
            {excessText}
          </FittedText>
        )}
      </Footer>
    </>
  );
}

const NameLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding-bottom: ${spacing.xs}px;
`;

const Name = styled(AppText)`
  flex: 1;
`;

const BarFrame = styled.View`
  padding: ${spacing.sm}px 0;
`;

const Footer = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;
