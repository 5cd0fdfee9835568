import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { FORMATS, type Format } from '../../../domain/notes/editing/formats';
import { PAGE_GUTTER, sizes } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import FormatButton from './FormatButton';

interface FormatToolbarProps {
  activeFormats: readonly Format[];
  onToggle: (format: Format) => void;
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
}: FormatToolbarProps) {
  const { bottom } = useSafeAreaInsets();
  const buttonWidth = getButtonWidth(
    useLayout().contentWidth + 2 * PAGE_GUTTER,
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
    </Bar>
  );
}

const Bar = styled.View`
  border-top-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surfaceOpaque};
`;
