import X from 'lucide-react-native/icons/x';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { opacities, radius, spacing } from '../../theme/tokens';
import { MAX_CHROME_SCALE } from '../../theme/typography';
import IconButton from '../controls/IconButton';
import AppText from '../display/AppText';

const HANDLE_WIDTH = 36;
/** Less than the 5 pt at which ActionSheet's own idle pan gesture would take the touch. */
const DRAG_ACTIVATION_DISTANCE = 4;
const DRAG_CLOSE_DISTANCE = 40;

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export default function SheetHeader({ title, onClose }: SheetHeaderProps) {
  const dragDown = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    runOnJS: true,
    onDeactivate: ({ canceled, translationY }) => {
      if (!canceled && translationY > DRAG_CLOSE_DISTANCE) {
        onClose();
      }
    },
  });
  return (
    <GestureDetector gesture={dragDown}>
      <Header collapsable={false}>
        <Handle />
        <TitleRow>
          <Title
            role="heading"
            variant="section"
            numberOfLines={2}
            maxScale={MAX_CHROME_SCALE}
          >
            {title}
          </Title>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </TitleRow>
      </Header>
    </GestureDetector>
  );
}

const Header = styled.View`
  padding: ${spacing.sm}px ${spacing.sm}px ${spacing.xs}px ${spacing.xl}px;
`;

const Handle = styled.View`
  align-self: center;
  width: ${HANDLE_WIDTH}px;
  height: ${spacing.xs}px;
  margin: 0 ${spacing.md}px ${spacing.xs}px 0;
  border-radius: ${radius.round}px;
  background-color: ${({ theme }) => theme.colors.onSurfaceVariant};
  opacity: ${opacities.disabled};
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Title = styled(AppText)`
  flex: 1;
`;
