import styled from 'styled-components/native';
import { radius, sizes } from '../../theme/tokens';

export default function ColorDot({ color }: { color: string }) {
  return <Dot style={{ backgroundColor: color }} />;
}

const Dot = styled.View`
  width: ${sizes.dot}px;
  height: ${sizes.dot}px;
  border-radius: ${radius.round}px;
`;
