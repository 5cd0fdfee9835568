import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { Keyboard, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import IconButton from '../../../components/controls/IconButton';
import { FORMATS, type Format } from '../../../domain/notes/editing/formats';
import { PAGE_GUTTER, sizes } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import FormatButton from './FormatButton';

interface FormatToolbarProps {
  activeFormats: readonly Format[];
  onToggle: (format: Format) => void;
  /** Adds a button that dismisses the keyboard, for which an iPhone has no key. */
  canHideKeyboard: boolean;
}

/** Returns the button width. If the row must scroll, its last visible button is cut in half to show that. */
function getButtonWidth(rowWidth: number): number {
  const visibleCount = Math.floor(rowWidth / sizes.touchTarget - 0.5) + 0.5;
  return rowWidth >= FORMATS.length * sizes.touchTarget
    ? rowWidth / FORMATS.length
    : rowWidth / visibleCount;
}

export default function FormatToolbar({
  activeFormats,
  onToggle,
  canHideKeyboard,
}: FormatToolbarProps) {
  const { bottom } = useSafeAreaInsets();
  const buttonWidth = getButtonWidth(
    useLayout().contentWidth +
      2 * PAGE_GUTTER -
      (canHideKeyboard ? sizes.touchTarget : 0),
  );
  const isInCodeBlock = activeFormats.includes('codeBlock');
  return (
    <Bar
      role="toolbar"
      aria-label="Formatting"
      style={{ paddingBottom: bottom }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {FORMATS.map(format => (
          <FormatButton
            key={format}
            format={format}
            width={buttonWidth}
            isActive={activeFormats.includes(format)}
            isDisabled={isInCodeBlock && format !== 'codeBlock'}
            onToggle={onToggle}
          />
        ))}
      </ScrollView>
      {canHideKeyboard && (
        <IconButton
          label="Hide keyboard"
          icon={KeyboardOff}
          onPress={() => Keyboard.dismiss()}
        />
      )}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  border-top-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surfaceOpaque};
`;
