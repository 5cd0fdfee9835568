import type { Token } from 'markdown-it';
import { sumBy } from '../../utils/records';
import type { TableBlock, TableColumn, TableRow } from './rows';

/** A cell costs about as much to render as this many characters. */
const CELL_COST = 20;
const MAX_TABLE_COST = 6000;
const MAX_ROW_COST = MAX_TABLE_COST / 3;

function getRowCost({ cells }: TableRow): number {
  return sumBy(cells, cell => cell.length + CELL_COST);
}

function getAlignment(headerCell: Token): TableColumn['align'] {
  switch (headerCell.attrGet('style')) {
    case 'text-align:center':
      return 'center';
    case 'text-align:right':
      return 'right';
    default:
      return 'left';
  }
}

function readTable(tokens: Token[]): TableBlock {
  const columns: TableColumn[] = [];
  const rows: TableRow[] = [];
  let cells: string[] = [];
  for (const token of tokens) {
    if (token.type === 'inline') {
      const column = columns[cells.length];
      if (column && token.content.length > column.maxLength) {
        column.maxLength = token.content.length;
      }
      cells.push(token.content);
    } else if (token.type === 'th_open') {
      columns.push({
        index: columns.length,
        align: getAlignment(token),
        maxLength: 0,
      });
    } else if (token.type === 'tr_close') {
      rows.push({ index: rows.length, cells });
      cells = [];
    }
  }
  return { kind: 'table', columns, rows };
}

/**
 * Converts the `tokens` of one table to tables of bounded size, each of which repeats the header.
 * Returns undefined if a single row is too large.
 */
export function createTableBlocks(tokens: Token[]): TableBlock[] | undefined {
  const table = readTable(tokens);
  const [header, ...bodyRows] = table.rows;
  if (!header || table.rows.some(row => getRowCost(row) > MAX_ROW_COST)) {
    return undefined;
  }
  let rows = [header];
  let cost = getRowCost(header);
  const blocks = [{ ...table, rows }];
  for (const row of bodyRows) {
    const rowCost = getRowCost(row);
    if (cost + rowCost > MAX_TABLE_COST) {
      rows = [header];
      cost = getRowCost(header);
      blocks.push({ ...table, rows });
    }
    rows.push(row);
    cost += rowCost;
  }
  return blocks;
}
