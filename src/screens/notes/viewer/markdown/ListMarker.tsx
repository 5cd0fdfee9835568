import styled, { useTheme } from 'styled-components/native';
import AppText from '../../../../components/display/AppText';
import type { ListItem } from '../../../../domain/markdown/rows';
import { radius, sizes, spacing } from '../../../../theme/tokens';
import { estimateFigureWidth, typography } from '../../../../theme/typography';
import { CHECKBOX_SIZE, LIST_INDENT } from './metrics';
import TaskCheckbox from './TaskCheckbox';

const BULLET_SIZE = 6;

interface ListMarkerProps {
  container: ListItem;
  depth: number;
  /** False on the later rows of an item, which keep only its indentation. */
  isVisible: boolean;
  isChecked: boolean;
  onToggle: (markerOffset: number) => void;
}

function getMarkerWidth(container: ListItem, fontScale: number): number {
  if (container.kind !== 'number') {
    return LIST_INDENT;
  }
  const fontSize = typography.noteBody.fontSize * fontScale;
  const labelWidth = estimateFigureWidth(container.label) * fontSize;
  return Math.max(LIST_INDENT, labelWidth + spacing.sm);
}

export default function ListMarker({
  container,
  depth,
  isVisible,
  isChecked,
  onToggle,
}: ListMarkerProps) {
  const { fontScale } = useTheme();
  return (
    <Gutter style={{ width: getMarkerWidth(container, fontScale) }}>
      {isVisible && container.kind === 'task' && (
        <TaskCheckbox
          source={container.source}
          isChecked={isChecked}
          onPress={() => onToggle(container.markerOffset)}
        />
      )}
      {isVisible && container.kind === 'number' && (
        <NumberLabel
          variant="noteBody"
          color="onSurfaceVariant"
          align="right"
          isTabular
        >
          {container.label}
        </NumberLabel>
      )}
      {isVisible && container.kind === 'bullet' && (
        <Bullet $isHollow={depth % 2 === 1} />
      )}
    </Gutter>
  );
}

const Gutter = styled.View`
  flex-shrink: 0;
`;

const NumberLabel = styled(AppText)`
  margin-right: ${spacing.sm}px;
`;

const Bullet = styled.View<{ $isHollow: boolean }>`
  width: ${BULLET_SIZE}px;
  height: ${BULLET_SIZE}px;
  margin-left: ${CHECKBOX_SIZE - 2 * BULLET_SIZE}px;
  margin-top: ${({ theme }) =>
    (typography.noteBody.lineHeight * theme.fontScale - BULLET_SIZE) / 2}px;
  border-radius: ${radius.round}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.primary};
  background-color: ${({ theme, $isHollow }) =>
    $isHollow ? 'transparent' : theme.colors.primary};
`;
