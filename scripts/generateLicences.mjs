// Writes the licences that Settings shows. Reads the source maps of `npm run bundle`.
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_PATH = 'assets/licences.json';
const SOURCE_MAP_PATHS = [
  'dist/android/index.bundle.map',
  'dist/ios/index.bundle.map',
];
const PACKAGE_DIRECTORY_PATTERN =
  /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const OTHER_COMPONENTS = [
  // Hermes is published under the licence and copyright notice of React Native.
  { name: 'Hermes', licence: 'MIT', path: 'node_modules/react-native/LICENSE' },
  { name: 'Inter', licence: 'OFL-1.1', path: 'assets/fonts/Inter-LICENSE.txt' },
  {
    name: 'JetBrains Mono',
    licence: 'OFL-1.1',
    path: 'assets/fonts/JetBrainsMono-LICENSE.txt',
  },
];

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readText(path) {
  return readFileSync(path, 'utf8').replaceAll('\r\n', '\n').trim();
}

function listBundledDirectories(sourceMapPath) {
  if (!existsSync(sourceMapPath)) {
    throw new Error(`${sourceMapPath} does not exist: run npm run bundle`);
  }
  const { sections } = readJson(sourceMapPath);
  const sources = sections.flatMap(section => section.map.sources);
  return sources.flatMap(
    source =>
      PACKAGE_DIRECTORY_PATTERN.exec(source.replaceAll('\\', '/')) ?? [],
  );
}

function readPackageLicence(directory) {
  const { name, license } = readJson(join(directory, 'package.json'));
  const text = readdirSync(directory)
    .filter(fileName => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readText(join(directory, fileName)))
    .join('\n\n');
  return {
    name,
    licence: license,
    text:
      text ||
      `${name} is published under the ${license} licence. Its package includes no licence text.`,
  };
}

const packageDirectories = new Set([
  ...SOURCE_MAP_PATHS.flatMap(listBundledDirectories),
  ...Object.keys(readJson('package.json').dependencies).map(
    name => `node_modules/${name}`,
  ),
]);
const entries = [
  ...[...packageDirectories].map(readPackageLicence),
  ...OTHER_COMPONENTS.map(({ path, ...entry }) => ({
    ...entry,
    text: readText(path),
  })),
];
// A package that is bundled in several versions is listed once.
const licences = [
  ...new Map(entries.map(entry => [entry.name, entry])).values(),
].sort((first, second) => first.name.localeCompare(second.name, 'en'));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${licences.length} licences`);
