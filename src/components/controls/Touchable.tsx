import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '../../theme/tokens';

const TOUCH_TARGET: ViewStyle = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
};
const PRESSED: ViewStyle = { opacity: opacities.pressed };
const DISABLED: ViewStyle = { opacity: opacities.disabled };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a labelled 48 pt target with pressed and disabled states. */
export default function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        TOUCH_TARGET,
        style,
        pressed && PRESSED,
        pressableProps.disabled && DISABLED,
      ]}
    />
  );
}
