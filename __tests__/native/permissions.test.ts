import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  INFO_PLIST_PATH,
  XCODE_PROJECT_PATH,
  findInProjectFile,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFEST_PATHS = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(path => existsSync(resolveProjectPath(path)));

/** Returns the permissions that remain after the manifest merger has applied `tools:node="remove"`. */
function getMergedPermissions(buildType: string): string[] {
  const elements = [
    `android/app/src/${buildType}/AndroidManifest.xml`,
    MAIN_MANIFEST_PATH,
    ...LIBRARY_MANIFEST_PATHS,
  ].flatMap(path => findInProjectFile(path, /<uses-permission([^>]*)>/g));
  const getName = (element: string) =>
    /android:name="(.*?)"/.exec(element)?.[1] ?? '';
  const removedNames = elements
    .filter(element => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))]
    .filter(name => !removedNames.includes(name))
    .sort();
}

describe('Android', () => {
  it('requests only VIBRATE in release builds, libraries included', () => {
    expect(LIBRARY_MANIFEST_PATHS).toContain(
      'node_modules/@dr.pogodin/react-native-fs/android/src/main/AndroidManifest.xml',
    );
    expect(getMergedPermissions('release')).toEqual([
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['debug', 'debugOptimized'])(
    'can reach Metro in %s builds',
    buildType => {
      expect(getMergedPermissions(buildType)).toContain(
        'android.permission.INTERNET',
      );
    },
  );

  it('opts out of cloud backup and device transfer', () => {
    const manifest = readProjectFile(MAIN_MANIFEST_PATH);

    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });
});

describe('iOS', () => {
  it('has no usage descriptions', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toContain('UsageDescription');
  });

  it('bundles a privacy manifest that declares no tracking and no collected data', () => {
    const manifest = readProjectFile('ios/Ringleaf/PrivacyInfo.xcprivacy');

    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(readProjectFile(XCODE_PROJECT_PATH)).toContain(
      '/* PrivacyInfo.xcprivacy in Resources */,',
    );
  });

  it('excludes the database from iCloud backup', () => {
    expect(readProjectFile('ios/Ringleaf/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });
});
