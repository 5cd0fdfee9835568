import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import AppText from '../../../components/display/AppText';
import type { ImportRemark } from '../../../domain/transfer/importReport';
import { spacing } from '../../../theme/tokens';
import { formatInteger } from '../../../utils/text';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 50;

interface RemarkGroupProps {
  reason: string;
  remarks: ImportRemark[];
}

/** One reason and the rows or files that it applies to. */
export default function RemarkGroup({ reason, remarks }: RemarkGroupProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const nextCount = Math.min(PAGE_SIZE, remarks.length - visibleCount);
  const sources = remarks.slice(0, visibleCount).map(({ source }) => source);
  return (
    <Container>
      <Heading>
        <Reason font="medium">{reason}</Reason>
        <AppText font="semibold" color="onSurfaceVariant" isTabular>
          {formatInteger(remarks.length)}
        </AppText>
      </Heading>
      <AppText variant="secondary" color="onSurfaceVariant">
        {sources.join('\n')}
      </AppText>
      {nextCount > 0 && (
        <MoreButton
          label={`Show ${nextCount} more`}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const Heading = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
`;

const Reason = styled(AppText)`
  flex: 1;
`;

// The margins cancel the button's padding, so that its label lines up with the text above.
const MoreButton = styled(Button)`
  align-self: flex-start;
  margin: ${-spacing.xs}px 0 ${-spacing.md}px ${-spacing.lg}px;
`;
