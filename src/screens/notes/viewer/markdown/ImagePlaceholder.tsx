import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Replaces an image, which is never loaded. `children` are its alternative text. */
export default function ImagePlaceholder({
  children,
}: {
  children: ReactNode[];
}) {
  const { colors } = useTheme();
  return (
    <Text
      style={{
        color: colors.onSurfaceVariant,
        backgroundColor: colors.surfaceHigh,
      }}
    >
      {children.length > 0 ? '\u00a0Image: ' : '\u00a0Image'}
      {children}
      {'\u00a0'}
    </Text>
  );
}
