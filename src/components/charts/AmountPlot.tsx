import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { CARD_INSET, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import type { MinorUnits } from '../../utils/money';
import AppText from '../display/AppText';
import { formatAxisTick, listAxisTicks } from './amountAxis';

const AXIS_WIDTH = 36;
const PLOT_HEIGHT = 152;
/** Leaves room for the top tick's label and for a marker at the edge. */
const PLOT_INSET = spacing.sm;
const LABEL_HEIGHT = typography.dock.lineHeight;
const BASELINE_Y = PLOT_INSET + PLOT_HEIGHT;
const DRAWING_HEIGHT = BASELINE_Y + PLOT_INSET;
const REFERENCE_DASHES = [spacing.xs, spacing.xs];

export interface PlotScale {
  /** Converts a fraction of the plot's width. */
  getX: (fraction: number) => number;
  getY: (amount: MinorUnits) => number;
}

interface AmountPlotProps {
  /** The text equivalent of the chart. */
  description: string;
  maxAmount: MinorUnits;
  /** Drawn as a dashed line: a goal or an average. */
  referenceAmount?: MinorUnits;
  /** Each is centred at `fraction` of the plot's width. */
  xLabels: readonly { text: string; fraction: number; isStrong?: boolean }[];
  /** Returns the SVG elements of the data. */
  renderMarks: (scale: PlotScale) => ReactNode;
}

/** The axes and grid of a chart of amounts, for a full-width `Card`. */
export default function AmountPlot({
  description,
  maxAmount,
  referenceAmount,
  xLabels,
  renderMarks,
}: AmountPlotProps) {
  const { colors } = useTheme();
  const { decimalSeparator } = useMoneyFormat();
  const width = useLayout().contentWidth - 2 * CARD_INSET;
  const ticks = listAxisTicks(Math.max(maxAmount, referenceAmount ?? 0));
  const getX = (fraction: number) =>
    AXIS_WIDTH + fraction * (width - AXIS_WIDTH - PLOT_INSET);
  const getY = (amount: MinorUnits) =>
    BASELINE_Y - (amount / Math.max(...ticks)) * PLOT_HEIGHT;
  const getRule = (amount: MinorUnits) => ({
    x1: getX(0),
    x2: getX(1),
    y1: getY(amount),
    y2: getY(amount),
  });

  return (
    <Frame accessible role="img" aria-label={description}>
      <Svg width={width} height={DRAWING_HEIGHT}>
        {ticks.map(tick => (
          <Line key={tick} {...getRule(tick)} stroke={colors.outlineVariant} />
        ))}
        {renderMarks({ getX, getY })}
        {referenceAmount !== undefined && (
          <Line
            {...getRule(referenceAmount)}
            stroke={colors.onSurface}
            strokeDasharray={REFERENCE_DASHES}
          />
        )}
      </Svg>
      {ticks.map(tick => (
        <Label
          key={tick}
          variant="dock"
          color="onSurfaceVariant"
          maxScale={1}
          style={{ top: getY(tick) - LABEL_HEIGHT / 2 }}
        >
          {formatAxisTick(tick, decimalSeparator)}
        </Label>
      ))}
      {xLabels.map(({ text, fraction, isStrong }) => (
        <LabelAnchor
          key={fraction}
          style={{ left: getX(fraction) - spacing.lg }}
        >
          <AppText
            variant="dock"
            font={isStrong ? 'bold' : 'medium'}
            color={isStrong ? 'onSurface' : 'onSurfaceVariant'}
            maxScale={1}
          >
            {text}
          </AppText>
        </LabelAnchor>
      ))}
    </Frame>
  );
}

const Frame = styled.View`
  height: ${DRAWING_HEIGHT + LABEL_HEIGHT}px;
`;

const Label = styled(AppText)`
  position: absolute;
`;

const LabelAnchor = styled.View`
  position: absolute;
  bottom: 0;
  width: ${2 * spacing.lg}px;
  align-items: center;
`;
