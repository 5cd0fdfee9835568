import { readFileSync, readdirSync } from 'node:fs';
import {
  APP_GRADLE_PATH,
  INFO_PLIST_PATH,
  XCODE_PROJECT_PATH,
  findInProjectFile,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const FONT_NAMES = [
  'Inter-Bold',
  'Inter-BoldItalic',
  'Inter-Italic',
  'Inter-Medium',
  'Inter-Regular',
  'Inter-SemiBold',
  'JetBrainsMono-Regular',
];
const FONT_FILE_NAMES = FONT_NAMES.map(name => `${name}.ttf`);

const POSTSCRIPT_NAME_ID = 6;
const NAME_HEADER_BYTE_COUNT = 6;
const NAME_RECORD_BYTE_COUNT = 12;

/** Reads the PostScript name from the `name` table of a TrueType font. */
function readPostScriptName(font: Buffer): string | undefined {
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  const strings = table.subarray(table.readUInt16BE(4));
  const record = Array.from({ length: table.readUInt16BE(2) }, (_, index) =>
    table.subarray(NAME_HEADER_BYTE_COUNT + index * NAME_RECORD_BYTE_COUNT),
  ).find(candidate => candidate.readUInt16BE(6) === POSTSCRIPT_NAME_ID);
  // The name is ASCII, stored as single bytes or as UTF-16.
  return (
    record &&
    strings
      .subarray(record.readUInt16BE(10))
      .toString('latin1', 0, record.readUInt16BE(8))
      .replaceAll('\0', '')
  );
}

it('ships exactly the expected font files', () => {
  const fileNames = readdirSync(resolveProjectPath('assets/fonts'));

  expect(fileNames.filter(name => name.endsWith('.ttf')).sort()).toEqual(
    FONT_FILE_NAMES,
  );
});

// Android resolves fontFamily by file name, and iOS by PostScript name.
it.each(FONT_NAMES)('names the file of %s after its PostScript name', name => {
  const font = readFileSync(resolveProjectPath(`assets/fonts/${name}.ttf`));

  expect(readPostScriptName(font)).toBe(name);
});

it('packages the fonts as Android assets', () => {
  expect(readProjectFile(APP_GRADLE_PATH)).toContain(
    'main.assets.srcDirs += "../../assets"',
  );
});

it('bundles and registers every font on iOS', () => {
  const project = readProjectFile(XCODE_PROJECT_PATH);

  expect(project).toContain('path = ../assets/fonts;');
  expect(project).toContain('/* fonts in Resources */,');
  expect(
    findInProjectFile(INFO_PLIST_PATH, /<string>fonts\/(.*)<\/string>/g),
  ).toEqual(FONT_FILE_NAMES);
});
