import { useState, type ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { radius, sizes, spacing } from '../../theme/tokens';
import type { StyleableProps } from '../styleable';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import Field from './Field';

export interface TextFieldProps
  extends StyleableProps, Omit<AppTextInputProps, 'style'> {
  error?: string;
  /** Shows no label above the field; `leading` and the placeholder explain it. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A filled text field. Pass a length error instead of `maxLength`, which would cut a paste. */
export default function TextField({
  error,
  isLabelHidden = false,
  leading,
  trailing,
  style,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : 'transparent';
  return (
    <Field
      label={isLabelHidden ? undefined : inputProps.label}
      error={error}
      style={style}
      className={className}
    >
      <Box $borderColor={error === undefined ? focusColor : colors.error}>
        {leading}
        <Input
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Box>
    </Field>
  );
}

const Box = styled.View<{ $borderColor: string }>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.lg}px;
  border-radius: ${radius.field}px;
  border-width: ${sizes.border}px;
  border-color: ${({ $borderColor }) => $borderColor};
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Input = styled(AppTextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${sizes.touchTarget}px;
  padding-top: ${spacing.md}px;
  padding-bottom: ${spacing.md}px;
`;
