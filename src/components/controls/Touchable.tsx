import { useState, type ReactNode } from 'react';
import type { PressableProps, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { opacities, sizes } from '../../theme/tokens';
import type { StyleableProps } from '../styleable';

const PRESSED: ViewStyle = { opacity: opacities.pressed };
const DISABLED: ViewStyle = { opacity: opacities.disabled };

interface TouchableProps
  extends
    StyleableProps,
    Omit<PressableProps, 'style' | 'children' | 'onPressOut'> {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** The base of every control: a labelled 48 pt target with pressed and disabled states. */
export default function Touchable({
  label,
  role = 'button',
  style,
  onPressIn,
  ...pressableProps
}: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Target
      {...pressableProps}
      role={role}
      aria-label={label}
      onPressIn={event => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && PRESSED, pressableProps.disabled && DISABLED]}
    />
  );
}

const Target = styled.Pressable`
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
`;
