import type { MarkdownRow, Task } from './rows';

export function listTasks(rows: MarkdownRow[]): Task[] {
  return rows
    .flatMap(row => row.containers.slice(row.continuedCount))
    .filter(container => container.kind === 'task');
}

export function isTaskChecked(body: string, task: Task): boolean {
  return body[task.markerOffset] !== ' ';
}

/** Returns whether `row` lies directly in a checklist item whose marker in `body` is ticked. */
export function isRowChecked(body: string, row: MarkdownRow): boolean {
  const container = row.containers.at(-1);
  return container?.kind === 'task' && isTaskChecked(body, container);
}

/** Returns `body` with only the character at `markerOffset`, between a checkbox's brackets, changed. */
export function toggleCheckbox(body: string, markerOffset: number): string {
  if (!/^\[[ xX]\]$/.test(body.slice(markerOffset - 1, markerOffset + 2))) {
    throw new RangeError(
      `body has no checkbox at markerOffset ${markerOffset}`,
    );
  }
  const marker = body[markerOffset] === ' ' ? 'x' : ' ';
  return body.slice(0, markerOffset) + marker + body.slice(markerOffset + 1);
}
