import { readProjectFile } from './projectFiles';

it('disables smart punctuation in multiline inputs on iOS', () => {
  const source = readProjectFile('ios/Ringleaf/AppDelegate.swift');

  expect(source).toContain('#selector(disableSmartPunctuation(_:))');
  expect(source).toContain('smartQuotesType = .no');
  expect(source).toContain('smartDashesType = .no');
});

it('resizes the Android window for the keyboard', () => {
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:windowSoftInputMode="adjustResize"',
  );
});
