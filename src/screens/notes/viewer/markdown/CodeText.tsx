import { useMemo } from 'react';
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import AppText from '../../../../components/display/AppText';
import { highlightCode } from '../../../../domain/markdown/highlightCode';
import { getSyntaxColors } from './syntaxColors';

/** The width of a tab differs between platforms. */
const TAB_SPACES = '    ';

interface CodeTextProps {
  text: string;
  language: string;
}

export default function CodeText({ text, language }: CodeTextProps) {
  const syntaxColors = getSyntaxColors(useTheme());
  const spans = useMemo(() => highlightCode(text, language), [text, language]);
  return (
    <AppText variant="code" selectable>
      {spans.map(span => {
        const spanText = span.text.replaceAll('\t', TAB_SPACES);
        return span.role === 'plain' ? (
          spanText
        ) : (
          <Text key={span.offset} style={{ color: syntaxColors[span.role] }}>
            {spanText}
          </Text>
        );
      })}
    </AppText>
  );
}
