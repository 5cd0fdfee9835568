import type { Block, Container, MarkdownRow } from './rows';

const EMPTY_PARAGRAPH: Block = { kind: 'paragraph', source: '' };

interface RowBuilder {
  rows: MarkdownRow[];
  openContainer: (container: Container) => void;
  closeContainer: () => void;
  /** Adds the slices of one block inside the open containers. */
  addBlocks: (blocks: Block[]) => void;
}

function isListItem(container: Container | undefined): boolean {
  return container !== undefined && container.kind !== 'quote';
}

/** Flattens nested quotes and lists into rows, so that a list of any length can be virtualised. */
export function createRowBuilder(): RowBuilder {
  const rows: MarkdownRow[] = [];
  const parentStack: (readonly Container[])[] = [];
  let containers: readonly Container[] = [];
  let continuedCount = 0;

  /** Returns whether the next row starts an item that follows its parent item or an item of the same list. */
  function isInsideList(): boolean {
    const container = containers[continuedCount];
    const parent = containers[continuedCount - 1];
    const sibling = rows.at(-1)?.containers[continuedCount];
    return (
      isListItem(container) &&
      (isListItem(parent) ||
        (isListItem(sibling) &&
          (sibling?.kind === 'number') === (container?.kind === 'number')))
    );
  }

  function getGap(block: Block, sliceIndex: number): MarkdownRow['gap'] {
    if (sliceIndex > 0 && block.kind !== 'table') {
      return 'none';
    }
    return isInsideList() ? 'compact' : 'regular';
  }

  function addRow(block: Block, sliceIndex: number) {
    const gap = getGap(block, sliceIndex);
    rows.push({ block, containers, continuedCount, gap });
    continuedCount = containers.length;
  }

  return {
    rows,
    openContainer(container) {
      parentStack.push(containers);
      containers = [...containers, container];
    },
    closeContainer() {
      // An empty item or quote still shows its marker.
      if (continuedCount < containers.length) {
        addRow(EMPTY_PARAGRAPH, 0);
      }
      containers = parentStack.pop() ?? [];
      continuedCount = containers.length;
    },
    addBlocks: blocks => blocks.forEach(addRow),
  };
}
