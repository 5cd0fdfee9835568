import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useStoreApi } from '../../context/StoreContext';
import type { StoreState } from '../../store/types';

/**
 * Like `useAppStore`, but holds its value while another screen covers this one,
 * so that the editor's autosave renders nothing behind it.
 */
export function useFocusedStore<T>(selector: (state: StoreState) => T): T {
  const store = useStoreApi();
  const navigation = useNavigation();
  const snapshotRef = useRef(store.getState());

  const subscribe = useCallback(
    (onChange: () => void) => {
      function refreshState() {
        if (navigation.isFocused()) {
          snapshotRef.current = store.getState();
          onChange();
        }
      }
      const unsubscribeFromStore = store.subscribe(refreshState);
      const unsubscribeFromFocus = navigation.addListener(
        'focus',
        refreshState,
      );
      refreshState();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(snapshotRef.current));
}
