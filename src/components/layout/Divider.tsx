import styled from 'styled-components/native';
import { sizes } from '../../theme/tokens';

const Divider = styled.View`
  height: ${sizes.border}px;
  background-color: ${({ theme }) => theme.colors.outlineVariant};
`;

export default Divider;
