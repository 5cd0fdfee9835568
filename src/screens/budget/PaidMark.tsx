import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import AppIcon from '../../components/display/AppIcon';

interface PaidMarkProps {
  label: string;
  isPaid: boolean;
  onPress: () => void;
}

export default function PaidMark({ label, isPaid, onPress }: PaidMarkProps) {
  const { colors } = useTheme();
  return (
    <Target
      role="checkbox"
      label={label}
      aria-checked={isPaid}
      onPress={onPress}
    >
      <AppIcon
        icon={isPaid ? CircleCheck : Circle}
        size="large"
        color={isPaid ? colors.success : colors.onSurfaceVariant}
      />
    </Target>
  );
}

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;
