import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorToken } from '../../../theme/palettes';
import {
  estimateFigureWidth,
  getTextStyle,
  typography,
  type FontName,
  type TextVariant,
} from '../../../theme/typography';

interface ImageTextProps {
  children: string;
  variant?: TextVariant;
  font?: FontName;
  color?: ColorToken;
  /** The text scales down, and wraps if that lets it stay larger, until it fits `maxWidth`. */
  maxWidth?: number;
  /** The height that wrapped text may fill. Without it, the text stays on one line. */
  maxHeight?: number;
}

const LINE_COUNTS = [1, 2, 3];

/**
 * Text of the shared image, which ignores the system font scale.
 * It is not SVG text, which cannot wrap and does not shape scripts such as Arabic.
 */
export default function ImageText({
  children,
  variant = 'caption',
  font,
  color = 'onSurface',
  maxWidth = Infinity,
  maxHeight,
}: ImageTextProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = typography[variant];
  const naturalWidth = estimateFigureWidth(children) * fontSize;
  const scales = LINE_COUNTS.slice(0, maxHeight ? undefined : 1).map(
    lineCount =>
      Math.min(
        1,
        (lineCount * maxWidth) / naturalWidth,
        (maxHeight ?? lineHeight) / (lineCount * lineHeight),
      ),
  );
  return (
    <Text
      allowFontScaling={false}
      style={[
        getTextStyle(variant, font, Math.max(...scales)),
        { color: colors[color], flexShrink: maxHeight ? 1 : 0 },
      ]}
    >
      {children}
    </Text>
  );
}
