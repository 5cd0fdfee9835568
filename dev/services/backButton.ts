import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes the Escape key act as Android's back button, which react-native-web does not implement. */
export function installBackButton(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
  // The capture phase, because a text input stops the propagation of key events.
  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key === 'Escape') {
        [...listeners]
          .reverse()
          .some(listener => listener({ type: 'hardwareBackPress', timeStamp }));
      }
    },
    { capture: true },
  );
}
