import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function resolveProjectPath(path: string): string {
  return join(__dirname, '../..', path);
}

export function readProjectFile(path: string): string {
  return readFileSync(resolveProjectPath(path), 'utf8');
}

/** Returns the first capture group of each match of `pattern` in the file at `path`. */
export function findInProjectFile(path: string, pattern: RegExp): string[] {
  return [...readProjectFile(path).matchAll(pattern)].map(
    match => match[1] ?? '',
  );
}

export const XCODE_PROJECT_PATH = 'ios/Ringleaf.xcodeproj/project.pbxproj';
export const INFO_PLIST_PATH = 'ios/Ringleaf/Info.plist';
export const APP_GRADLE_PATH = 'android/app/build.gradle';
