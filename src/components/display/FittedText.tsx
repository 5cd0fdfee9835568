import { useState } from 'react';
import styled from 'styled-components/native';
import { estimateFigureWidth, typography } from '../../theme/typography';
import AppText, { type AppTextProps } from './AppText';

interface FittedTextProps extends Pick<
  AppTextProps,
  'variant' | 'color' | 'font' | 'align'
> {
  children: string;
  /** The available width. Without it, the text fills its parent and measures it. */
  width?: number;
}

/** A figure on one line that scales down instead of being truncated. */
export default function FittedText({
  children,
  variant = 'figure',
  width,
  ...textProps
}: FittedTextProps) {
  const [measuredWidth, setMeasuredWidth] = useState(Infinity);
  const naturalWidth =
    estimateFigureWidth(children) * typography[variant].fontSize;
  const text = (
    <AppText
      {...textProps}
      variant={variant}
      isTabular
      maxScale={(width ?? measuredWidth) / naturalWidth}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </AppText>
  );

  if (width !== undefined) {
    return text;
  }
  return (
    <Frame
      // A hidden screen reports a width of 0.
      onLayout={event =>
        setMeasuredWidth(event.nativeEvent.layout.width || Infinity)
      }
    >
      {text}
    </Frame>
  );
}

const Frame = styled.View`
  align-self: stretch;
`;
