import { AppRegistry } from 'react-native';
import '../services/device/nativeModules';
import '../../index';
import { version } from '../../package.json';
import {
  APP_GRADLE_PATH,
  XCODE_PROJECT_PATH,
  findInProjectFile,
} from './projectFiles';

it('registers the module that both native projects start', () => {
  expect(AppRegistry.getAppKeys()).toContain('Ringleaf');
  expect(
    findInProjectFile(
      'android/app/src/main/java/app/ringleaf/MainActivity.kt',
      /getMainComponentName\(\): String = "(.*)"/g,
    ),
  ).toEqual(['Ringleaf']);
  expect(
    findInProjectFile(
      'ios/Ringleaf/SceneDelegate.swift',
      /withModuleName: "(.*)"/g,
    ),
  ).toEqual(['Ringleaf']);
});

it('identifies the app as app.ringleaf on both platforms', () => {
  expect(findInProjectFile(APP_GRADLE_PATH, /applicationId "(.*)"/g)).toEqual([
    'app.ringleaf',
  ]);
  expect(
    findInProjectFile(XCODE_PROJECT_PATH, /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g),
  ).toEqual(['app.ringleaf', 'app.ringleaf']);
});

it('keeps the iOS version equal to the package version', () => {
  expect(
    findInProjectFile(XCODE_PROJECT_PATH, /MARKETING_VERSION = (.*);/g),
  ).toEqual([version, version]);
});
