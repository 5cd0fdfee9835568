/** At 4 bytes a code point, this leaves 55 of a file system's 255 bytes for suffixes. */
const MAX_NAME_LENGTH = 50;
/** Path separators, characters that Windows or a `file://` URL reserves, and control characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/**
 * Converts user text to a file or directory name, without an extension, that is valid on Android,
 * iOS, macOS and Windows. Returns `fallbackName` if `name` has no usable character.
 */
export function toSafeFileName(name: string, fallbackName: string): string {
  const cleanName = name
    .normalize()
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortName = Array.from(cleanName)
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return shortName.replace(WINDOWS_DEVICE_NAME, '$1_') || fallbackName;
}
