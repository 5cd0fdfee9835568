import styled from 'styled-components/native';
import { glassSurface } from './Card';

/** A glass card of `ListRow`s, with a `Divider` between each two. */
const RowGroup = styled.View`
  ${glassSurface}
  overflow: hidden;
`;

export default RowGroup;
