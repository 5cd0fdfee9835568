import type { LucideIcon } from 'lucide-react-native';
import styled, { useTheme } from 'styled-components/native';
import AppText from '../../components/display/AppText';
import IconTile from '../../components/display/IconTile';
import { spacing } from '../../theme/tokens';

interface FileSummaryProps {
  icon: LucideIcon;
  name: string;
  description?: string;
}

export default function FileSummary({
  icon,
  name,
  description,
}: FileSummaryProps) {
  const { colors } = useTheme();
  return (
    <Row>
      <IconTile icon={icon} color={colors.primary} />
      <Texts>
        <AppText variant="itemTitle" numberOfLines={2}>
          {name}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </Texts>
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Texts = styled.View`
  flex: 1;
`;
