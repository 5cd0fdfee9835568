import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getFontStyle } from '../../../../theme/typography';

/** A nested Text takes the size of its parent. The monospaced font is wider, so it is tightened. */
const CODE_STYLE = {
  ...getFontStyle('code'),
  letterSpacing: -0.5,
};

export default function InlineCode({ code }: { code: string }) {
  const { colors } = useTheme();
  return (
    <Text style={[CODE_STYLE, { backgroundColor: colors.surfaceHigh }]}>
      {code}
    </Text>
  );
}
