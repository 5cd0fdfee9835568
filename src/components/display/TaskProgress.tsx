import styled, { useTheme } from 'styled-components/native';
import AppText from './AppText';
import ProgressBar from './ProgressBar';
import { spacing } from '../../theme/tokens';

interface TaskProgressProps {
  label: string;
  ratio: number;
}

export default function TaskProgress({ label, ratio }: TaskProgressProps) {
  const { colors } = useTheme();
  const percent = Math.round(ratio * 100);
  return (
    <Container
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Texts>
        <Label variant="secondary" color="onSurfaceVariant">
          {label}
        </Label>
        <AppText variant="secondary" font="semibold" isTabular>
          {percent}%
        </AppText>
      </Texts>
      <ProgressBar ratio={ratio} color={colors.primary} />
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px 0;
`;

const Texts = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
`;

const Label = styled(AppText)`
  flex: 1;
`;
