import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import type { AppData } from '../../../src/domain/appData';
import { exportNotes } from '../../../src/domain/transfer/notes/exportNotes';
import {
  buildAppData,
  buildNote,
  buildNoteCategory,
} from '../../../test/factories';
import { buildArchive } from '../../../test/transferFiles';
import { previewNotes } from '../../../test/transferPlans';

function exportData(data: Partial<AppData>) {
  return exportNotes(buildAppData(data), () => {});
}

function previewArchive(contents: Record<string, string>) {
  return previewNotes({ 'Notes.zip': buildArchive(contents) });
}

/** Replaces ASCII `search` in an archive with as many Latin-1 characters. */
function patchArchive(bytes: Uint8Array, search: RegExp, replacement: string) {
  return Buffer.from(
    Buffer.from(bytes).toString('latin1').replace(search, replacement),
    'latin1',
  );
}

describe('exportNotes', () => {
  it('writes front matter and the text in the directory of the category', async () => {
    const bytes = await exportData({
      noteCategories: [buildNoteCategory({ id: 'travel' })],
      notes: [buildNote({ categoryId: 'travel', starred: true })],
    });

    expect(
      Object.entries(unzipSync(bytes)).map(([path, file]) => [
        path,
        strFromU8(file),
      ]),
    ).toEqual([
      [
        'Travel/Packing list.md',
        '---\ntitle: "Packing list"\ncreated: "2027-01-10T15:00:00.000Z"\nupdated: "2027-01-10T15:00:00.000Z"\nstarred: true\ncategory: "Travel"\n---\n\nPassports\n',
      ],
    ]);
  });

  it('gives every note its own safe path', async () => {
    const titles = ['a/b', 'A:B', 'a b (2)', '..'];
    const notes = [
      ...titles.map(title => buildNote({ title })),
      buildNote({
        title: '',
        body: '# Trip',
        updatedAt: '1970-01-01T00:00:00.000Z',
      }),
    ];

    expect(Object.keys(unzipSync(await exportData({ notes })))).toEqual([
      'a b.md',
      'A B (2).md',
      'a b (2) (2).md',
      'Note.md',
      'Trip.md',
    ]);
  });

  it('round-trips exactly, and adds nothing to the data that it came from', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({
        unit: fc.constantFrom(
          '---',
          '\n',
          '\r',
          ' ',
          'title: a',
          '#',
          '"',
          'e\u0301',
          '\u2028',
        ),
      }),
    );
    const values = fc.record({
      title: text,
      body: text,
      starred: fc.boolean(),
    });
    const category = buildNoteCategory({ name: 'Work/Life: "2027"' });
    await fc.assert(
      fc.asyncProperty(
        fc.array(values, { minLength: 1, maxLength: 4 }),
        async noteValues => {
          const data = {
            noteCategories: [category],
            notes: noteValues.map(note =>
              buildNote({ ...note, categoryId: category.id }),
            ),
          };
          const files = { 'Notes.zip': await exportData(data) };

          expect((await previewNotes(files)).rows).toEqual(
            noteValues.map(note => ({
              ...note,
              category: 'Work/Life: "2027"',
              createdAt: '2027-01-10T15:00:00.000Z',
              updatedAt: '2027-01-10T15:00:00.000Z',
            })),
          );
          expect((await previewNotes(files, data)).rows).toEqual([]);
        },
      ),
      { seed: 8 },
    );
  });
});

describe('importing an archive', () => {
  it.each([
    ['category directories', ['Work/a.md', 'b.md'], ['Work', undefined]],
    ['one directory', ['Work/a.md', 'Work/b.md'], ['Work', 'Work']],
    [
      'a wrapping directory',
      ['Vault/Work/a.md', 'Vault/b.md'],
      ['Work', undefined],
    ],
    [
      "Notion's page ids",
      ['Work 0123456789abcdef0123456789abcdef/a.md', 'b.md'],
      ['Work', undefined],
    ],
    ['backslashes', ['Work\\a.md', '.\\b.md'], ['Work', undefined]],
    ['parent references', ['../a.md', 'b.md'], [undefined, undefined]],
  ])('finds the categories with %s', async (_layout, paths, expected) => {
    const { rows } = await previewArchive(
      Object.fromEntries(paths.map(path => [path, 'Text'])),
    );

    expect(rows.map(({ category }) => category)).toEqual(expected);
  });

  it('reads a TextBundle directory as one note', async () => {
    const { rows } = await previewArchive({
      'Backup/Soup.textbundle/text.md': 'Stir',
      'Backup/Home/Rent.textbundle/text.markdown': 'Pay',
    });

    expect(rows).toMatchObject([
      { title: 'Soup', body: 'Stir', category: undefined },
      { title: 'Rent', body: 'Pay', category: 'Home' },
    ]);
  });

  it('says how to import an archive inside the archive', async () => {
    const { skipped } = await previewArchive({ 'Part-1.zip': 'x' });

    expect(skipped[0]?.reason).toMatch(/^A ZIP file inside.*Unzip/);
  });

  it('skips an entry whose checksum does not match', async () => {
    const notes = [
      buildNote({ title: 'Rent', body: 'Pay 900' }),
      buildNote({ title: 'Soup', body: 'Stir' }),
    ];
    const bytes = patchArchive(await exportData({ notes }), /Pay 9/, 'Pay 1');

    const { rows, skipped } = await previewNotes({ 'Notes.zip': bytes });

    expect(rows).toMatchObject([{ title: 'Soup' }]);
    expect(skipped).toEqual([
      { source: 'Rent.md', reason: expect.stringMatching(/^Damaged/) },
    ]);
  });

  it("dates a note without front matter by the entry's time", async () => {
    const { rows } = await previewArchive({ 'a.md': 'Text' });

    expect(rows[0]?.updatedAt).toBe('2026-06-01T12:00:00.000Z');
  });

  it('ignores system metadata and lists the other files that it skips', async () => {
    const { skipped } = await previewArchive({
      'a.md': 'Text',
      '__MACOSX/._a.md': 'x',
      '.DS_Store': 'x',
      '.trash/b.md': 'Old',
      'photo.jpg': 'x',
    });

    expect(skipped).toEqual([
      {
        source: '.trash/b.md',
        reason: 'A hidden file, such as settings or the trash',
      },
      { source: 'photo.jpg', reason: 'Not a .md or .txt file' },
    ]);
  });

  it.each([
    ['a UTF-8 name without its flag', '\xc3\xa9.md', ['ab', 'é'], []],
    ['a name in another encoding', '\x82d.md', ['ab'], [/name isn't UTF-8/]],
    ['a repeated name', 'ab.md', ['ab'], [/another file with this name/]],
  ])('handles %s', async (_case, name, titles, reasons) => {
    const bytes = patchArchive(
      buildArchive({ 'ab.md': 'One', 'cd.md': 'Two' }),
      /cd\.md/g,
      name,
    );

    const { rows, skipped } = await previewNotes({ 'Notes.zip': bytes });

    expect(rows.map(({ title }) => title)).toEqual(titles);
    expect(skipped.map(({ reason }) => reason)).toEqual(
      reasons.map(reason => expect.stringMatching(reason)),
    );
  });

  it('reads every entry of an archive that takes several passes', async () => {
    const entries = Array.from({ length: 600 }, (_, index) => [
      `n${index}.md`,
      `Text ${index}`,
    ]);
    const onProgress = jest.fn();

    const { rows } = await previewNotes(
      { 'Notes.zip': buildArchive(Object.fromEntries(entries)) },
      {},
      onProgress,
    );

    expect(rows.map(({ title, body }) => [`${title}.md`, body])).toEqual(
      entries,
    );
    expect(onProgress).toHaveBeenCalledTimes(9);
  });

  it.each([
    [
      'a truncated archive',
      () => buildArchive({ 'a.md': 'Text' }).slice(0, 50),
      'damaged',
    ],
    ['a zero-byte archive', () => new Uint8Array(), 'damaged'],
    [
      'an archive without files',
      () => buildArchive({}),
      'This ZIP file is empty',
    ],
    [
      'too many entries',
      () => buildUniformArchive(20_001, 0),
      'more than 20,000 files',
    ],
    [
      'too many bytes',
      () => buildUniformArchive(51, 1024 * 1024),
      'unpack to more than 50 MB',
    ],
  ])('rejects %s before unpacking', async (_case, createBytes, expected) => {
    const onProgress = jest.fn();

    await expect(
      previewNotes({ 'Notes.zip': createBytes() }, {}, onProgress),
    ).rejects.toThrow(expected);
    expect(onProgress).not.toHaveBeenCalled();
  });
});

function buildUniformArchive(entryCount: number, entryByteCount: number) {
  const bytes = new Uint8Array(entryByteCount);
  const entries = Array.from({ length: entryCount }, (_, index) => [
    `n${index}.md`,
    bytes,
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
