import { screen } from '@testing-library/react-native';
import { buildExpense, buildNote } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createStorageWith, listIds } from '../../../test/fixtures/storedData';
import version1Backup from '../../../test/fixtures/version1Backup.json';
import {
  advanceTime,
  pressHardwareBack,
  readStoredData,
  relaunchApp,
  renderApp,
  setAppStatus,
} from '../../../test/renderApp';

const BACKUP_TEXT = JSON.stringify(version1Backup);
const BACKUP_FILE = {
  path: '/cache/ringleaf-backup-2027-01-10.json',
  mimeType: 'application/json',
};

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function renderSettings() {
  return renderApp({
    initialTab: 'Settings',
    data: { notes: [buildNote({ id: 'current' })] },
  });
}

async function createServicesWithNote() {
  const storage = await createStorageWith({
    notes: [buildNote({ title: 'Stored note' })],
  });
  return { ...createFakeServices(), storage };
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

describe('export', () => {
  it('shares the backup in one tap and remembers when', async () => {
    const { user, services } = await renderSettings();

    await user.press(getButton('Export backup'));

    expect(services.shareSheet.shareFile.mock.calls).toEqual([[BACKUP_FILE]]);
    expect(
      JSON.parse(services.fileSystem.readText(BACKUP_FILE.path)),
    ).toMatchObject({ notes: [{ id: 'current' }] });
    await relaunchApp(services, {
      initialTab: 'Settings',
      now: '2027-01-13T15:00:00.000Z',
    });
    expect(screen.getByText('Last exported 3 days ago')).toBeOnTheScreen();
  });

  it('saves the backup to a file', async () => {
    const { user, services } = await renderSettings();

    await user.press(getButton('Save backup to a file'));

    expect(services.filePicker.saveFile.mock.calls).toEqual([[BACKUP_FILE]]);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  it('treats a cancelled share as a normal close', async () => {
    const { user, services } = await renderSettings();
    services.shareSheet.shareFile.mockResolvedValue('cancelled');

    await user.press(getButton('Export backup'));

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  it('shows an error and shares nothing if the file cannot be written', async () => {
    const { user, services } = await renderSettings();
    services.fileSystem.writeTemporaryFile.mockRejectedValue(
      new Error('ENOSPC'),
    );

    await user.press(getButton('Export backup'));

    expect(screen.getByText("The backup wasn't exported")).toBeOnTheScreen();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('shows progress and starts nothing else meanwhile', async () => {
    const { user, services } = await renderSettings();
    services.fileSystem.writeTemporaryFile.mockImplementation(
      createPendingPromise,
    );

    await user.press(getButton('Export backup'));
    await user.press(getButton('Export backup'));
    await user.press(getButton('Save backup to a file'));
    await user.press(getButton('Restore backup'));

    expect(screen.getByText('Preparing… 0%')).toBeOnTheScreen();
    expect(services.fileSystem.writeTemporaryFile).toHaveBeenCalledTimes(1);
    expect(services.filePicker.pickFiles).not.toHaveBeenCalled();
  });

  it('warns that corrupt records are left out before it shares', async () => {
    const services = await createServicesWithNote();
    services.storage.entries.set('1/notes/bad', '{');
    const { user } = await renderApp({ services, initialTab: 'Settings' });

    await user.press(getButton('Export backup'));
    expect(
      screen.getByText(/^1 damaged record .* won't be in the backup/),
    ).toBeOnTheScreen();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
    await user.press(getButton('Export anyway'));

    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  async function pickBackup(content = BACKUP_TEXT) {
    const { user, services } = await renderSettings();
    services.filePicker.selectFiles({ 'download.bin': content });
    await user.press(getButton('Restore backup'));
    return { user, services };
  }

  it('lists the counts of the file beside the current ones, and Cancel changes nothing', async () => {
    const { user, services } = await pickBackup();

    expect(screen.getByText(/The backup from Oct 3, 2026/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Notes: 1 now, 2 in the backup'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Goals: 0 now, 2 in the backup'),
    ).toBeOnTheScreen();
    await user.press(getButton('Cancel'));

    expect(listIds((await readStoredData(services)).notes)).toEqual([
      'current',
    ]);
  });

  it('is offered on a fresh install', async () => {
    const { user, services } = await renderApp();
    services.filePicker.selectFiles({ 'backup.json': BACKUP_TEXT });

    await user.press(getButton('Restore a backup'));
    await user.press(getButton('Restore'));

    expect(await screen.findByText('Packing list')).toBeOnTheScreen();
  });

  it('is not offered on the empty Notes page once other data exists', async () => {
    await renderApp({ data: { expenses: [buildExpense()] } });

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    expect(screen.queryByText('Restore a backup')).not.toBeOnTheScreen();
  });

  it('acceptance: a deleted note returns from an exported backup', async () => {
    const { user, services } = await renderSettings();
    await user.press(getButton('Export backup'));
    services.filePicker.selectFiles({
      'backup.json': services.fileSystem.readText(BACKUP_FILE.path),
    });
    await user.press(getButton('Back'));
    await user.press(screen.getByText('Packing list'));
    await user.press(getButton('Delete'));
    await user.press(getButton('Delete'));
    expect((await readStoredData(services)).notes).toEqual([]);

    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await user.press(getButton('Restore backup'));
    await user.press(getButton('Restore'));
    await user.press(await screen.findByRole('button', { name: 'Back' }));

    expect(screen.getByText('Packing list')).toBeOnTheScreen();
    expect(listIds((await readStoredData(services)).notes)).toEqual([
      'current',
    ]);
  });

  it('withdraws Undo for an expense of the replaced data', async () => {
    const { user, services } = await renderApp({
      initialTab: 'Expenses',
      data: { expenses: [buildExpense({ note: 'Lunch' })] },
    });
    services.filePicker.selectFiles({ 'backup.json': BACKUP_TEXT });
    await user.press(screen.getByText('Lunch'));
    await user.press(getButton('Delete'));
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await user.press(getButton('Restore backup'));
    expect(getButton('Undo')).toBeOnTheScreen();

    await user.press(getButton('Restore'));

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('acceptance: bad JSON shows the error and leaves the data untouched', async () => {
    const { services } = await pickBackup(BACKUP_TEXT.slice(0, 99));

    expect(screen.getByText("This backup can't be read")).toBeOnTheScreen();
    expect(
      screen.getByText('The file is incomplete or damaged.'),
    ).toBeOnTheScreen();
    expect(listIds((await readStoredData(services)).notes)).toEqual([
      'current',
    ]);
  });

  it('refuses a file over 200 MB without reading it', async () => {
    const { user, services } = await renderSettings();
    services.filePicker.pickFiles.mockResolvedValue([
      { uri: 'content://large', name: 'large.json', byteCount: 209_715_201 },
    ]);

    await user.press(getButton('Restore backup'));

    expect(
      screen.getByText('The file is larger than 200 MB.'),
    ).toBeOnTheScreen();
    expect(services.filePicker.copyToTemporaryFile).not.toHaveBeenCalled();
  });

  it('explains a file that cannot be opened', async () => {
    const { user, services } = await renderSettings();
    services.filePicker.selectFiles({ 'backup.json': BACKUP_TEXT });
    services.filePicker.copyToTemporaryFile.mockRejectedValue(
      new Error('Provider offline'),
    );

    await user.press(getButton('Restore backup'));

    expect(screen.getByText(/The file couldn't be opened/)).toBeOnTheScreen();
  });

  it('can start again after the picker is cancelled', async () => {
    const { user, services } = await renderSettings();

    await user.press(getButton('Restore backup'));
    await user.press(getButton('Restore backup'));

    expect(services.filePicker.pickFiles).toHaveBeenCalledTimes(2);
  });

  it('blocks the app and Android back while it writes', async () => {
    const { user, services } = await pickBackup();
    jest
      .spyOn(services.storage, 'setMany')
      .mockImplementation(createPendingPromise);

    await user.press(getButton('Restore'));
    await pressHardwareBack();

    expect(
      screen.getByRole('progressbar', { name: 'Restoring your data' }),
    ).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
    expect(
      screen.getByText('Restore backup', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the old data', async () => {
    const { user, services } = await pickBackup();
    services.storage.failWhen(({ keys }) => keys.includes('2/settings'));

    await user.press(getButton('Restore'));

    expect(
      await screen.findByText("The backup wasn't restored"),
    ).toBeOnTheScreen();
    expect(listIds((await readStoredData(services)).notes)).toEqual([
      'current',
    ]);
  });
});

describe('storage notices', () => {
  async function renderWithFailedRead() {
    const services = await createServicesWithNote();
    services.storage.failWhen(({ method }) => method === 'getMany');
    return renderApp({ services });
  }

  async function writeNoteWithFailure() {
    const { user, services } = await renderApp();
    services.storage.failWhen(({ method }) => method === 'setMany');
    await user.press(getButton('Add note'));
    await user.paste(screen.getByLabelText('Note body'), 'Unsaved');
    await advanceTime(500);
    await user.press(getButton('Back'));
    return { user, services };
  }

  it('disables export and restore after a failed read', async () => {
    const { user } = await renderWithFailedRead();

    await user.press(screen.getByRole('tab', { name: 'Settings' }));

    expect(screen.getByText("Changes aren't being saved")).toBeOnTheScreen();
    expect(getButton('Export backup')).toBeDisabled();
    expect(getButton('Restore backup')).toBeDisabled();
  });

  it('loads the data when Retry succeeds', async () => {
    const { user, services } = await renderWithFailedRead();
    await user.press(getButton('Retry'));
    expect(
      screen.getByText("That didn't work. Try again in a moment."),
    ).toBeOnTheScreen();

    services.storage.stopFailing();
    await user.press(getButton('Retry'));

    expect(await screen.findByText('Stored note')).toBeOnTheScreen();
    expect(
      screen.queryByText("Changes aren't being saved"),
    ).not.toBeOnTheScreen();
  });

  it('asks for an update if the data is newer than the app', async () => {
    const services = createFakeServices();
    services.storage.entries.set('1/commit', '{"schemaVersion":3}');

    await renderApp({ services });

    expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
  });

  it('counts corrupt records until the notice is dismissed', async () => {
    const services = await createServicesWithNote();
    services.storage.entries.set('1/notes/a', '{').set('1/expenses/b', '{');
    const { user } = await renderApp({ services });
    expect(
      screen.getByText("2 damaged records can't be read"),
    ).toBeOnTheScreen();

    await user.press(getButton('Dismiss'));

    expect(screen.queryByText(/damaged records/)).not.toBeOnTheScreen();
  });

  it('reports a failed write and retries it on leaving the foreground', async () => {
    const { services } = await writeNoteWithFailure();
    expect(
      screen.getByText("Your last change couldn't be saved"),
    ).toBeOnTheScreen();

    services.storage.stopFailing();
    await setAppStatus('background');

    expect((await readStoredData(services)).notes).toMatchObject([
      { body: 'Unsaved' },
    ]);
    expect(
      screen.queryByText("Some changes aren't saved"),
    ).not.toBeOnTheScreen();
  });

  it('retries a failed write every ten seconds', async () => {
    const { services } = await writeNoteWithFailure();
    await advanceTime(10_000);

    services.storage.stopFailing();
    await advanceTime(10_000);

    expect((await readStoredData(services)).notes).toMatchObject([
      { body: 'Unsaved' },
    ]);
  });

  it('exports the changes that could not be stored', async () => {
    const { user, services } = await writeNoteWithFailure();

    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await user.press(getButton('Export backup'));

    expect(
      JSON.parse(services.fileSystem.readText(BACKUP_FILE.path)),
    ).toMatchObject({ notes: [{ body: 'Unsaved' }] });
  });
});
