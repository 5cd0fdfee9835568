import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useLayout } from '../theme/useLayout';

/** Fades out the content that scrolls behind and below the dock. */
export default function DockFade() {
  const { colors } = useTheme();
  const { dockClearance } = useLayout();
  const gradientId = useId();
  return (
    <Strip aria-hidden style={{ height: dockClearance }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.7} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Strip>
  );
}

const Strip = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  pointer-events: none;
`;
