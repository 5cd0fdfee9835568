import styled, { useTheme } from 'styled-components/native';
import RowGroup from '../../../../components/layout/RowGroup';
import type { TableBlock, TableColumn } from '../../../../domain/markdown/rows';
import { sizes, spacing } from '../../../../theme/tokens';
import { typography } from '../../../../theme/typography';
import HorizontalScroller from './HorizontalScroller';
import InlineText from './InlineText';

/** An upper estimate of the average character width, in em. */
const CHARACTER_WIDTH = 0.66;
/** A column is never narrower than this many characters of its longest cell, and wraps the rest. */
const UNWRAPPED_LENGTH = 12;
const MAX_COLUMN_LENGTH = 28;
const WRAPPED_LENGTH_WEIGHT = 0.15;

function getColumnWidth({ maxLength }: TableColumn, fontScale: number): number {
  const wrappedLength = Math.max(0, maxLength - UNWRAPPED_LENGTH);
  const length = Math.min(
    maxLength + 1,
    UNWRAPPED_LENGTH + wrappedLength * WRAPPED_LENGTH_WEIGHT,
    MAX_COLUMN_LENGTH,
  );
  const fontSize = typography.body.fontSize * fontScale;
  return length * CHARACTER_WIDTH * fontSize + 2 * spacing.md;
}

export default function TableCard({ block }: { block: TableBlock }) {
  const { fontScale } = useTheme();
  return (
    <RowGroup>
      <HorizontalScroller block={block}>
        <Grid role="table">
          {block.rows.map(({ index: rowIndex, cells }) => (
            <TableRow key={rowIndex} role="row" $isHeader={rowIndex === 0}>
              {block.columns.map(column => (
                <Cell
                  key={column.index}
                  role={rowIndex === 0 ? 'columnheader' : 'cell'}
                  style={{ width: getColumnWidth(column, fontScale) }}
                >
                  <InlineText
                    source={cells[column.index] ?? ''}
                    variant="body"
                    font={rowIndex === 0 ? 'semibold' : 'regular'}
                    align={column.align}
                  />
                </Cell>
              ))}
            </TableRow>
          ))}
        </Grid>
      </HorizontalScroller>
    </RowGroup>
  );
}

const Grid = styled.View`
  flex-grow: 1;
`;

const TableRow = styled.View<{ $isHeader: boolean }>`
  flex-direction: row;
  border-top-width: ${({ $isHeader }) => ($isHeader ? 0 : sizes.border)}px;
  border-top-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme, $isHeader }) =>
    $isHeader ? theme.colors.surfaceHigh : 'transparent'};
`;

const Cell = styled.View`
  flex-grow: 1;
  padding: ${spacing.sm + spacing.xxs}px ${spacing.md}px;
`;
