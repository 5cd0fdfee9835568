/** More characters than the widest card shows. */
export const PREVIEW_LENGTH = 240;

const SENTENCE_END = /[.,:;!?…。、！？]$/;

/** Joins two lines of a preview, with a dot between them unless `text` ends in punctuation. */
export function appendLine(text: string, line: string): string {
  if (text === '' || line === '') {
    return text + line;
  }
  return `${text}${SENTENCE_END.test(text) ? ' ' : ' · '}${line}`;
}
