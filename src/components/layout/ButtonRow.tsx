import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';

/** Buttons side by side, which wrap when large text needs the room. */
const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${spacing.md}px;
  row-gap: ${spacing.sm}px;
`;

export default ButtonRow;
