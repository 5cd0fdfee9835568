import { getDisplayTitle, type DisplayTitle } from './displayTitle';
import { memoizeByNote } from './memoizeByNote';
import { appendLine, getPlainText, truncateText } from './plainText';
import type { Note } from './schemas';
import { listFences, listTasks, scanLines } from './sourceLines';

/** More characters than the widest card shows. */
export const PREVIEW_LENGTH = 240;
const MAX_PREVIEW_LINE_COUNT = 100;

/** What a card shows of a note's text. */
export interface NoteSummary {
  title: string;
  /** The start offset of the body line that `title` replaces in full, if one does. */
  titleLineStart: number | undefined;
  preview: string;
  taskCount: number;
  doneTaskCount: number;
  /** The first language tag of a code block, "code" if none has a tag, undefined without code. */
  codeLanguage: string | undefined;
}

/** Returns what `title` leaves out of the line that it was taken from. */
function getTitleRemainder(lineText: string, title: DisplayTitle): string {
  return lineText === title.text
    ? ''
    : `…${lineText.slice(title.text.length - 1).trimStart()}`;
}

/** Previews the prose of `body`, or its code if it has no prose. */
function createPreview(body: string, title: DisplayTitle): string {
  const texts = { prose: '', code: '' };
  let lineCount = 0;
  for (const line of scanLines(body)) {
    const key = line.kind === 'code' ? 'code' : 'prose';
    const text = getPlainText(line);
    texts[key] = appendLine(
      texts[key],
      line.start === title.lineStart ? getTitleRemainder(text, title) : text,
    );
    lineCount += 1;
    if (
      texts.prose.length >= PREVIEW_LENGTH ||
      lineCount >= MAX_PREVIEW_LINE_COUNT
    ) {
      break;
    }
  }
  return truncateText(texts.prose || texts.code, PREVIEW_LENGTH);
}

function findCodeLanguage(body: string): string | undefined {
  const fences = listFences(body);
  return fences.length === 0
    ? undefined
    : (fences.find(fence => fence.content !== '')?.content ?? 'code');
}

function createNoteSummary(note: Note): NoteSummary {
  const title = getDisplayTitle(note);
  const tasks = listTasks(note.body);
  return {
    title: title.text,
    titleLineStart: title.text.endsWith('…') ? undefined : title.lineStart,
    preview: createPreview(note.body, title),
    taskCount: tasks.length,
    doneTaskCount: tasks.filter(task => task.kind === 'doneTask').length,
    codeLanguage: findCodeLanguage(note.body),
  };
}

export const getNoteSummary = memoizeByNote(createNoteSummary);
