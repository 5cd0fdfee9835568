import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import Card from '../../../components/layout/Card';
import { spacing } from '../../../theme/tokens';
import { formatInteger } from '../../../utils/text';

const MIN_FIGURE_WIDTH = 64;

interface ImportCountsProps {
  addedCount: number;
  skippedCount: number;
  newCategoryCount: number;
}

export default function ImportCounts({
  addedCount,
  skippedCount,
  newCategoryCount,
}: ImportCountsProps) {
  const figures = [
    { label: 'To add', count: addedCount, color: 'primary' },
    { label: 'Skipped', count: skippedCount, color: 'onSurface' },
    { label: 'New categories', count: newCategoryCount, color: 'onSurface' },
  ] as const;
  return (
    <Figures>
      {figures.map(({ label, count, color }) => (
        <Figure
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
        >
          <AppText variant="figure" color={color} isTabular>
            {formatInteger(count)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </Figure>
      ))}
    </Figures>
  );
}

const Figures = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.md}px;
`;

const Figure = styled.View`
  flex-grow: 1;
  min-width: ${({ theme }) => MIN_FIGURE_WIDTH * theme.fontScale}px;
`;
