import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Quote from 'lucide-react-native/icons/quote';
import SquareCode from 'lucide-react-native/icons/square-code';
import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppIcon from '../../../components/display/AppIcon';
import type { Format } from '../../../domain/notes/editing/formats';
import { radius, sizes } from '../../../theme/tokens';

const BUTTONS: Record<Format, { label: string; icon: LucideIcon }> = {
  heading1: { label: 'Heading 1', icon: Heading1 },
  heading2: { label: 'Heading 2', icon: Heading2 },
  heading3: { label: 'Heading 3', icon: Heading3 },
  bold: { label: 'Bold', icon: Bold },
  italic: { label: 'Italic', icon: Italic },
  checklist: { label: 'Checklist', icon: ListChecks },
  quote: { label: 'Quote', icon: Quote },
  list: { label: 'Bulleted list', icon: List },
  codeBlock: { label: 'Code block', icon: SquareCode },
};

interface FormatButtonProps {
  format: Format;
  width: number;
  isActive: boolean;
  isDisabled: boolean;
  onToggle: (format: Format) => void;
}

function FormatButton({
  format,
  width,
  isActive,
  isDisabled,
  onToggle,
}: FormatButtonProps) {
  const { colors } = useTheme();
  const { label, icon } = BUTTONS[format];
  return (
    <Target
      label={label}
      style={{ width }}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={() => onToggle(format)}
    >
      <Indicator $isActive={isActive}>
        <AppIcon
          icon={icon}
          color={isActive ? colors.onPrimaryContainer : colors.onSurfaceVariant}
        />
      </Indicator>
    </Target>
  );
}

export default memo(FormatButton);

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

const Indicator = styled.View<{ $isActive: boolean }>`
  width: ${sizes.tile}px;
  height: ${sizes.tile}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.tile}px;
  background-color: ${({ theme, $isActive }) =>
    $isActive ? theme.colors.primaryContainer : 'transparent'};
`;
