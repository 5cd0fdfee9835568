import { useEffect, useEffectEvent, useState, type Ref } from 'react';
import type { HostInstance } from 'react-native';
import styled from 'styled-components/native';
import AppIcon from '../../../components/display/AppIcon';
import Backdrop from '../../../components/layout/Backdrop';
import Card from '../../../components/layout/Card';
import RingMark from '../../../components/rings/RingMark';
import { useAppStore } from '../../../context/StoreContext';
import type { ProjectOverview } from '../../../domain/budget/overview';
import { PROJECT_TYPE_LABELS } from '../../../domain/budget/projects';
import { iconSizes, sizes, spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { PROJECT_ICONS } from '../project/projectIcons';
import ImageCategoryRow from './ImageCategoryRow';
import {
  IMAGE_CONTENT_WIDTH,
  IMAGE_GUTTER,
  IMAGE_HEIGHT,
  IMAGE_WIDTH,
} from './imageLayout';
import ImageText from './ImageText';
import ImageTotals from './ImageTotals';

const CATEGORY_COUNT = 5;
const MAX_TITLE_HEIGHT = 48;
const MARK_STROKE_RATIO = 0.11;
const ROW_WIDTH = IMAGE_CONTENT_WIDTH - 2 * (spacing.md + sizes.border);

interface SummaryImageProps {
  ref: Ref<HostInstance>;
  overview: ProjectOverview;
  /** Called once, a frame after the layout has finished. */
  onReady: () => void;
}

/** The card that Share captures. It has a fixed size and is never on show. */
export default function SummaryImage({
  ref,
  overview,
  onReady,
}: SummaryImageProps) {
  const today = useAppStore(state => state.today);
  const [hasLayout, setHasLayout] = useState(false);
  const reportReady = useEffectEvent(onReady);
  const { name, type, date } = overview;
  const subtitle = [
    PROJECT_TYPE_LABELS[type],
    date && formatDate(date, 'MMMM D, YYYY'),
  ];
  const topCategories = overview.categories
    .filter(({ itemCount }) => itemCount > 0)
    .slice(0, CATEGORY_COUNT);

  useEffect(() => {
    if (hasLayout) {
      const frameId = requestAnimationFrame(() => reportReady());
      return () => cancelAnimationFrame(frameId);
    }
  }, [hasLayout]);

  return (
    <Canvas
      ref={ref}
      collapsable={false}
      aria-hidden
      aria-label="Summary image"
      onLayout={() => setHasLayout(true)}
    >
      <Backdrop />
      <Content>
        <Heading>
          <IconLine>
            <AppIcon icon={PROJECT_ICONS[type]} size="small" />
            <ImageText variant="dock" color="onSurfaceVariant">
              {subtitle.filter(Boolean).join(' · ')}
            </ImageText>
          </IconLine>
          <ImageText
            variant="pageTitle"
            maxWidth={IMAGE_CONTENT_WIDTH}
            maxHeight={MAX_TITLE_HEIGHT}
          >
            {name}
          </ImageText>
        </Heading>
        <ImageTotals overview={overview} />
        <Categories $isFull={topCategories.length === CATEGORY_COUNT}>
          {topCategories.map(category => (
            <ImageCategoryRow
              key={category.id}
              category={category}
              width={ROW_WIDTH}
            />
          ))}
          {topCategories.length === 0 && (
            <ImageText color="onSurfaceVariant">No items yet</ImageText>
          )}
        </Categories>
        <Footer>
          <ImageText variant="dock" color="onSurfaceVariant">
            {`As of ${formatDate(today, 'MMM D, YYYY')}`}
          </ImageText>
          <IconLine>
            <RingMark size={iconSizes.small} strokeRatio={MARK_STROKE_RATIO} />
            <ImageText variant="dock" color="onSurfaceVariant">
              Ringleaf
            </ImageText>
          </IconLine>
        </Footer>
      </Content>
    </Canvas>
  );
}

const Canvas = styled.View`
  position: absolute;
  width: ${IMAGE_WIDTH}px;
  height: ${IMAGE_HEIGHT}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Content = styled.View`
  flex: 1;
  justify-content: space-between;
  padding: ${spacing.xl}px ${IMAGE_GUTTER}px ${spacing.lg}px;
`;

const Heading = styled.View`
  gap: ${spacing.xxs}px;
`;

const IconLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const Categories = styled(Card)<{ $isFull: boolean }>`
  align-items: center;
  gap: ${({ $isFull }) => ($isFull ? spacing.xs : spacing.sm)}px;
  padding: ${({ $isFull }) => ($isFull ? spacing.sm : spacing.md)}px
    ${spacing.md}px ${spacing.md}px;
`;

const Footer = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;
