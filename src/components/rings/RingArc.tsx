import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { durations, opacities } from '../../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_LAP_COUNT = 2;
const MARKER_TO_STROKE_RATIO = 0.22;

interface RingArcProps {
  /** The x and y of the centre. */
  center: number;
  radius: number;
  strokeWidth: number;
  color: string;
  ratio: number;
  /** The delay before animating to `ratio`, or null to draw it without animation. */
  delayMs: number | null;
}

function getLapProps(lapRatio: number, circumference: number) {
  'worklet';
  return {
    strokeDashoffset: circumference * (1 - Math.max(0, Math.min(lapRatio, 1))),
    // A round cap would draw a dot even for an empty lap.
    opacity: lapRatio > 0 ? 1 : 0,
  };
}

/** One ring inside an Svg: the track, the first lap and, past 1, a second lap with a marker. */
export default function RingArc({
  center,
  radius,
  strokeWidth,
  color,
  ratio,
  delayMs,
}: RingArcProps) {
  const { colors } = useTheme();
  const lapCount = Math.min(ratio, MAX_LAP_COUNT);
  const progress = useSharedValue(delayMs === null ? lapCount : 0);
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    const timing = {
      duration: durations.ring,
      easing: Easing.out(Easing.cubic),
    };
    progress.set(
      delayMs === null
        ? lapCount
        : withDelay(delayMs, withTiming(lapCount, timing)),
    );
  }, [progress, lapCount, delayMs]);

  const firstLap = useAnimatedProps(() =>
    getLapProps(progress.get(), circumference),
  );
  const secondLap = useAnimatedProps(() =>
    getLapProps(progress.get() - 1, circumference),
  );
  const marker = useAnimatedProps(() => {
    const angle = 2 * Math.PI * progress.get();
    return {
      cx: center + radius * Math.cos(angle),
      cy: center + radius * Math.sin(angle),
      opacity: progress.get() > 1 ? 1 : 0,
    };
  });

  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  const lap = {
    ...circle,
    strokeDasharray: [circumference, circumference],
    strokeLinecap: 'round',
  } as const;
  return (
    <G transform={`rotate(-90 ${center} ${center})`}>
      <Circle {...circle} stroke={color} strokeOpacity={opacities.tint} />
      <AnimatedCircle {...lap} stroke={color} animatedProps={firstLap} />
      <AnimatedCircle
        {...lap}
        stroke={colors.error}
        animatedProps={secondLap}
      />
      <AnimatedCircle
        r={strokeWidth * MARKER_TO_STROKE_RATIO}
        fill={colors.onError}
        animatedProps={marker}
      />
    </G>
  );
}
