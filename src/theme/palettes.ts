import type { ThemeSetting } from '../domain/settings/schemas';

export type ThemeName = Exclude<ThemeSetting, 'auto'>;

/** Semantic colours. Content on `x` uses `onX`. `surface` and `surfaceHigh` may be translucent. */
interface Colors {
  background: string;
  surface: string;
  surfaceHigh: string;
  surfaceOpaque: string;
  outlineVariant: string;
  onSurface: string;
  onSurfaceVariant: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  error: string;
  onError: string;
  success: string;
  star: string;
}

export type ColorToken = keyof Colors;

export interface Palette {
  isDark: boolean;
  colors: Colors;
  /** Colours of the backdrop's radial glows. */
  glows: readonly string[];
  /** Category colours, for graphics only: they reach a contrast of 3:1. */
  series: readonly string[];
}

export const PALETTES: Record<ThemeName, Palette> = {
  glassDark: {
    isDark: true,
    colors: {
      background: '#0B1018',
      surface: '#FFFFFF0F',
      surfaceHigh: '#FFFFFF1A',
      surfaceOpaque: '#19212E',
      outlineVariant: '#FFFFFF1A',
      onSurface: '#EEF2F7',
      onSurfaceVariant: '#B9C3D2',
      primary: '#8AD3E6',
      onPrimary: '#07262F',
      primaryContainer: '#275768',
      onPrimaryContainer: '#C8EEF8',
      error: '#FFA09A',
      onError: '#420D14',
      success: '#A5DB9B',
      star: '#F3CD7A',
    },
    glows: ['#133845', '#2A2349'],
    series: ['#72D2EC', '#B8A1F7', '#9EDB92', '#F3C271', '#EE8FD6', '#93A7C4'],
  },
  glassLight: {
    isDark: false,
    colors: {
      background: '#EEF2F7',
      surface: '#FFFFFFC7',
      surfaceHigh: '#22304A12',
      surfaceOpaque: '#FDFEFF',
      outlineVariant: '#22304A17',
      onSurface: '#1B2432',
      onSurfaceVariant: '#4B586C',
      primary: '#115E78',
      onPrimary: '#FFFFFF',
      primaryContainer: '#B4DFEE',
      onPrimaryContainer: '#0F4354',
      error: '#A62639',
      onError: '#FFFFFF',
      success: '#27662F',
      star: '#B47800',
    },
    glows: ['#C6E6F2', '#E2D9F8'],
    series: ['#1690B5', '#7E5CDB', '#3B9A4B', '#C27C0C', '#C4469F', '#6C7F9C'],
  },
  oled: {
    isDark: true,
    colors: {
      background: '#000000',
      surface: '#000000',
      surfaceHigh: '#1A1A1C',
      surfaceOpaque: '#0E0E10',
      outlineVariant: '#2C2C30',
      onSurface: '#F5F5F7',
      onSurfaceVariant: '#A6A6AE',
      primary: '#F5F5F7',
      onPrimary: '#000000',
      primaryContainer: '#38383E',
      onPrimaryContainer: '#FFFFFF',
      error: '#FF8A92',
      onError: '#33060B',
      success: '#86E08F',
      star: '#FFD460',
    },
    glows: [],
    series: ['#5CC8FF', '#C79BFF', '#86E08F', '#FFC35C', '#F58FDC', '#9A9AA5'],
  },
  neon: {
    isDark: true,
    colors: {
      background: '#08031A',
      surface: '#B388FF14',
      surfaceHigh: '#B388FF26',
      surfaceOpaque: '#170C33',
      outlineVariant: '#B388FF40',
      onSurface: '#F6F0FF',
      onSurfaceVariant: '#C3B3E6',
      primary: '#2BF5E4',
      onPrimary: '#00211E',
      primaryContainer: '#47186B',
      onPrimaryContainer: '#FFD6FA',
      error: '#FF8FA3',
      onError: '#3D0012',
      success: '#B4FF5C',
      star: '#FFE94D',
    },
    glows: ['#3D0B5C', '#062F4A'],
    series: ['#2BF5E4', '#FF5CE1', '#B4FF5C', '#FFD23F', '#8F8BFF', '#FF9466'],
  },
  gold: {
    isDark: true,
    colors: {
      background: '#100C06',
      surface: '#F0CB7810',
      surfaceHigh: '#F0CB781F',
      surfaceOpaque: '#211A0F',
      outlineVariant: '#F0CB782E',
      onSurface: '#FAF2E0',
      onSurfaceVariant: '#CBBB9A',
      primary: '#EDC565',
      onPrimary: '#2A1D00',
      primaryContainer: '#4A3912',
      onPrimaryContainer: '#FCE7B2',
      error: '#FFA396',
      onError: '#3F0C05',
      success: '#BBD68F',
      star: '#EDC565',
    },
    glows: ['#3F2E0E', '#2A1A0A'],
    series: ['#EDC565', '#E3935B', '#F6E7C4', '#B4C47F', '#C9A0CF', '#9DB0B8'],
  },
};
