import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { PAGE_GUTTER, sizes, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { useOverlayStore } from './OverlayContext';
import Toast from './Toast';

const MESSAGE_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const UNDO_DURATION_MS = 5000;

interface ToastLayerProps {
  isAboveSheet: boolean;
  hasDock: boolean;
}

/** Shows toasts at the bottom, clear of the dock, or at the top while a sheet or the keyboard occupies the bottom. */
export default function ToastLayer({ isAboveSheet, hasDock }: ToastLayerProps) {
  const { messageToast, undoToast, dismissMessageToast, runUndo, actions } =
    useStore(useOverlayStore());
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { top } = useSafeAreaInsets();
  const { dockClearance, bottomClearance } = useLayout();
  const position =
    isAboveSheet || isKeyboardVisible
      ? { top: top + spacing.sm }
      : { bottom: hasDock ? dockClearance : bottomClearance };

  return (
    <Stack style={position}>
      {messageToast && (
        <Toast
          key={messageToast.id}
          message={messageToast.message}
          icon={messageToast.isError ? TriangleAlert : Check}
          durationMs={
            messageToast.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS
          }
          onTimeout={dismissMessageToast}
        />
      )}
      {undoToast && (
        <Toast
          key={undoToast.id}
          message={undoToast.message}
          durationMs={UNDO_DURATION_MS}
          onTimeout={actions.dismissUndoToast}
          onUndo={runUndo}
        />
      )}
    </Stack>
  );
}

const Stack = styled.View`
  position: absolute;
  align-self: center;
  width: 100%;
  max-width: ${sizes.maxSheetWidth}px;
  gap: ${spacing.sm}px;
  padding: 0 ${PAGE_GUTTER}px;
`;
