import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import AppIcon from '../display/AppIcon';
import AppText from '../display/AppText';
import Touchable from './Touchable';

/** The width of a label of about ten characters with its padding, at a font scale of 1. */
const LABEL_WIDTH = 92;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces the visible label; `label` remains the accessible name. */
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { textWidth } = useLayout();
  const hasIcons = segments.some(segment => segment.icon);
  const isStacked = !hasIcons && textWidth < segments.length * LABEL_WIDTH;
  return (
    <Track role="radiogroup" aria-label={label} $isStacked={isStacked}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const contentToken = isSelected
          ? 'onPrimaryContainer'
          : 'onSurfaceVariant';
        return (
          <Target
            key={segment.value}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            $isStacked={isStacked}
            $hasIcon={hasIcons}
          >
            <Thumb $isSelected={isSelected}>
              {segment.icon ? (
                <AppIcon icon={segment.icon} color={colors[contentToken]} />
              ) : (
                <AppText variant="control" color={contentToken} align="center">
                  {segment.label}
                </AppText>
              )}
            </Thumb>
          </Target>
        );
      })}
    </Track>
  );
}

const Track = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  border-radius: ${radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

// Yoga stretches a content-sized parent around a growing child, so icon segments do not grow.
const Target = styled(Touchable)<{ $isStacked: boolean; $hasIcon: boolean }>`
  flex-grow: ${({ $isStacked, $hasIcon }) => ($isStacked || $hasIcon ? 0 : 1)};
  flex-basis: ${({ $isStacked }) => ($isStacked ? 'auto' : `${sizes.touchTarget}px`)};
  padding: ${spacing.xs}px;
`;

const Thumb = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.sheet}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primaryContainer : 'transparent'};
`;
