import type { ComponentType, RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { IsoDate } from '../utils/dates';

/** Concurrent calls are unordered. A call takes at most 999 keys, and a value about 2 MB. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  /** Maps each of `keys` to its value, or to null if it is absent. */
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface FileSystem {
  /** Writes a temporary file, replacing one of the same name, and returns its path. */
  writeTemporaryFile: (fileName: string, bytes: Uint8Array) => Promise<string>;
  readFile: (path: string) => Promise<Uint8Array>;
  getByteCount: (path: string) => Promise<number>;
  /** Called at launch, because a share target may read a file after the share sheet has closed. */
  removeTemporaryFiles: () => Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  /** Null if the document provider does not report a size. */
  byteCount: number | null;
}

export interface OutgoingFile {
  path: string;
  mimeType: string;
}

export type HandoverResult = 'completed' | 'cancelled';

export interface FilePicker {
  /** Opens the system document picker for any file type. Returns no files on cancel. */
  pickFiles: (options: { allowMultiple: boolean }) => Promise<PickedFile[]>;
  /** Copies `file` to a temporary file and returns its path. */
  copyToTemporaryFile: (file: PickedFile) => Promise<string>;
  /** Asks where to save a copy of `file`, under the file name in its path. */
  saveFile: (file: OutgoingFile) => Promise<HandoverResult>;
}

export interface ShareSheet {
  shareFile: (file: OutgoingFile) => Promise<HandoverResult>;
}

export interface Clipboard {
  setText: (text: string) => Promise<void>;
}

export interface Haptics {
  triggerLightImpact: () => void;
}

export interface CaptureOptions {
  fileName: string;
  widthPixels: number;
  heightPixels: number;
}

export interface ViewCapture {
  /** Writes the view as a temporary PNG file and returns its path. */
  capturePng: (
    viewRef: RefObject<HostInstance | null>,
    options: CaptureOptions,
  ) => Promise<string>;
}

/** The picker is open while it is mounted: a dialog on Android, an inline calendar on iOS. */
export interface DatePickerProps {
  value: IsoDate;
  onSelect: (date: IsoDate) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface AppServices {
  storage: KeyValueStorage;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  haptics: Haptics;
  viewCapture: ViewCapture;
  DatePicker: ComponentType<DatePickerProps>;
  /** A BCP 47 tag, such as `de-DE`. */
  locale: string;
  /** Returns the system text size multiplier. */
  getFontScale: () => number;
}
