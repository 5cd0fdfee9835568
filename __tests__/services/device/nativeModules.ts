// Registers the native modules beneath the adapters. Import it before an adapter.
import { NativeModules } from 'react-native';
import './nativeFileSystem';

export const nativeStorage = {
  getKeys: jest.fn(),
  getValues: jest.fn(),
  setValues: jest.fn(),
  removeValues: jest.fn(),
};
export const nativePicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};
export const nativeClipboard = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setString: jest.fn(),
};
export const nativeHaptics = { trigger: jest.fn() };
export const nativeViewShot = { captureRef: jest.fn() };
export const nativeDateDialog = { open: jest.fn(), dismiss: jest.fn() };

Object.assign(NativeModules, {
  RNAsyncStorage: nativeStorage,
  RNDocumentPicker: nativePicker,
  RNShare: nativeShare,
  RNCClipboard: nativeClipboard,
  RNHapticFeedback: nativeHaptics,
  RNViewShot: nativeViewShot,
  RNCDatePicker: nativeDateDialog,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  SettingsManager: {
    getConstants: () => ({ settings: {} }),
    setValues: () => undefined,
  },
});

/** Builds the error with which React Native rejects a native promise. */
export function buildNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});
