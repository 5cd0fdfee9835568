import * as v from 'valibot';
import {
  noteCategorySchema,
  noteSchema,
} from '../../../src/domain/notes/schemas';
import { buildNote, buildNoteCategory } from '../../../test/factories';
import { readSampleText } from '../../../test/transferFiles';
import { previewNotes } from '../../../test/transferPlans';

const SAMPLE = readSampleText('note.md');
const SAMPLE_NOTE = {
  title: 'Lisbon in spring',
  body: '# Before we go\n\n- [x] Book the train\n- [ ] Find a café near São Bento\n\n> Bring comfortable shoes.',
  starred: true,
  createdAt: '2026-03-04T09:30:00.000Z',
  updatedAt: '2026-03-20T18:05:00.000Z',
  category: 'Travel',
};

function previewFrontMatter(yamlText: string) {
  return previewNotes({ 'Plan.md': `---\n${yamlText}\n---\nText` });
}

describe('differently saved copies of a note', () => {
  it.each([
    ['no change', SAMPLE],
    ['a byte order mark', `\ufeff${SAMPLE}`],
    ['CRLF', SAMPLE.replace(/\n/g, '\r\n')],
    ['CR', SAMPLE.replace(/\n/g, '\r')],
    ['no final line ending', SAMPLE.trimEnd()],
    ['blank lines around it', `\n${SAMPLE}\n  \n`],
    ['spaces after the dashes', SAMPLE.replace(/---/g, '--- ')],
    ['decomposed accents', SAMPLE.normalize('NFD')],
  ])('gives the same note with %s', async (_change, content) => {
    expect((await previewNotes({ 'NOTE.MD': content })).rows).toEqual([
      SAMPLE_NOTE,
    ]);
  });

  it.each([
    ['Windows-1252', Buffer.from(SAMPLE, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le')],
  ])('says how to save a file in %s', async (_encoding, bytes) => {
    expect((await previewNotes({ 'note.md': bytes })).skipped).toEqual([
      {
        source: 'note.md',
        reason: expect.stringMatching(/^Not UTF-8.*save it/),
      },
    ]);
  });
});

describe("other apps' front matter", () => {
  it.each([
    ['title: 1.10', { title: '1.10', body: 'Text' }],
    ['Title: no', { title: 'no' }],
    ['title: null\ncategory: ~', { title: 'Plan', category: undefined }],
    ['title: "Meeting #3"', { title: 'Meeting #3', body: 'Text' }],
    ['tags: [work]', { title: 'Plan', category: 'work' }],
    ['notebook: Home\ntags: [work]', { category: 'Home' }],
    ['categories:\n  - Recipes', { category: 'Recipes' }],
    ['categories:\n  - "[[Recipes]]"', { category: 'Recipes' }],
    ['pinned: false\nfavorited: yes', { starred: true }],
    ['starred: false', { starred: false }],
    [
      'created: 2026-03-04 09:30:00Z',
      { createdAt: '2026-03-04T09:30:00.000Z' },
    ],
    [
      'date: 2026-03-04 09:30:00 +0100',
      { createdAt: '2026-03-04T08:30:00.000Z' },
    ],
    ['date: 2026-03-04', { updatedAt: '2026-03-04T03:00:00.000Z' }],
    [
      'date created: Wednesday, March 4th 2026, 9:30:00 pm',
      { createdAt: '2026-03-05T00:30:00.000Z' },
    ],
    [
      'created: Mar 4, 2026 at 9:30\u202fPM',
      { createdAt: '2026-03-05T00:30:00.000Z' },
    ],
    [
      'created: 2026-03-04 09:30 GMT+0100 (CET)',
      { createdAt: '2026-03-04T08:30:00.000Z' },
    ],
    [
      'created: March 4, 2026 9:30 p.m.',
      { createdAt: '2026-03-05T00:30:00.000Z' },
    ],
    [
      'created: 2026-03-04 09:30 GMT+1',
      { createdAt: '2026-03-04T08:30:00.000Z' },
    ],
    ['created_at: 1772616600', { createdAt: '2026-03-04T09:30:00.000Z' }],
    ['lastmod: 1772616600123', { updatedAt: '2026-03-04T09:30:00.123Z' }],
  ])('reads %j', async (yamlText, expected) => {
    expect((await previewFrontMatter(yamlText)).rows).toMatchObject([expected]);
  });

  it('names the keys that it does not keep, an ambiguous date included', async () => {
    const { adjusted } = await previewFrontMatter(
      'date: 01/02/2026\ntags: [a, b]\nsource: x\nalias:',
    );

    expect(adjusted).toEqual([
      {
        source: 'Plan.md: date, tags, source',
        reason: "Some front matter isn't kept",
      },
    ]);
  });

  it('does not take ten digits that would lie in the future for a time', async () => {
    const { adjusted } = await previewFrontMatter('created: 9999999999');

    expect(adjusted[0]?.source).toBe('Plan.md: created');
  });

  it.each([
    'title: a: b',
    '- one\n- two',
    'Warning: hot',
    'Just a line',
    'title: Meeting #3',
    '# Meeting\ndate: 2026-03-04',
  ])('keeps the block %j in the text', async yamlText => {
    const { rows, adjusted } = await previewFrontMatter(yamlText);

    expect(rows[0]?.body).toBe(`---\n${yamlText}\n---\nText`);
    expect(adjusted[0]?.reason).toMatch(/stays in the text/);
  });

  it('gives records that pass the schemas for oversized and malformed values', async () => {
    const { notes, noteCategories, adjusted } = await previewFrontMatter(
      `title: ${'a'.repeat(201)}\ncategory: ${'b'.repeat(41)}\ncreated: 2026-03-04T25:61:00Z\nstarred: {a: b}`,
    );

    expect(v.is(v.tuple([noteSchema]), notes)).toBe(true);
    expect(v.is(v.tuple([noteCategorySchema]), noteCategories)).toBe(true);
    expect(adjusted[1]?.reason).toBe(
      'The title is shortened to 200 characters',
    );
  });
});

describe('files without front matter', () => {
  it.each([
    ['Shopping.txt', 'Milk', 'Shopping'],
    ['Soup.md', '# Ingredients', 'Soup'],
    ['Soup 0123456789abcdef0123456789abcdef.md', 'Stir', 'Soup'],
    ['What next.md', '# What next?\nRest', ''],
  ])('titles %s with the text %j as %j', async (name, body, title) => {
    expect((await previewNotes({ [name]: body })).rows).toMatchObject([
      { title, body },
    ]);
  });

  it('lists the files that it skips with the reason', async () => {
    const { rows, skipped } = await previewNotes({
      'Longest.md': 'a'.repeat(200_000),
      'Long.md': 'a'.repeat(200_001),
      'Empty.md': ' \n',
      'Photo.png': 'x',
    });

    expect(rows).toHaveLength(1);
    expect(skipped).toEqual([
      { source: 'Long.md', reason: 'Longer than 200,000 characters' },
      { source: 'Empty.md', reason: 'The file is empty' },
      { source: 'Photo.png', reason: 'Not a .md or .txt file' },
    ]);
  });
});

describe('existing data', () => {
  it('uses a category whose name differs only by case', async () => {
    const category = buildNoteCategory({ name: 'TRAVEL' });

    const { notes, noteCategories } = await previewNotes(
      { 'note.md': SAMPLE },
      { noteCategories: [category] },
    );

    expect(notes[0]?.categoryId).toBe(category.id);
    expect(noteCategories).toEqual([]);
  });

  it('skips a note with the same title and text', async () => {
    const notes = [buildNote({ title: 'Shopping', body: 'Milk\n' })];

    expect(
      (await previewNotes({ 'Shopping.txt': 'Milk' }, { notes })).skipped,
    ).toEqual([{ source: 'Shopping.txt', reason: 'Already in Ringleaf' }]);
  });

  it('adds nothing after the imported note was edited', async () => {
    const { notes } = await previewNotes({ 'note.md': SAMPLE });
    const editedNotes = notes.map(note => ({ ...note, body: 'Done' }));

    expect(
      await previewNotes({ 'note.md': SAMPLE }, { notes: editedNotes }),
    ).toMatchObject({ notes: [], noteCategories: [] });
  });
});
