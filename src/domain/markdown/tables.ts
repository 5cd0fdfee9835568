import type { Token } from 'markdown-it';
import { sumBy } from '../../utils/records';
import type { TableBlock, TableColumn, TableRow } from './rows';

/** A cell costs about as much to render as this many characters. */
const CELL_COST = 20;
const MAX_TABLE_COST = 6000;
const MAX_ROW_COST = MAX_TABLE_COST / 3;

const ROW_START = /^[\s>]*\|?/;
const ROW_END = /(?<!\\)\|$/;
const CELL_SEPARATOR = /(?<!\\)\|/;

/** Returns the source of the line with `lineIndex`. Calls must not go backwards. */
type LineReader = (lineIndex: number) => string;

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

/** markdown-it drops the cells of `line` past the header's count. Here they join the last of `cells`. */
function appendExcessCells(cells: string[], line: string): string[] {
  const sources = line
    .replace(ROW_START, '')
    .trimEnd()
    .replace(ROW_END, '')
    .split(CELL_SEPARATOR);
  if (sources.slice(cells.length).join('').trim() === '') {
    return cells;
  }
  const lastCell = sources.slice(cells.length - 1).join('|');
  return [...cells.slice(0, -1), lastCell.replaceAll('\\|', '|').trim()];
}

function readTable(tokens: Token[], readLine: LineReader): TableBlock {
  const columns: TableColumn[] = [];
  const rows: TableRow[] = [];
  let cells: string[] = [];
  let lineIndex = 0;
  for (const token of tokens) {
    if (token.type === 'inline') {
      cells.push(token.content);
    } else if (token.type === 'th_open') {
      columns.push({
        index: columns.length,
        align: getAlignment(token),
        maxLength: 0,
      });
    } else if (token.type === 'tr_open') {
      lineIndex = token.map?.[0] ?? lineIndex;
      cells = [];
    } else if (token.type === 'tr_close') {
      const isHeader = rows.length === 0;
      rows.push({
        index: rows.length,
        cells: isHeader ? cells : appendExcessCells(cells, readLine(lineIndex)),
      });
    }
  }
  for (const column of columns) {
    column.maxLength = rows.reduce(
      (length, row) => Math.max(length, row.cells[column.index]?.length ?? 0),
      0,
    );
  }
  return { kind: 'table', columns, rows };
}

/**
 * Converts the `tokens` of one table to tables of bounded size, each of which repeats the header.
 * Returns undefined if a single row is too large.
 */
export function createTableBlocks(
  tokens: Token[],
  readLine: LineReader,
): TableBlock[] | undefined {
  const table = readTable(tokens, readLine);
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
