import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import Field from './Field';

interface ChipFieldProps {
  label?: string;
  error?: string;
}

/** A labelled group of chips that wrap. */
export default function ChipField({
  label,
  error,
  children,
}: PropsWithChildren<ChipFieldProps>) {
  return (
    <Field label={label} error={error}>
      <Chips>{children}</Chips>
    </Field>
  );
}

// Cancels the margin of touch target that each chip has above and below its pill.
const Chips = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
  margin: -${spacing.xs}px 0;
`;
