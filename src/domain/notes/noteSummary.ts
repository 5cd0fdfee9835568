import { memoizeByRecord } from '../../utils/memoize';
import { isTaskChecked, listTasks } from '../markdown/checkboxes';
import { parseDocument } from '../markdown/parseDocument';
import { readPlainLines } from '../markdown/plainLines';
import type { MarkdownDocument } from '../markdown/rows';
import { truncateText } from '../markdown/textSlices';
import { getDisplayTitle, type DisplayTitle } from './displayTitle';
import { appendLine, PREVIEW_LENGTH } from './previewText';
import type { Note } from './schemas';

/** What a card shows of a note's text. */
export interface NoteSummary {
  title: string;
  preview: string;
  taskCount: number;
  doneTaskCount: number;
  /** The first language tag of a code block, "code" if none has a tag, undefined without code. */
  codeLanguage: string | undefined;
}

/** Returns what `title` leaves out of the line that it was taken from. */
function getTitleRemainder(lineText: string, title: string): string {
  return title.endsWith('…') && lineText !== title
    ? `…${lineText.slice(title.length - 1).trimStart()}`
    : '';
}

/** Previews the prose of `document`, or its code if it has no prose. */
function createPreview(document: MarkdownDocument, title: DisplayTitle) {
  const texts = { prose: '', code: '' };
  let isTitleLine = title.isInBody;
  for (const { text, isCode } of readPlainLines(document)) {
    const key = isCode ? 'code' : 'prose';
    const line = isTitleLine ? getTitleRemainder(text, title.text) : text;
    if (texts[key].length < PREVIEW_LENGTH) {
      texts[key] = appendLine(texts[key], line);
    }
    isTitleLine = false;
    if (texts.prose.length >= PREVIEW_LENGTH) {
      break;
    }
  }
  return truncateText(texts.prose || texts.code, PREVIEW_LENGTH);
}

function findCodeLanguage({ rows }: MarkdownDocument): string | undefined {
  const blocks = rows
    .map(row => row.block)
    .filter(block => block.kind === 'code');
  return blocks.length === 0
    ? undefined
    : (blocks.find(block => block.language !== '')?.language ?? 'code');
}

/** Parses the body as the viewer does, so that the two always agree. */
function createNoteSummary(note: Note): NoteSummary {
  const title = getDisplayTitle(note);
  const document = parseDocument(note.body, title.bodyOffset);
  const tasks = listTasks(document.rows);
  return {
    title: title.text,
    preview: createPreview(document, title),
    taskCount: tasks.length,
    doneTaskCount: tasks.filter(task => isTaskChecked(note.body, task)).length,
    codeLanguage: findCodeLanguage(document),
  };
}

export const getNoteSummary = memoizeByRecord(createNoteSummary);
