import { PixelRatio } from 'react-native';
import type { AppServices } from '../types';
import { clipboard } from './clipboard';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { getDeviceLocale } from './locale';
import { shareSheet } from './shareSheet';
import SystemDatePicker from './SystemDatePicker';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): AppServices {
  return {
    storage: keyValueStorage,
    fileSystem,
    filePicker,
    shareSheet,
    clipboard,
    haptics,
    viewCapture,
    DatePicker: SystemDatePicker,
    locale: getDeviceLocale(),
    getFontScale: () => PixelRatio.getFontScale(),
  };
}
