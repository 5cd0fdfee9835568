import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/palettes';
import AppIcon from '../display/AppIcon';
import Touchable from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  label,
  icon,
  onPress,
  color = 'onSurfaceVariant',
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Target label={label} onPress={onPress} disabled={isDisabled}>
      <AppIcon
        icon={icon}
        size="large"
        color={colors[color]}
        isFilled={isFilled}
      />
    </Target>
  );
}

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;
