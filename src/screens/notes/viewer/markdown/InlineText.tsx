import { use, useMemo } from 'react';
import AppText, {
  type AppTextProps,
} from '../../../../components/display/AppText';
import { parseInline } from '../../../../domain/markdown/parseInline';
import { typography, type TextVariant } from '../../../../theme/typography';
import { renderInline, STRUCK_STYLE } from './inlineRules';
import { LinkReferencesContext } from './LinkReferencesContext';

interface InlineTextProps extends Omit<AppTextProps, 'children' | 'style'> {
  /** Inline Markdown. */
  source: string;
  variant: TextVariant;
  isStruck?: boolean;
}

export default function InlineText({
  source,
  isStruck = false,
  ...textProps
}: InlineTextProps) {
  const references = use(LinkReferencesContext);
  const isBold =
    (textProps.font ?? typography[textProps.variant].font) !== 'regular';
  const content = useMemo(
    () => renderInline(parseInline(source, references), isBold),
    [source, references, isBold],
  );
  return (
    <AppText {...textProps} selectable style={isStruck && STRUCK_STYLE}>
      {content}
    </AppText>
  );
}
