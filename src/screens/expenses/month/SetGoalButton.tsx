import styled from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import GoalsSheet from '../goals/GoalsSheet';

const LABEL = 'Set a goal';

/** The centre of the rings while the month has no overall goal. */
export default function SetGoalButton({ isCompact }: { isCompact: boolean }) {
  const { openSheet } = useOverlays();
  return (
    <Target label={LABEL} onPress={() => openSheet(<GoalsSheet />)}>
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        font="semibold"
        color="primary"
        align="center"
        maxScale={isCompact ? 1.2 : 1.8}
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
