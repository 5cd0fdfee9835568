import { Dimensions, Platform, Settings } from 'react-native';
import './nativeModules';
import { createDeviceServices } from '../../../src/services/device/createDeviceServices';

function setIntlLocale(locale: string) {
  const numberFormat = new Intl.NumberFormat(locale);
  jest.spyOn(Intl, 'NumberFormat').mockReturnValue(numberFormat);
}

it.each([
  ['de_DE', 'de-DE'],
  ['en_US@rg=chzzzz', 'en-CH'],
  ['en_US@calendar=gregorian;rg=dezzzz', 'en-DE'],
  ['th_TH@calendar=buddhist', 'th-TH'],
  ['zh-Hans_CN', 'zh-CN'],
  ['sr_Latn_RS', 'sr-RS'],
  ['es_419', 'es-419'],
  ['fil', 'fil'],
])('converts the iOS locale %s to %s', (identifier, expectedLocale) => {
  Settings.set({ AppleLocale: identifier });

  expect(createDeviceServices().locale).toBe(expectedLocale);
});

it('uses the Intl locale if iOS has no AppleLocale setting', () => {
  Settings.set({ AppleLocale: undefined });
  setIntlLocale('fr-CH');

  expect(createDeviceServices().locale).toBe('fr-CH');
});

it('uses the Intl locale on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Settings.set({ AppleLocale: 'de_DE' });
  setIntlLocale('pt-BR');

  expect(createDeviceServices().locale).toBe('pt-BR');
});

it('returns the current font scale', () => {
  const services = createDeviceServices();

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });

  expect(services.getFontScale()).toBe(1.3);
});
