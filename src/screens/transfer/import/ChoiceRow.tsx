import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppIcon from '../../../components/display/AppIcon';
import AppText from '../../../components/display/AppText';
import { sizes, spacing } from '../../../theme/tokens';

interface ChoiceRowProps {
  label: string;
  example?: string;
  isChecked: boolean;
  onPress: () => void;
}

export default function ChoiceRow({
  label,
  example,
  isChecked,
  onPress,
}: ChoiceRowProps) {
  const { colors } = useTheme();
  return (
    <Target
      role="radio"
      label={label}
      accessibilityHint={example}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <AppIcon
        icon={isChecked ? CircleCheck : Circle}
        size="large"
        color={isChecked ? colors.primary : undefined}
      />
      <Texts>
        <AppText variant="itemTitle" font="medium">
          {label}
        </AppText>
        {example !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {example}
          </AppText>
        )}
      </Texts>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.row}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const Texts = styled.View`
  flex: 1;
`;
