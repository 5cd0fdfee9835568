import type { Env } from 'markdown-it';

export interface Task {
  kind: 'task';
  /** The offset in the body of the character between the checkbox's brackets. */
  markerOffset: number;
  source: string;
}

export type ListItem =
  { kind: 'bullet' } | { kind: 'number'; label: string } | Task;

export type Container = ListItem | { kind: 'quote' };

export interface CodeBlock {
  kind: 'code';
  language: string;
  /** The whole block, as Copy gives it. */
  code: string;
  /** The part of `code` that this row shows. */
  text: string;
  isFirst: boolean;
  isLast: boolean;
  /** True if a line is too long to scroll sideways or to highlight. */
  isWrapped: boolean;
}

export interface TableColumn {
  index: number;
  align: 'left' | 'center' | 'right';
  /** The length of the longest cell source. */
  maxLength: number;
}

export interface TableRow {
  /** The index in the whole table; 0 for the header. */
  index: number;
  /** The inline Markdown of each cell. */
  cells: string[];
}

export interface TableBlock {
  kind: 'table';
  columns: TableColumn[];
  rows: TableRow[];
}

/** A `source` is inline Markdown, which is parsed when its row is rendered. */
export type Block =
  | { kind: 'paragraph'; source: string }
  | { kind: 'heading'; level: number; source: string }
  | { kind: 'plain'; text: string }
  | { kind: 'rule' }
  | CodeBlock
  | TableBlock;

/** One item of the viewer's virtualised list: a block of bounded size, or a slice of a larger one. */
export interface MarkdownRow {
  block: Block;
  /** Outermost first. */
  containers: readonly Container[];
  /** The number of leading `containers` that continue from the previous row. */
  continuedCount: number;
  /** The distance from the previous row: none between slices, compact between list items. */
  gap: 'none' | 'compact' | 'regular';
}

export type LinkReferences = Env['references'];

export interface MarkdownDocument {
  rows: MarkdownRow[];
  references: LinkReferences;
}
