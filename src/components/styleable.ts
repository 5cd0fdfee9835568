import type { StyleProp, ViewStyle } from 'react-native';

/**
 * The props through which `styled(Component)` delivers its CSS. A component that can be
 * wrapped forwards both to a styled primitive.
 */
export interface StyleableProps {
  style?: StyleProp<ViewStyle>;
  className?: string;
}
