import { createFirstLaunchSettings } from '../../../src/domain/settings/firstLaunchSettings';

it.each([
  ['en-US', '$'],
  ['de-DE', '€'],
  ['de-CH', 'CHF'],
  ['en-GB', '£'],
  ['pt-BR', 'R$'],
  ['fr-CA', '$'],
  ['zh-Hans-CN', '¥'],
  ['en-AQ', '$'],
  ['de', '$'],
])('starts the locale %s with the symbol %s', (locale, expectedSymbol) => {
  expect(createFirstLaunchSettings(locale).currencySymbol).toBe(expectedSymbol);
});
