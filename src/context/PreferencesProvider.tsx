import { useEffect, useMemo, type PropsWithChildren } from 'react';
import {
  Appearance,
  StatusBar,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { resolvePalette } from '../theme/theme';
import { createMoneyFormat } from '../utils/money';
import { MoneyFormatContext } from './MoneyFormatContext';
import { useServices } from './ServicesContext';
import { useAppStore } from './StoreContext';

/** Provides the theme and the money format that the settings and the system select. */
export default function PreferencesProvider({ children }: PropsWithChildren) {
  const { locale, getFontScale } = useServices();
  const themeSetting = useAppStore(state => state.settings.theme);
  const currencySymbol = useAppStore(state => state.settings.currencySymbol);
  const palette = resolvePalette(themeSetting, useColorScheme() === 'dark');

  // The navigation bar, the keyboard and system dialogs follow the app's colour scheme.
  const paletteScheme = palette.isDark ? 'dark' : 'light';
  const colorScheme = themeSetting === 'auto' ? 'auto' : paletteScheme;
  useEffect(() => Appearance.setColorScheme(colorScheme), [colorScheme]);

  // A change of the system text size arrives as a window dimensions event.
  useWindowDimensions();
  const fontScale = getFontScale();

  const theme = useMemo(
    () => ({ ...palette, fontScale }),
    [palette, fontScale],
  );
  const moneyFormat = useMemo(
    () => createMoneyFormat(locale, currencySymbol),
    [locale, currencySymbol],
  );

  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <MoneyFormatContext value={moneyFormat}>{children}</MoneyFormatContext>
    </ThemeProvider>
  );
}
