import { useRef, type PropsWithChildren } from 'react';
import type { GestureResponderEvent } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { opacities, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import { findSegmentAt, type DonutSegment } from './donutSegments';

/** The diameter of the hole divided by the diameter of the donut. */
export const HOLE_RATIO = 0.68;

interface DonutRingProps {
  label: string;
  segments: readonly DonutSegment[];
  size: number;
  selectedSegment: DonutSegment | undefined;
  onSelect: (segment: DonutSegment | undefined) => void;
}

/** A press on a slice toggles it. A press in the hole, as a screen reader makes, selects the next slice. */
export default function DonutRing({
  label,
  segments,
  size,
  selectedSegment,
  onSelect,
  children,
}: PropsWithChildren<DonutRingProps>) {
  const { colors } = useTheme();
  const touchedSegmentRef = useRef<DonutSegment>(undefined);
  const center = size / 2;
  const strokeWidth = center * (1 - HOLE_RATIO);
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const gap = segments.length > 1 ? spacing.xxs : 0;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };

  function locateTouch({ nativeEvent }: GestureResponderEvent) {
    const x = nativeEvent.locationX - center;
    const y = nativeEvent.locationY - center;
    const isOnRing = Math.hypot(x, y) > center * HOLE_RATIO;
    touchedSegmentRef.current = isOnRing
      ? findSegmentAt(segments, x, y)
      : undefined;
  }

  function selectSegment() {
    const nextIndex = segments.findIndex(item => item === selectedSegment) + 1;
    const segment = touchedSegmentRef.current ?? segments[nextIndex];
    touchedSegmentRef.current = undefined;
    onSelect(segment === selectedSegment ? undefined : segment);
  }

  return (
    <Touchable
      label={label}
      accessibilityHint="Shows the figures of the next slice"
      onPressIn={locateTouch}
      onPress={selectSegment}
    >
      <Drawing aria-hidden>
        <Svg width={size} height={size}>
          {segments.length === 0 && (
            <Circle {...circle} stroke={colors.surfaceHigh} />
          )}
          <G transform={`rotate(-90 ${center} ${center})`}>
            {segments.map(segment => (
              <Circle
                key={segment.key}
                {...circle}
                stroke={segment.color}
                strokeOpacity={
                  (selectedSegment ?? segment) === segment
                    ? 1
                    : opacities.disabled
                }
                strokeDasharray={[
                  segment.sweep * circumference - gap,
                  circumference,
                ]}
                strokeDashoffset={-segment.start * circumference - gap / 2}
              />
            ))}
          </G>
        </Svg>
        <Hole>{children}</Hole>
      </Drawing>
    </Touchable>
  );
}

// The touch location is relative to the touched view, so the children must not receive touches.
const Drawing = styled.View`
  pointer-events: none;
`;

const Hole = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
`;
