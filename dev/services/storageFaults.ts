import type { KeyValueStorage } from '../../src/services/types';
import { FIRST_GENERATION } from '../../src/storage/generations';
import { getCollectionPrefix } from '../../src/storage/keys';
import type { Fault } from '../previewOptions';

const CORRUPT_NOTE_KEY = `${getCollectionPrefix(FIRST_GENERATION, 'notes')}corrupt`;

/** Returns `storage` with `fault` applied to it. */
export async function injectFault(
  storage: KeyValueStorage,
  fault: Fault,
): Promise<KeyValueStorage> {
  const rejectCall = () => Promise.reject(new Error(`Injected ${fault}`));
  switch (fault) {
    case 'read-failure':
      return { ...storage, getMany: rejectCall };
    case 'write-failure':
      return { ...storage, setMany: rejectCall, removeMany: rejectCall };
    case 'loading':
      return { ...storage, getAllKeys: () => new Promise(() => {}) };
    case 'corrupt-record':
      await storage.setMany({ [CORRUPT_NOTE_KEY]: '{"id":' });
      return storage;
    case 'render-failure':
      return storage;
  }
}
