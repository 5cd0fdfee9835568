import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import AppText from '../display/AppText';
import ColorDot from '../display/ColorDot';
import FittedText from '../display/FittedText';
import type { Ring } from './ConcentricRings';

export interface LabelledRing extends Ring {
  label: string;
  /** The emphasised figure: "$17,000". */
  valueText: string;
  /** Follows `valueText`: "68%", "/ $1,600" or "Over by $27". */
  detailText: string;
}

interface RingLegendRowProps {
  ring: LabelledRing;
  width: number;
}

/** States a ring's value, and is that ring's element for screen readers. */
export default function RingLegendRow({ ring, width }: RingLegendRowProps) {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={ring.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(ring.ratio, 1) * 100)}
      aria-valuetext={`${ring.valueText} ${ring.detailText}`}
    >
      <LabelLine>
        <ColorDot color={ring.color} />
        <Label variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {ring.label}
        </Label>
      </LabelLine>
      <Figures>
        <FittedText variant="itemTitle" width={width}>
          {ring.valueText}
        </FittedText>
        <FittedText
          variant="secondary"
          color={ring.ratio > 1 ? 'error' : 'onSurfaceVariant'}
          width={width}
        >
          {ring.detailText}
        </FittedText>
      </Figures>
    </Row>
  );
}

const Row = styled.View`
  gap: ${spacing.xxs}px;
`;

const LabelLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm - spacing.xxs}px;
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;

const Figures = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: ${spacing.xs}px;
`;
