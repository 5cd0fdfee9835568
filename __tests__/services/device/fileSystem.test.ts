import { addFile, files, nativeFileSystem } from './nativeFileSystem';
import { fileSystem } from '../../../src/services/device/fileSystem';

const MEBIBYTE = 1024 * 1024;

afterEach(() => jest.restoreAllMocks());

it('writes into the cache directory', async () => {
  const path = await fileSystem.writeTemporaryFile(
    'Café #1.md',
    Buffer.from('é🌿'),
  );

  expect(path).toBe('/app/cache/outgoing/Café #1.md');
  expect(files.get(path)?.toString()).toBe('é🌿');
  expect(await fileSystem.getByteCount(path)).toBe(6);
});

it('replaces a longer file of the same name', async () => {
  await fileSystem.writeTemporaryFile('a.txt', Buffer.from('longer'));

  const path = await fileSystem.writeTemporaryFile('a.txt', Buffer.from('new'));

  expect(files.get(path)?.toString()).toBe('new');
});

it.each([0, 1, MEBIBYTE, 2 * MEBIBYTE + 1])(
  'reads back %i bytes unchanged',
  async byteCount => {
    const bytes = new Uint8Array(byteCount).map((_, index) => index % 251);

    const path = await fileSystem.writeTemporaryFile('data.bin', bytes);

    expect(Buffer.compare(await fileSystem.readFile(path), bytes)).toBe(0);
  },
);

it('rejects if the write fails', async () => {
  jest
    .spyOn(nativeFileSystem, 'appendFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(
    fileSystem.writeTemporaryFile('a.txt', Buffer.from('a')),
  ).rejects.toThrow('ENOSPC');
});

it('rejects a read of a missing file', async () => {
  await expect(fileSystem.readFile('/app/missing')).rejects.toThrow('ENOENT');
});

it("removes its own files and the picker's copies, and no others", async () => {
  await fileSystem.writeTemporaryFile('backup.json', Buffer.from('{}'));
  addFile('/app/cache/3b241101-e2bb-4255-8caf-4136c566a962/picked', '{}');
  addFile('/app/cache/E621E1F8-C36C-495A-93FC-0C247A3E6E5F/picked', '{}');
  addFile('/app/tmp/app.ringleaf-Inbox/backup.json', '{}');
  addFile('/app/cache/Snapshots/launch.ktx', '');

  await fileSystem.removeTemporaryFiles();

  expect([...files.keys()]).toEqual(['/app/cache/Snapshots/launch.ktx']);
});

it('resolves if there are no temporary files to remove', async () => {
  await expect(fileSystem.removeTemporaryFiles()).resolves.toBeUndefined();
});
