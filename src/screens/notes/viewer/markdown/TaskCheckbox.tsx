import Check from 'lucide-react-native/icons/check';
import { use } from 'react';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../../components/controls/Touchable';
import AppIcon from '../../../../components/display/AppIcon';
import { getInlineText } from '../../../../domain/markdown/parseInline';
import { truncateText } from '../../../../domain/markdown/textSlices';
import { radius, sizes } from '../../../../theme/tokens';
import { LinkReferencesContext } from './LinkReferencesContext';
import { CHECKBOX_SIZE } from './metrics';

const MAX_LABEL_SOURCE_LENGTH = 300;

interface TaskCheckboxProps {
  /** The inline Markdown of the item, which names the checkbox. */
  source: string;
  isChecked: boolean;
  onPress: () => void;
}

export default function TaskCheckbox({
  source,
  isChecked,
  onPress,
}: TaskCheckboxProps) {
  const { colors } = useTheme();
  const label = getInlineText(
    truncateText(source, MAX_LABEL_SOURCE_LENGTH),
    use(LinkReferencesContext),
  );
  return (
    <Target
      role="checkbox"
      label={label || 'Empty item'}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <Box $isChecked={isChecked}>
        {isChecked && (
          <AppIcon icon={Check} size="small" color={colors.onPrimary} />
        )}
      </Box>
    </Target>
  );
}

// The box aligns with the text above it, so its target extends into the margin.
const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
  margin-left: ${(CHECKBOX_SIZE - sizes.touchTarget) / 2}px;
`;

const Box = styled.View<{ $isChecked: boolean }>`
  width: ${CHECKBOX_SIZE}px;
  height: ${CHECKBOX_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.small}px;
  border-width: ${2 * sizes.border}px;
  border-color: ${({ theme, $isChecked }) =>
    $isChecked ? theme.colors.primary : theme.colors.onSurfaceVariant};
  background-color: ${({ theme, $isChecked }) =>
    $isChecked ? theme.colors.primary : 'transparent'};
`;
