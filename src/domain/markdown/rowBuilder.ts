import type { Block, Container, MarkdownRow } from './rows';

const EMPTY_PARAGRAPH: Block = { kind: 'paragraph', source: '' };

interface RowBuilder {
  rows: MarkdownRow[];
  openContainer: (container: Container) => void;
  closeContainer: () => void;
  /** Adds the slices of one block inside the open containers. */
  addBlocks: (blocks: Block[]) => void;
}

function isListItem({ kind }: Container): boolean {
  return kind !== 'quote';
}

/** Flattens nested quotes and lists into rows, so that a list of any length can be virtualised. */
export function createRowBuilder(): RowBuilder {
  const rows: MarkdownRow[] = [];
  const parentStack: (readonly Container[])[] = [];
  let containers: readonly Container[] = [];
  let continuedCount = 0;

  function getGap(block: Block, sliceIndex: number): MarkdownRow['gap'] {
    if (sliceIndex > 0 && block.kind !== 'table') {
      return 'none';
    }
    const openedContainer = containers[continuedCount];
    const isBetweenItems =
      openedContainer !== undefined &&
      isListItem(openedContainer) &&
      rows[rows.length - 1]?.containers.some(isListItem);
    return isBetweenItems ? 'compact' : 'regular';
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
