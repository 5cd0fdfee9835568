import styled from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import type { TextVariant } from '../../../theme/typography';
import GoalsSheet from '../goals/GoalsSheet';

const LABEL = 'Set a goal';
const MAX_LABEL_SCALE = 1.3;

/** The centre of the rings while the month has no overall goal. */
export default function SetGoalButton({ variant }: { variant: TextVariant }) {
  const { openSheet } = useOverlays();
  return (
    <Target label={LABEL} onPress={() => openSheet(<GoalsSheet />)}>
      <AppText
        variant={variant}
        font="semibold"
        color="primary"
        align="center"
        maxScale={MAX_LABEL_SCALE}
      >
        {LABEL}
      </AppText>
    </Target>
  );
}

const Target = styled(Touchable)`
  max-width: 100%;
  justify-content: center;
`;
