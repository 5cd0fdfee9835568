import { Text, View } from 'react-native';
import { createOverlayStore } from '../../src/components/overlays/overlayStore';

const DIALOG = { title: 'Delete this note?', confirmLabel: 'Delete' };

it('opens one sheet for two requests of the same type', () => {
  const { getState } = createOverlayStore();

  getState().actions.openSheet(<View />);
  getState().actions.openSheet(<View />);

  expect(getState().sheets).toHaveLength(1);
});

it('opens a sheet of another type above an open one', () => {
  const { getState } = createOverlayStore();

  getState().actions.openSheet(<View />);
  getState().actions.openSheet(<Text />);

  expect(getState().sheets).toHaveLength(2);
});

it('declines a repeated request for the open dialog', async () => {
  const { actions } = createOverlayStore().getState();
  void actions.showDialog(DIALOG);

  expect(await actions.showDialog(DIALOG)).toBe(false);
});

it('runs Undo once when it is pressed twice', () => {
  const { actions, runUndo } = createOverlayStore().getState();
  const undo = jest.fn();
  actions.showUndoToast({
    groupKey: 'a',
    formatMessage: () => 'Deleted',
    undo,
  });

  runUndo();
  runUndo();

  expect(undo).toHaveBeenCalledTimes(1);
});
