import type { PropsWithChildren } from 'react';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';
import { durations } from '../../theme/tokens';
import RingArc from './RingArc';

const DEFAULT_STROKE_RATIO = 0.072;
const CROWDED_STROKE_RATIO = 0.062;
const CROWDED_RING_COUNT = 4;
const GAP_TO_STROKE_RATIO = 0.25;

export interface Ring {
  key: string;
  /** Value divided by target. Above 1 the ring draws a second lap. */
  ratio: number;
  color: string;
}

interface ConcentricRingsProps {
  /** Outermost first. */
  rings: readonly Ring[];
  size: number;
  /** Stroke width divided by `size`. */
  strokeRatio?: number;
  isAnimated?: boolean;
}

function getDefaultStrokeRatio(ringCount: number): number {
  return ringCount < CROWDED_RING_COUNT
    ? DEFAULT_STROKE_RATIO
    : CROWDED_STROKE_RATIO;
}

/** Decorative rings around `children`; `RingSummary` adds the legend that states their values. */
export default function ConcentricRings({
  rings,
  size,
  strokeRatio = getDefaultStrokeRatio(rings.length),
  isAnimated = true,
  children,
}: PropsWithChildren<ConcentricRingsProps>) {
  const strokeWidth = size * strokeRatio;
  const ringPitch = strokeWidth * (1 + GAP_TO_STROKE_RATIO);
  return (
    <Frame style={{ width: size, height: size }}>
      <Drawing aria-hidden>
        <Svg width={size} height={size}>
          {rings.map((ring, index) => (
            <RingArc
              key={ring.key}
              center={size / 2}
              radius={(size - strokeWidth) / 2 - index * ringPitch}
              strokeWidth={strokeWidth}
              color={ring.color}
              ratio={ring.ratio}
              delayMs={isAnimated ? index * durations.ringStagger : null}
            />
          ))}
        </Svg>
      </Drawing>
      <Center style={{ width: size - 2 * rings.length * ringPitch }}>
        {children}
      </Center>
    </Frame>
  );
}

const Frame = styled.View`
  align-items: center;
  justify-content: center;
`;

const Drawing = styled.View`
  position: absolute;
  inset: 0;
`;

const Center = styled.View`
  align-items: center;
`;
