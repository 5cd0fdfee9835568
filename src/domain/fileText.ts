import { isWithinLength } from '../utils/text';

const MAX_QUOTE_LENGTH = 40;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

/** Returns the text without its byte order mark, or undefined if `bytes` is not UTF-8 text. */
export function decodeUtf8(bytes: Uint8Array): string | undefined {
  // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each character.
  if (bytes[0] === 0 || bytes[1] === 0) {
    return undefined;
  }
  try {
    return utf8Decoder.decode(bytes);
  } catch {
    return undefined;
  }
}

/** Removes the differences that only saving makes: line endings and Unicode composition. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize();
}

/** Shortens `text` to `maxLength` code points, of which the last is an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) {
    return text;
  }
  const codePoints = Array.from(text.slice(0, maxLength * 2));
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Shortens `text` from a file to one line that a message can quote. */
export function toQuote(text: string): string {
  return shortenText(text, MAX_QUOTE_LENGTH).replace(/\s/g, ' ');
}
