import type { Ref } from 'react';
import {
  Platform,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { withOpacity } from '../../theme/theme';
import { opacities } from '../../theme/tokens';
import {
  getTextStyle,
  type FontName,
  type TextVariant,
} from '../../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  font?: FontName;
  /** Caps the system font scale, for a value that must stay whole in a narrow field. */
  maxScale?: number;
  ref?: Ref<TextInputInstance>;
}

/** A borderless text input in the theme's type and colours. */
export default function AppTextInput({
  label,
  variant = 'noteBody',
  font,
  maxScale = Infinity,
  style,
  ...inputProps
}: AppTextInputProps) {
  const { colors, isDark, fontScale } = useTheme();
  const { lineHeight, ...textStyle } = getTextStyle(
    variant,
    font,
    Math.min(1, maxScale / fontScale),
  );
  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.onSurfaceVariant}
      // iOS uses this colour for the caret too, and makes the selection translucent itself.
      selectionColor={
        Platform.OS === 'ios'
          ? colors.primary
          : withOpacity(colors.primary, 2 * opacities.tint)
      }
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[
        textStyle,
        // iOS misaligns a single-line input that has a line height.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        { color: colors.onSurface },
        style,
      ]}
    />
  );
}

const Input = styled.TextInput`
  padding: 0;
`;
