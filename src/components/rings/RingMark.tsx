import type { PropsWithChildren } from 'react';
import { useTheme } from 'styled-components/native';
import { getSeriesColor } from '../../theme/theme';
import ConcentricRings from './ConcentricRings';

const ARC_RATIOS = [0.72, 0.5, 0.3];
const DEFAULT_STROKE_RATIO = 0.056;

interface RingMarkProps {
  size: number;
  strokeRatio?: number;
}

/** The three open arcs of the Ringleaf mark, in the theme's colours, around `children`. */
export default function RingMark({
  size,
  strokeRatio = DEFAULT_STROKE_RATIO,
  children,
}: PropsWithChildren<RingMarkProps>) {
  const theme = useTheme();
  const rings = ARC_RATIOS.map((ratio, index) => ({
    key: String(index),
    ratio,
    color: getSeriesColor(theme, index),
  }));
  return (
    <ConcentricRings
      rings={rings}
      size={size}
      strokeRatio={strokeRatio}
      isAnimated={false}
    >
      {children}
    </ConcentricRings>
  );
}
