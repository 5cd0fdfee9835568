import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** Part of the database path: a different name opens an empty database. */
const DATABASE_NAME = 'ringleaf';

export const keyValueStorage: KeyValueStorage =
  createAsyncStorage(DATABASE_NAME);
