import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getFontStyle, typography } from '../../../../theme/typography';

/** The monospaced font looks larger than running text of the same size. */
const REDUCED_SIZE = { fontSize: typography.control.fontSize };

interface InlineCodeProps {
  code: string;
  isInHeading: boolean;
}

/** Nested text has no padding or corner radius on a phone, and padding with spaces would be copied with the code. */
export default function InlineCode({ code, isInHeading }: InlineCodeProps) {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        getFontStyle('code'),
        !isInHeading && REDUCED_SIZE,
        { backgroundColor: colors.surfaceHigh },
      ]}
    >
      {code}
    </Text>
  );
}
