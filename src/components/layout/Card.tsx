import styled, { css } from 'styled-components/native';
import { radius, sizes, spacing } from '../../theme/tokens';

/** The glass surface, for cards that are not a plain View, such as a styled Touchable. */
export const glassSurface = css`
  border-radius: ${radius.card}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Card = styled.View`
  ${glassSurface}
  padding: ${spacing.lg}px;
`;

export default Card;
