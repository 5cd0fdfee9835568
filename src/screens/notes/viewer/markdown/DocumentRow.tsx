import { memo, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { MarkdownRow } from '../../../../domain/markdown/rows';
import { sizes, spacing } from '../../../../theme/tokens';
import { typography } from '../../../../theme/typography';
import { useLayout } from '../../../../theme/useLayout';
import BlockContent from './BlockContent';
import ListMarker from './ListMarker';
import { LIST_INDENT, TEXT_GUTTER } from './metrics';

const QUOTE_BAR_WIDTH = 3;
/** Indentation takes at most this share of the width; deeper rows show their innermost containers. */
const MAX_INDENT_RATIO = 0.55;

interface DocumentRowProps {
  row: MarkdownRow;
  isChecked: boolean;
  onToggle: (markerOffset: number) => void;
}

function getGapHeight({ gap, block }: MarkdownRow, hasCheckbox: boolean) {
  if (gap === 'regular') {
    if (hasCheckbox) {
      return spacing.xs;
    }
    return block.kind === 'heading' ? spacing.xl : spacing.md;
  }
  return gap === 'compact' && !hasCheckbox ? spacing.xs : 0;
}

/** One block inside the quote bars and list markers of its containers. */
function DocumentRow({ row, isChecked, onToggle }: DocumentRowProps) {
  const { block, containers, continuedCount } = row;
  const { fontScale } = useTheme();
  const { contentWidth } = useLayout();
  const maxDepth = Math.floor((contentWidth * MAX_INDENT_RATIO) / LIST_INDENT);
  const firstDepth = Math.max(0, containers.length - maxDepth);
  // The gap lies inside the containers that continue, so that a quote bar is unbroken.
  const gapDepth = Math.max(firstDepth, continuedCount);
  const hasCheckbox =
    containers.at(-1)?.kind === 'task' && continuedCount < containers.length;
  const isMuted = isChecked || containers.some(({ kind }) => kind === 'quote');
  // Centres the first line of text on the checkbox's touch target.
  const taskPadding = Math.max(
    0,
    (sizes.touchTarget - typography.noteBody.lineHeight * fontScale) / 2,
  );

  function renderDepth(depth: number): ReactNode {
    const container = containers[depth];
    const marginTop = depth === gapDepth ? getGapHeight(row, hasCheckbox) : 0;
    if (!container) {
      return (
        <Content
          style={{ marginTop, paddingVertical: hasCheckbox ? taskPadding : 0 }}
        >
          <BlockContent block={block} isMuted={isMuted} isStruck={isChecked} />
        </Content>
      );
    }
    if (container.kind === 'quote') {
      return <Quote style={{ marginTop }}>{renderDepth(depth + 1)}</Quote>;
    }
    return (
      <Item style={{ marginTop }}>
        <ListMarker
          container={container}
          depth={depth}
          isVisible={depth >= continuedCount}
          isChecked={isChecked}
          onToggle={onToggle}
        />
        {renderDepth(depth + 1)}
      </Item>
    );
  }

  return <Row>{renderDepth(firstDepth)}</Row>;
}

export default memo(DocumentRow);

const Row = styled.View`
  flex-direction: row;
  padding: 0 ${TEXT_GUTTER}px;
`;

const Content = styled.View`
  flex: 1;
`;

const Item = styled.View`
  flex: 1;
  flex-direction: row;
`;

const Quote = styled.View`
  flex: 1;
  flex-direction: row;
  padding-left: ${spacing.md}px;
  border-left-width: ${QUOTE_BAR_WIDTH}px;
  border-left-color: ${({ theme }) => theme.colors.primary};
`;
