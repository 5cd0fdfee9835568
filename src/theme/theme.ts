import type { ThemeSetting } from '../domain/settings/schemas';
import { PALETTES, type Palette, type ThemeName } from './palettes';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Palette {
    /** The system text size multiplier. */
    fontScale: number;
  }
}

export function resolvePalette(
  setting: ThemeSetting,
  isSystemDark: boolean,
): Palette {
  const systemThemeName: ThemeName = isSystemDark ? 'glassDark' : 'glassLight';
  return PALETTES[setting === 'auto' ? systemThemeName : setting];
}

/** Returns the category colour at `index`; the series repeats. */
export function getSeriesColor(
  { series, colors }: Palette,
  index: number,
): string {
  return series[index % series.length] ?? colors.primary;
}

/** Returns the six-digit hex `color` with an alpha channel. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
