import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  setText: text =>
    new Promise(resolve => {
      SystemClipboard.setString(text);
      resolve();
    }),
};
