import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import { iconSizes } from '../../theme/tokens';

interface AppIconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  /** Defaults to `onSurfaceVariant`. */
  color?: string;
  isFilled?: boolean;
}

/** A decorative icon: the control or text beside it carries the meaning. */
export default function AppIcon({
  icon: Shape,
  size = 'medium',
  color,
  isFilled = false,
}: AppIconProps) {
  const { colors } = useTheme();
  const stroke = color ?? colors.onSurfaceVariant;
  return (
    <Frame aria-hidden>
      <Shape
        size={iconSizes[size]}
        color={stroke}
        fill={isFilled ? stroke : 'none'}
      />
    </Frame>
  );
}

const Frame = styled.View`
  flex-shrink: 0;
`;
