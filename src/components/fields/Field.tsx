import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import AppText from '../display/AppText';
import type { StyleableProps } from '../styleable';
import FieldError from './FieldError';

interface FieldProps extends StyleableProps {
  label?: string;
  error?: string;
}

/** A form control with its label above and its validation message below. */
export default function Field({
  label,
  error,
  children,
  ...styleProps
}: PropsWithChildren<FieldProps>) {
  return (
    <Container {...styleProps}>
      {label !== undefined && (
        <AppText variant="secondary" font="semibold" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && <FieldError>{error}</FieldError>}
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm - spacing.xxs}px;
`;
