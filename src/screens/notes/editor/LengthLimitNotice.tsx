import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled from 'styled-components/native';
import Callout from '../../../components/display/Callout';
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
} from '../../../domain/notes/schemas';
import { PAGE_GUTTER, spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/text';

const LIMITS = {
  title: `A title holds up to ${formatCount(MAX_NOTE_TITLE_LENGTH, 'character')}`,
  body: `A note holds up to ${formatCount(MAX_NOTE_BODY_LENGTH, 'character')}`,
};

export default function LengthLimitNotice({
  field,
}: {
  field: keyof typeof LIMITS;
}) {
  const message = `${LIMITS[field]}, so that text wasn't added.`;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <Container role="alert">
      <Callout icon={TriangleAlert} isWarning>
        {message}
      </Callout>
    </Container>
  );
}

const Container = styled.View`
  padding: ${spacing.sm}px ${PAGE_GUTTER}px;
`;
