import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import AppText from '../display/AppText';

interface FieldProps {
  label?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A form control with its label above and its validation message below. */
export default function Field({
  label,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <Container style={style}>
      {label !== undefined && (
        <AppText variant="secondary" font="semibold" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
        >
          {error}
        </AppText>
      )}
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm - spacing.xxs}px;
`;
