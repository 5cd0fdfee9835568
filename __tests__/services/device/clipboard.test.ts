import { nativeClipboard } from './nativeModules';
import { clipboard } from '../../../src/services/device/clipboard';

it('copies the text unchanged', async () => {
  await clipboard.setText('\tconst a = 1;\n');

  expect(nativeClipboard.setString).toHaveBeenCalledWith('\tconst a = 1;\n');
});

it('rejects if the native call throws', async () => {
  nativeClipboard.setString.mockImplementationOnce(() => {
    throw new Error('Clipboard is unavailable');
  });

  await expect(clipboard.setText('a')).rejects.toThrow('unavailable');
});
