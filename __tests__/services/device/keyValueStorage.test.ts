import { buildNativeError, nativeStorage } from './nativeModules';
import { keyValueStorage } from '../../../src/services/device/keyValueStorage';

it('lists the keys of the ringleaf database', async () => {
  nativeStorage.getKeys.mockResolvedValueOnce(['1/commit']);

  expect(await keyValueStorage.getAllKeys()).toEqual(['1/commit']);
  expect(nativeStorage.getKeys).toHaveBeenCalledWith('ringleaf');
});

it('maps an absent key to null', async () => {
  nativeStorage.getValues.mockResolvedValueOnce([
    { key: 'a', value: '1' },
    { key: 'b', value: null },
  ]);

  expect(await keyValueStorage.getMany(['a', 'b'])).toEqual({
    a: '1',
    b: null,
  });
});

it('writes all entries in one native call', async () => {
  await keyValueStorage.setMany({ a: '1', b: '2' });

  expect(nativeStorage.setValues.mock.calls).toEqual([
    [
      'ringleaf',
      [
        { key: 'a', value: '1' },
        { key: 'b', value: '2' },
      ],
    ],
  ]);
});

it('removes keys', async () => {
  await keyValueStorage.removeMany(['a']);

  expect(nativeStorage.removeValues).toHaveBeenCalledWith('ringleaf', ['a']);
});

it('rejects if the write fails', async () => {
  nativeStorage.setValues.mockRejectedValueOnce(
    buildNativeError('AsyncStorageError', 'database or disk is full'),
  );

  await expect(keyValueStorage.setMany({ a: '1' })).rejects.toThrow(
    'disk is full',
  );
});
