import type { TextProps, TextStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/palettes';
import {
  getTextStyle,
  type FontName,
  type TextVariant,
} from '../../theme/typography';

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the font of `variant`. */
  font?: FontName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width. Use it for amounts. */
  isTabular?: boolean;
  /** Caps the system font scale, for text in a box of a fixed size. */
  maxScale?: number;
}

/** Nested in another AppText, it needs the parent's `variant` and `color` to keep them. */
export default function AppText({
  variant = 'body',
  color = 'onSurface',
  font,
  align,
  isTabular = false,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fontScale } = useTheme();
  const scale = Math.min(1, maxScale / fontScale);
  return (
    <Text
      {...textProps}
      style={[
        getTextStyle(variant, font, scale),
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_DIGITS,
        style,
      ]}
    />
  );
}

// A styled primitive, so that `styled(AppText)` works: see `StyleableProps`.
const Text = styled.Text``;
