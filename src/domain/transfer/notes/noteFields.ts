import { readTimestamp } from './timestamps';

/** What a note file's front matter says. A field that it does not give is undefined. */
export interface NoteFields {
  title?: string;
  createdAt?: string;
  updatedAt?: string;
  starred: boolean;
  categoryName?: string;
  /** Whether the text after the front matter is the body to the last space and line ending. */
  isVerbatim: boolean;
  /** The keys whose values the note does not keep in full. */
  omittedKeys: string[];
}

/** The keys that Ringleaf and other apps use, without case or punctuation, best match first. */
const FIELD_KEYS = {
  title: ['title'],
  created: ['created', 'createdat', 'datecreated', 'creationdate', 'date'],
  updated: [
    'updated',
    'updatedat',
    'modified',
    'datemodified',
    'modificationdate',
    'lastmod',
    'lastmodified',
    'lastmodifiedat',
  ],
  starred: ['starred', 'star', 'favorite', 'favourite', 'favorited', 'pinned'],
  category: ['category', 'categories', 'notebook', 'folder'],
  tags: ['tags', 'tag'],
  verbatim: ['verbatim'],
};
const KNOWN_KEYS = new Set(Object.values(FIELD_KEYS).flat());
const TRUE_TEXT = /^(true|yes|on|1)$/i;

function simplifyKey(key: string): string {
  return key.toLowerCase().replace(/[\s_-]/g, '');
}

function toList(value: unknown): unknown[] {
  return [value].flat().filter(item => item !== '' && item !== null);
}

function readFlag(text: string): boolean {
  return TRUE_TEXT.test(text);
}

/** Obsidian writes a category as the link `[[Name]]`. */
function readName(text: string): string | undefined {
  const name = text.replace(/^\[\[(.+)\]\]$/, '$1');
  return name.trim() === '' ? undefined : name;
}

function readTag(text: string): string | undefined {
  return readName(text.replace(/^#/, ''));
}

/**
 * Reads the front matter `fields`. The first tag is the category only if `useTagAsCategory`.
 * Returns undefined if no key is known, because such a block may be part of the text.
 */
export function readNoteFields(
  fields: Record<string, unknown>,
  useTagAsCategory: boolean,
): NoteFields | undefined {
  const keys = new Map(Object.keys(fields).map(key => [simplifyKey(key), key]));
  if (![...keys.keys()].some(key => KNOWN_KEYS.has(key))) {
    return undefined;
  }
  const omittedKeys = new Set(
    Object.keys(fields).filter(key => toList(fields[key]).length > 0),
  );

  /** Returns the first value under `names` that `convert` accepts, and marks its key as kept. */
  function takeValue<T>(names: string[], convert: (text: string) => T) {
    for (const key of names.flatMap(name => keys.get(name) ?? [])) {
      const [first = '', ...others] = toList(fields[key]);
      const value =
        typeof first === 'string' && fields[key] !== null
          ? convert(first)
          : undefined;
      if (value !== undefined) {
        if (others.length === 0) {
          omittedKeys.delete(key);
        }
        return value;
      }
    }
    return undefined;
  }

  const starFlags = FIELD_KEYS.starred.map(key => takeValue([key], readFlag));
  return {
    title: takeValue(FIELD_KEYS.title, text => text),
    createdAt: takeValue(FIELD_KEYS.created, readTimestamp),
    updatedAt: takeValue(FIELD_KEYS.updated, readTimestamp),
    starred: starFlags.includes(true),
    categoryName:
      takeValue(FIELD_KEYS.category, readName) ??
      (useTagAsCategory ? takeValue(FIELD_KEYS.tags, readTag) : undefined),
    isVerbatim: takeValue(FIELD_KEYS.verbatim, readFlag) ?? false,
    omittedKeys: [...omittedKeys],
  };
}
