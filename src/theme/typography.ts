import { Platform } from 'react-native';

/** Each name is both the file name and the PostScript name, so it resolves on Android and iOS. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  italic: 'Inter-Italic',
  boldItalic: 'Inter-BoldItalic',
  code: 'JetBrainsMono-Regular',
} as const;

export type FontName = keyof typeof fonts;

interface TypeStyle {
  font: FontName;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

const typeStyles = {
  pageTitle: {
    font: 'bold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  section: {
    font: 'semibold',
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  noteHeading1: {
    font: 'bold',
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  noteHeading3: { font: 'semibold', fontSize: 18, lineHeight: 24 },
  itemTitle: { font: 'semibold', fontSize: 16, lineHeight: 22 },
  body: { font: 'regular', fontSize: 15, lineHeight: 22 },
  noteBody: { font: 'regular', fontSize: 16, lineHeight: 25 },
  control: { font: 'medium', fontSize: 14, lineHeight: 20 },
  secondary: { font: 'regular', fontSize: 13, lineHeight: 18 },
  caption: { font: 'medium', fontSize: 12, lineHeight: 16 },
  dock: { font: 'medium', fontSize: 11, lineHeight: 14 },
  figure: { font: 'bold', fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  amountEntry: {
    font: 'bold',
    fontSize: 52,
    lineHeight: 64,
    letterSpacing: -1,
  },
  code: { font: 'code', fontSize: 13, lineHeight: 21 },
} satisfies Record<string, TypeStyle>;

/** Caps the font scale of titles and buttons that do not scroll, to leave room for the content. */
export const MAX_CHROME_SCALE = 1.4;

export type TextVariant = keyof typeof typeStyles;

export const typography: Record<TextVariant, TypeStyle> = typeStyles;

/** iOS selects an italic font by `fontStyle`. Android would look for another file and fall back to Roboto. */
export function getFontStyle(font: FontName) {
  const isItalic = font === 'italic' || font === 'boldItalic';
  return {
    fontFamily: fonts[font],
    fontStyle: isItalic && Platform.OS === 'ios' ? 'italic' : 'normal',
  } as const;
}

/** Returns the style of `variant` for a Text or TextInput, multiplied by `scale`. */
export function getTextStyle(variant: TextVariant, font?: FontName, scale = 1) {
  const style = typography[variant];
  return {
    ...getFontStyle(font ?? style.font),
    fontSize: style.fontSize * scale,
    lineHeight: style.lineHeight * scale,
    letterSpacing: (style.letterSpacing ?? 0) * scale,
  };
}

const NARROW_CHARACTERS = /[.,:'’\s]/g;
const ZERO_WIDTH_CHARACTERS = /[\u2066-\u2069]/g;
const DIGIT_WIDTH_CHARACTERS = /[\d$€£¥a-ln-vx-z−+<]/g;

/** Returns an upper estimate of the width of a figure in bold tabular Inter, in em. */
export function estimateFigureWidth(text: string): number {
  const visibleText = text.replace(ZERO_WIDTH_CHARACTERS, '');
  const narrowCount = visibleText.match(NARROW_CHARACTERS)?.length ?? 0;
  const digitCount = visibleText.match(DIGIT_WIDTH_CHARACTERS)?.length ?? 0;
  const wideCount = visibleText.length - narrowCount - digitCount;
  return narrowCount * 0.3 + digitCount * 0.66 + wideCount * 1.05;
}
