import Code from 'lucide-react-native/icons/code';
import { memo } from 'react';
import styled, { useTheme } from 'styled-components/native';
import AppIcon from '../../../components/display/AppIcon';
import AppText from '../../../components/display/AppText';
import ProgressBar from '../../../components/display/ProgressBar';
import type { NoteSummary } from '../../../domain/notes/noteSummary';
import { radius, sizes, spacing } from '../../../theme/tokens';

/** The checklist progress and the code language of a tile. */
function NoteBadges({ summary }: { summary: NoteSummary }) {
  const { colors } = useTheme();
  const { taskCount, doneTaskCount, codeLanguage } = summary;
  if (taskCount === 0 && codeLanguage === undefined) {
    return null;
  }
  return (
    <Row>
      {taskCount > 0 && (
        <Progress>
          <BarArea>
            <ProgressBar
              ratio={doneTaskCount / taskCount}
              color={
                doneTaskCount === taskCount ? colors.success : colors.primary
              }
            />
          </BarArea>
          <AppText variant="caption" color="onSurfaceVariant" isTabular>
            {`${doneTaskCount}/${taskCount}`}
          </AppText>
        </Progress>
      )}
      {codeLanguage !== undefined && (
        <CodeBadge>
          <AppIcon icon={Code} size="small" />
          <Language variant="caption" font="code" numberOfLines={1}>
            {codeLanguage}
          </Language>
        </CodeBadge>
      )}
    </Row>
  );
}

export default memo(NoteBadges);

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  gap: ${spacing.sm}px;
`;

// Without a basis, Yoga measures the row as two lines and leaves the second one blank.
const Progress = styled.View`
  flex-grow: 1;
  flex-basis: ${({ theme }) => sizes.touchTarget + spacing.xxxl * theme.fontScale}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
`;

const BarArea = styled.View`
  flex-grow: 1;
  min-width: ${sizes.touchTarget}px;
`;

const CodeBadge = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  max-width: 100%;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radius.small}px;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Language = styled(AppText)`
  flex-shrink: 1;
`;
