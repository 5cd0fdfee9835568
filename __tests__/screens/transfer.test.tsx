import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import {
  buildBudgetItem,
  buildExpense,
  buildNote,
  buildProject,
} from '../../test/factories';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { advanceTime, readStoredData, renderApp } from '../../test/renderApp';
import { buildArchive, readSampleText } from '../../test/transferFiles';

const EXPENSES = { 'expenses.csv': readSampleText('expenses.csv') };
const SHEET_DURATION_MS = 1000;

async function openTransfer(options: Parameters<typeof renderApp>[0] = {}) {
  const { user, services } = await renderApp({
    ...options,
    initialTab: 'Settings',
  });
  async function press(name: string, role = 'button') {
    await user.press(await screen.findByRole(role, { name }));
    await advanceTime(SHEET_DURATION_MS);
  }
  async function pickFiles(
    rowName: string,
    files: Record<string, string | Uint8Array>,
  ) {
    services.filePicker.selectFiles(files);
    await press(rowName);
  }
  await press('Import and export');
  return { services, press, pickFiles };
}

describe('importing expenses', () => {
  it('previews a file and stores it only after confirmation', async () => {
    const { services, press, pickFiles } = await openTransfer();

    await pickFiles('Import expenses', EXPENSES);

    expect(screen.getByLabelText('To add: 5')).toBeOnTheScreen();
    expect(screen.getByText('Jan 5, 2027 · Bills')).toBeOnTheScreen();
    expect(screen.getByText('New category: Pets')).toBeOnTheScreen();
    expect((await readStoredData(services)).expenses).toEqual([]);

    await press('Import 5 expenses');

    expect(screen.getByText('5 expenses imported')).toBeOnTheScreen();
    const { expenses, expenseCategories } = await readStoredData(services);
    expect([expenses.length, expenseCategories.length]).toEqual([5, 6]);
  });

  it('lists every row as skipped when the file is imported again', async () => {
    const { press, pickFiles } = await openTransfer();
    await pickFiles('Import expenses', EXPENSES);
    await press('Import 5 expenses');

    await pickFiles('Import expenses', EXPENSES);
    await press('Show 2 more');

    expect(screen.getByLabelText('To add: 0')).toBeOnTheScreen();
    expect(screen.getByText('Already in Ringleaf')).toBeOnTheScreen();
    expect(screen.getByText(/Row 6: Train tickets/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('ends the offer to undo a deletion, which the file could duplicate', async () => {
    const { user, services } = await renderApp({
      data: { expenses: [buildExpense({ note: 'Tea' })] },
      initialTab: 'Expenses',
    });
    await user.press(screen.getByRole('button', { name: /^Tea/ }));
    await user.press(screen.getByRole('button', { name: 'Delete' }));
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    await user.press(screen.getByRole('button', { name: 'Import and export' }));
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    services.filePicker.selectFiles(EXPENSES);

    await user.press(screen.getByRole('button', { name: 'Import expenses' }));
    await advanceTime(0);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('disables Import until every question is answered', async () => {
    const { press, pickFiles } = await openTransfer();
    await pickFiles('Import expenses', {
      'bank.csv': readSampleText('bank-statement.csv'),
    });

    await press('Month first', 'radio');
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
    await press('Negative amounts', 'radio');

    expect(screen.getByText('Feb 1, 2027 · Food')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Import 5 expenses' }),
    ).toBeEnabled();
  });

  it('uses the column that the user chooses', async () => {
    const { press, pickFiles } = await openTransfer();
    await pickFiles('Import expenses', {
      'plain.csv': '2027-01-03,4.20,95.80',
    });

    await press('Amount');
    await press('Column 2', 'radio');

    expect(screen.getByText('$4.20')).toBeOnTheScreen();
  });

  it('shows progress while it reads a large file', async () => {
    const { services } = await openTransfer();
    services.filePicker.selectFiles({
      'large.csv': `Date,Amount\n${'2027-01-03,5\n'.repeat(5000)}`,
    });

    await fireEvent.press(
      screen.getByRole('button', { name: 'Import expenses' }),
    );
    await advanceTime(0);

    expect(
      screen.getByRole('progressbar', { name: 'Reading expenses' }),
    ).toHaveAccessibilityValue({ now: 33 });
  });
});

describe('importing notes', () => {
  it('adds the notes of several files to the existing ones', async () => {
    const { services, press, pickFiles } = await openTransfer({
      data: { notes: [buildNote()] },
    });

    await pickFiles('Import notes', {
      'note.md': readSampleText('note.md'),
      'Vault.zip': buildArchive({ 'Soup.md': 'Stir', 'photo.png': 'x' }),
    });

    expect(
      screen.getByText('Mar 20, 2026 · Travel · Starred'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not a .md or .txt file')).toBeOnTheScreen();
    await press('Import 2 notes');
    const { notes } = await readStoredData(services);
    expect(notes.map(({ title }) => title).sort()).toEqual([
      'Lisbon in spring',
      'Packing list',
      'Soup',
    ]);
  });

  it('stores nothing when the preview is closed', async () => {
    const { services, press, pickFiles } = await openTransfer();
    await pickFiles('Import notes', { 'Soup.md': 'Stir' });

    await press('Close');

    expect((await readStoredData(services)).notes).toEqual([]);
  });
});

describe('failed imports', () => {
  it('names the cause and offers another file', async () => {
    const { services, press, pickFiles } = await openTransfer();
    await pickFiles('Import expenses', {
      'old.csv': Uint8Array.of(0x43, 0xe9, 0x2c),
    });
    expect(screen.getByText(/isn't UTF-8 text/)).toBeOnTheScreen();

    services.filePicker.selectFiles(EXPENSES);
    await press('Choose another file');

    expect(screen.getByLabelText('To add: 5')).toBeOnTheScreen();
  });

  it.each([21 * 1024 * 1024, null])(
    'refuses an oversized file with the reported size %s unread',
    async byteCount => {
      const { services, press } = await openTransfer();
      services.filePicker.pickFiles.mockResolvedValue([
        { uri: '/big.csv', name: 'big.csv', byteCount },
      ]);
      services.fileSystem.getByteCount.mockResolvedValue(21 * 1024 * 1024);

      await press('Import expenses');

      expect(
        screen.getByText(/This file is larger than 20 MB/),
      ).toBeOnTheScreen();
      expect(services.fileSystem.readFile).not.toHaveBeenCalled();
    },
  );

  it('names a file that cannot be opened', async () => {
    const { services, pickFiles } = await openTransfer();
    services.fileSystem.readFile.mockRejectedValue(new Error('EACCES'));

    await pickFiles('Import notes', { 'Soup.md': 'Stir' });

    expect(screen.getByText(/“Soup.md” couldn't be opened/)).toBeOnTheScreen();
  });

  it('disables imports while storage is unreadable', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValue(new Error('EIO'));

    await openTransfer({ services });

    expect(screen.getByRole('button', { name: 'Import notes' })).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Import expenses' }),
    ).toBeDisabled();
  });
});

describe('exporting', () => {
  it('shares the notes as a ZIP archive', async () => {
    const { services, press } = await openTransfer({
      data: { notes: [buildNote()] },
    });

    await press('Export notes');
    await press('Share');

    const path = '/cache/ringleaf-notes-2027-01-10.zip';
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      path,
      mimeType: 'application/zip',
    });
    expect(
      Object.keys(unzipSync(await services.fileSystem.readFile(path))),
    ).toEqual(['Packing list.md']);
  });

  it("saves only the chosen project's items", async () => {
    const { services, press } = await openTransfer({
      data: {
        projects: [
          buildProject({ id: 'project' }),
          buildProject({ id: 'home', name: 'Home' }),
        ],
        budgetItems: [
          buildBudgetItem(),
          buildBudgetItem({ projectId: 'home', name: 'Tiles' }),
        ],
      },
    });

    await press('Export Home');
    await press('Save to a file');

    const path = '/cache/Home-2027-01-10.csv';
    expect(services.filePicker.saveFile).toHaveBeenCalledWith({
      path,
      mimeType: 'text/csv',
    });
    expect(services.fileSystem.readText(path)).toMatch(/Note\r\nTiles,.*\r\n$/);
  });

  it('offers nothing to share if the file cannot be written', async () => {
    const { services, press } = await openTransfer({
      data: { expenses: [buildExpense()] },
    });
    services.fileSystem.writeTemporaryFile.mockRejectedValue(
      new Error('ENOSPC'),
    );

    await press('Export expenses');

    expect(screen.getByText(/couldn't be written/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('stays open and shows an error if sharing fails', async () => {
    const { services, press } = await openTransfer({
      data: { expenses: [buildExpense()] },
    });
    services.shareSheet.shareFile.mockRejectedValue(new Error('No activity'));

    await press('Export expenses');
    await press('Share');

    expect(screen.getByText(/couldn't be shared/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});
