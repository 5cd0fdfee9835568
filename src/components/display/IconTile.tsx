import type { LucideIcon } from 'lucide-react-native';
import styled from 'styled-components/native';
import { withOpacity } from '../../theme/theme';
import { opacities, radius, sizes } from '../../theme/tokens';
import AppIcon from './AppIcon';

interface IconTileProps {
  icon: LucideIcon;
  color: string;
}

export default function IconTile({ icon, color }: IconTileProps) {
  return (
    <Tile style={{ backgroundColor: withOpacity(color, opacities.tint) }}>
      <AppIcon icon={icon} color={color} />
    </Tile>
  );
}

const Tile = styled.View`
  width: ${sizes.tile}px;
  height: ${sizes.tile}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.tile}px;
`;
