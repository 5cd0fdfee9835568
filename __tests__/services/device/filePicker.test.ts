import { Platform } from 'react-native';
import { buildNativeError, nativePicker } from './nativeModules';
import { filePicker } from '../../../src/services/device/filePicker';
import { fileSystem } from '../../../src/services/device/fileSystem';

const URI = 'content://downloads/7';

describe('pickFiles', () => {
  it('returns every document, including one without metadata', async () => {
    nativePicker.pick.mockResolvedValueOnce([
      { uri: URI, name: 'a.md', size: 12 },
      { uri: 'content://downloads/8', name: null, size: null },
    ]);

    expect(await filePicker.pickFiles({ allowMultiple: true })).toEqual([
      { uri: URI, name: 'a.md', byteCount: 12 },
      { uri: 'content://downloads/8', name: 'Untitled', byteCount: null },
    ]);
    expect(nativePicker.pick).toHaveBeenCalledWith(
      expect.objectContaining({
        allowMultiSelection: true,
        type: ['public.item'],
      }),
    );
  });

  it('returns no files on cancel', async () => {
    nativePicker.pick.mockRejectedValueOnce(
      buildNativeError('OPERATION_CANCELED'),
    );

    expect(await filePicker.pickFiles({ allowMultiple: false })).toEqual([]);
  });

  it('rejects on any other error', async () => {
    nativePicker.pick.mockRejectedValueOnce(buildNativeError('NULL_PRESENTER'));

    await expect(
      filePicker.pickFiles({ allowMultiple: false }),
    ).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('copyToTemporaryFile', () => {
  const file = { uri: URI, name: '../a/b.json', byteCount: 12 };

  it('copies under a constant name and returns the decoded path', async () => {
    nativePicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///my%20app/cache/id/picked' },
    ]);

    expect(await filePicker.copyToTemporaryFile(file)).toBe(
      '/my app/cache/id/picked',
    );
    expect(nativePicker.keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: URI, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
  });

  it('rejects if the copy has an error status', async () => {
    nativePicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'Permission denied' },
    ]);

    await expect(filePicker.copyToTemporaryFile(file)).rejects.toThrow(
      'Permission denied',
    );
  });

  it('returns an empty file for a zero-byte document, which Android does not copy', async () => {
    nativePicker.keepLocalCopy.mockResolvedValueOnce([
      {
        status: 'error',
        copyError: 'No data was copied to the destination file',
      },
    ]);

    const path = await filePicker.copyToTemporaryFile({
      ...file,
      byteCount: 0,
    });

    expect(await fileSystem.readFile(path)).toHaveLength(0);
  });
});

describe.each([
  { platform: 'ios', presentDialog: nativePicker.writeDocuments },
  { platform: 'android', presentDialog: nativePicker.saveDocument },
] as const)('saveFile on $platform', ({ platform, presentDialog }) => {
  const file = { path: '/app/cache/50% off #2.csv', mimeType: 'text/csv' };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('saves a copy under the name in the path', async () => {
    nativePicker.writeDocuments.mockResolvedValueOnce([
      { uri: URI, error: null },
    ]);

    expect(await filePicker.saveFile(file)).toBe('completed');
    expect(presentDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///app/cache/50%25%20off%20%232.csv'],
      fileName: '50% off #2.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('reports a cancellation', async () => {
    presentDialog.mockRejectedValueOnce(buildNativeError('OPERATION_CANCELED'));

    expect(await filePicker.saveFile(file)).toBe('cancelled');
  });

  it('rejects if the result carries an error', async () => {
    nativePicker.writeDocuments.mockResolvedValueOnce([
      { uri: URI, error: 'No output stream found for destination file' },
    ]);

    await expect(filePicker.saveFile(file)).rejects.toThrow('No output stream');
  });
});
