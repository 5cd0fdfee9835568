import { css } from 'styled-components/native';
import { spacing } from '../../../theme/tokens';

/** Lays out the name and amount cells of a row, beside each other or stacked. */
export const tableCells = css<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'stretch' : 'center')};
  justify-content: space-between;
  padding: ${spacing.sm + spacing.xxs}px 0 ${spacing.sm + spacing.xxs}px
    ${spacing.lg}px;
`;

export const nameCell = css`
  flex-grow: 1;
  flex-shrink: 1;
`;
