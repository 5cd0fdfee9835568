import {
  FileTooLargeError,
  readPickedFile,
} from '../../src/services/readPickedFile';

const BYTES = Uint8Array.of(1, 2, 3, 4);

function createServices() {
  return {
    filePicker: {
      pickFiles: jest.fn(),
      saveFile: jest.fn(),
      copyToTemporaryFile: jest.fn().mockResolvedValue('/cache/picked'),
    },
    fileSystem: {
      writeTemporaryFile: jest.fn(),
      removeTemporaryFiles: jest.fn(),
      getByteCount: jest.fn().mockResolvedValue(BYTES.length),
      readFile: jest.fn().mockResolvedValue(BYTES),
    },
  };
}

function buildPickedFile(byteCount: number | null) {
  return { uri: 'content://downloads/7', name: 'backup.json', byteCount };
}

it.each([4, null])(
  'reads the copy of a file at the limit whose reported size is %s',
  async byteCount => {
    const services = createServices();

    const bytes = await readPickedFile(services, buildPickedFile(byteCount), 4);

    expect([...bytes]).toEqual([1, 2, 3, 4]);
    expect(services.fileSystem.readFile).toHaveBeenCalledWith('/cache/picked');
  },
);

it('rejects a reported size over the limit before copying', async () => {
  const services = createServices();

  await expect(readPickedFile(services, buildPickedFile(4), 3)).rejects.toThrow(
    FileTooLargeError,
  );
  expect(services.filePicker.copyToTemporaryFile).not.toHaveBeenCalled();
});

it.each([1, null])(
  'rejects a copy over the limit before reading if the reported size is %s',
  async byteCount => {
    const services = createServices();

    await expect(
      readPickedFile(services, buildPickedFile(byteCount), 3),
    ).rejects.toThrow('byteCount 4 exceeds maxByteCount 3');
    expect(services.fileSystem.readFile).not.toHaveBeenCalled();
  },
);

it('rejects if the copy fails', async () => {
  const services = createServices();
  services.filePicker.copyToTemporaryFile.mockRejectedValue(
    new Error('ENOSPC'),
  );

  await expect(readPickedFile(services, buildPickedFile(4), 4)).rejects.toThrow(
    'ENOSPC',
  );
});
