import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import styled, { useTheme } from 'styled-components/native';
import IconButton from '../../../components/controls/IconButton';
import Touchable from '../../../components/controls/Touchable';
import AppIcon from '../../../components/display/AppIcon';
import AppText from '../../../components/display/AppText';
import ColorDot from '../../../components/display/ColorDot';
import { radius, spacing } from '../../../theme/tokens';

interface CategoryOptionProps {
  name: string;
  color: string;
  isSelected: boolean;
  onSelect: () => void;
  onEdit?: () => void;
}

export default function CategoryOption({
  name,
  color,
  isSelected,
  onSelect,
  onEdit,
}: CategoryOptionProps) {
  const { colors } = useTheme();
  return (
    <Row $isSelected={isSelected}>
      <Choice
        role="radio"
        label={name}
        aria-checked={isSelected}
        onPress={onSelect}
      >
        <ColorDot color={color} />
        <Name variant="itemTitle" font={isSelected ? 'semibold' : 'medium'}>
          {name}
        </Name>
        {isSelected && <AppIcon icon={Check} color={colors.primary} />}
      </Choice>
      {onEdit && (
        <IconButton label={`Edit ${name}`} icon={Pencil} onPress={onEdit} />
      )}
    </Row>
  );
}

const Row = styled.View<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  border-radius: ${radius.field}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.surfaceHigh : 'transparent'};
`;

const Choice = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const Name = styled(AppText)`
  flex: 1;
`;
