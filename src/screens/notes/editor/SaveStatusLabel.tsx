import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled, { useTheme } from 'styled-components/native';
import AppIcon from '../../../components/display/AppIcon';
import AppText from '../../../components/display/AppText';
import { spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import type { SaveStatus } from './useAutosave';

/** Below this `textWidth`, the header has room for the icon only. */
const MIN_LABELLED_TEXT_WIDTH = 320;

const STATUSES = {
  pending: { text: 'Saving', icon: Ellipsis, color: 'onSurfaceVariant' },
  saved: { text: 'Saved', icon: Check, color: 'onSurfaceVariant' },
  failed: { text: 'Not saved', icon: TriangleAlert, color: 'error' },
} as const;

export default function SaveStatusLabel({ status }: { status: SaveStatus }) {
  const { colors } = useTheme();
  const { textWidth } = useLayout();
  if (status === 'blank') {
    return null;
  }
  const { text, icon, color } = STATUSES[status];
  return (
    <Row accessible role="img" aria-label={text}>
      <AppIcon icon={icon} size="small" color={colors[color]} />
      {textWidth >= MIN_LABELLED_TEXT_WIDTH && (
        <AppText variant="secondary" color={color}>
          {text}
        </AppText>
      )}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding-right: ${spacing.xs}px;
`;
