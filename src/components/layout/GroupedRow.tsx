import styled from 'styled-components/native';
import { radius, sizes } from '../../theme/tokens';

interface GroupedRowProps {
  $isFirst: boolean;
  $isLast: boolean;
}

/** One slice of a glass card, so that the rows of a virtualised list read as a single card. */
const GroupedRow = styled.View<GroupedRowProps>`
  overflow: hidden;
  border-width: ${sizes.border}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? sizes.border : 0)}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? radius.card : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? radius.card : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? radius.card : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? radius.card : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export default GroupedRow;
