import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import AppText, {
  type AppTextProps,
} from '../../../components/display/AppText';
import { findMatchRanges } from '../../../domain/notes/search/matchRanges';
import { withOpacity } from '../../../theme/theme';
import { opacities } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';

/** Bounds the nested text views of a one-letter search. */
const MAX_HIGHLIGHT_COUNT = 12;

interface HighlightedTextProps extends AppTextProps {
  children: string;
  /** Folded search terms. */
  terms: readonly string[];
}

export default function HighlightedText({
  children: text,
  terms,
  ...textProps
}: HighlightedTextProps) {
  const { colors } = useTheme();
  const ranges = findMatchRanges(text, terms).slice(0, MAX_HIGHLIGHT_COUNT);
  const highlightStyle = {
    fontFamily: fonts.semibold,
    color: colors.onSurface,
    backgroundColor: withOpacity(colors.star, 2 * opacities.tint),
  };
  return (
    <AppText {...textProps}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <Text key={start} style={highlightStyle}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </AppText>
  );
}
