import { fireEvent, screen } from '@testing-library/react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import * as noteSummary from '../../../src/domain/notes/noteSummary';
import * as createAppStoreModule from '../../../src/store/createAppStore';
import {
  buildAppData,
  buildNote,
  buildNoteCategory,
} from '../../../test/factories';
import {
  createFakeServices,
  type FakeServices,
} from '../../../test/fakes/fakeServices';
import {
  advanceTime,
  pressHardwareBack,
  readStoredData,
  relaunchApp,
  renderApp,
  setAppStatus,
} from '../../../test/renderApp';

const NOTE = buildNote({
  title: 'Packing',
  body: 'Passports',
  categoryId: 'travel',
  updatedAt: '2026-06-01T12:00:00.000Z',
});
const DATA = {
  notes: [NOTE],
  noteCategories: [buildNoteCategory({ id: 'travel' })],
};

const getButton = (name: string) => screen.getByRole('button', { name });
const getBody = () => screen.getByLabelText('Note body');
const changeBody = (text: string) => fireEvent.changeText(getBody(), text);

async function openNewNote(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.user.press(getButton('Add note'));
  return app;
}

async function openStoredNote() {
  const app = await renderApp({ data: DATA });
  await app.user.press(getButton('Packing'));
  await app.user.press(getButton('Edit'));
  return app;
}

async function readStoredBodies(services: FakeServices): Promise<string[]> {
  return (await readStoredData(services)).notes.map(note => note.body);
}

describe('autosave', () => {
  it('saves 500 ms after typing stops', async () => {
    const { services } = await openNewNote();
    await changeBody('M');
    await advanceTime(400);
    await changeBody('Milk');

    await advanceTime(490);
    expect(await readStoredBodies(services)).toEqual([]);
    await advanceTime(10);

    expect(await readStoredBodies(services)).toEqual(['Milk']);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it.each([
    ['the Back button', () => fireEvent.press(getButton('Back'))],
    ['Android back', pressHardwareBack],
  ])('stores the text on %s 50 ms after typing', async (_name, goBack) => {
    const { services } = await openNewNote();
    await changeBody('Milk');
    await advanceTime(50);

    await goBack();

    expect(await readStoredBodies(services)).toEqual(['Milk']);
  });

  it('stores the text on leaving the foreground 100 ms after typing', async () => {
    const { services } = await openNewNote();
    await changeBody('Milk');
    await advanceTime(100);

    await setAppStatus('background');
    expect(await readStoredBodies(services)).toEqual(['Milk']);
    await relaunchApp(services);

    expect(getButton('Milk')).toBeOnTheScreen();
  });

  it('discards a new note that is left empty', async () => {
    const { user, services } = await openNewNote();

    await user.press(getButton('Done'));

    expect(await readStoredBodies(services)).toEqual([]);
  });

  it('discards a new note that is emptied after an autosave', async () => {
    const { user, services } = await openNewNote();
    await changeBody('Milk');
    await advanceTime(500);

    await changeBody(' \n');
    await user.press(getButton('Done'));

    expect(await readStoredBodies(services)).toEqual([]);
  });

  it('leaves a note unchanged that is opened without editing', async () => {
    const { user, services } = await openStoredNote();

    await advanceTime(1000);
    await user.press(getButton('Done'));

    expect((await readStoredData(services)).notes).toEqual([NOTE]);
  });

  it('returns from a stored note to its viewer with the edit', async () => {
    const { user, services } = await openStoredNote();

    await changeBody('Tickets');
    await user.press(getButton('Done'));

    expect(getButton('Edit')).toBeOnTheScreen();
    expect(screen.getByText('Tickets')).toBeOnTheScreen();
    expect((await readStoredData(services)).notes).toEqual([
      {
        ...NOTE,
        body: 'Tickets',
        updatedAt: expect.stringMatching(/^2027-01-10/),
      },
    ]);
  });

  it('drops a pending edit when a restore replaces the data', async () => {
    const createAppStore = jest.spyOn(createAppStoreModule, 'createAppStore');
    const { services } = await openStoredNote();
    const store = createAppStore.mock.results[0]?.value;
    await changeBody('Stale');

    const restoredData = buildAppData({
      ...DATA,
      notes: [{ ...NOTE, body: 'Restored' }],
    });
    void store.getState().restoreData(restoredData);
    await advanceTime(100);
    await advanceTime(1000);

    expect(getBody()).toHaveDisplayValue('Restored');
    expect(await readStoredBodies(services)).toEqual(['Restored']);
  });

  it('says "Not saved" after a failed write', async () => {
    const { services } = await openNewNote();
    jest
      .spyOn(services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await changeBody('Milk');
    await advanceTime(500);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('says "Not saved" while the stored data could not be read', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValue(new Error('I/O error'));
    await openNewNote({ services });

    await changeBody('Milk');
    await advanceTime(500);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('renders no card behind the editor until it closes', async () => {
    const { user } = await openNewNote({ data: DATA });
    // Every render of a card reads its summary.
    const getNoteSummary = jest.spyOn(noteSummary, 'getNoteSummary');

    await changeBody('Milk');
    await advanceTime(500);
    expect(getNoteSummary).not.toHaveBeenCalled();
    await user.press(getButton('Done'));

    expect(getNoteSummary).toHaveBeenCalled();
  });
});

describe('editing', () => {
  it('makes the selection bold without its trailing space', async () => {
    const { user } = await openNewNote();
    await changeBody('bold text');
    await fireEvent(getBody(), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 5 } },
    });

    await user.press(getButton('Bold'));

    expect(getBody()).toHaveDisplayValue('**bold** text');
    expect(getButton('Bold')).toBeSelected();
  });

  it('turns off corrections and the other formats in a code block', async () => {
    const { user } = await openNewNote();

    await user.press(getButton('Code block'));

    expect(getBody().props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
    });
    expect(getButton('Bold')).toBeDisabled();
  });

  it('undoes and redoes an edit', async () => {
    const { user } = await openNewNote();
    await changeBody('Milk');

    await user.press(getButton('Undo'));
    expect(getBody()).toHaveDisplayValue('');
    await user.press(getButton('Redo'));

    expect(getBody()).toHaveDisplayValue('Milk');
  });

  it('says why a paste past the limit was refused, and keeps the note', async () => {
    await openStoredNote();

    await changeBody('a'.repeat(200_001));

    expect(
      screen.getByText(/A note holds up to 200,000 characters/),
    ).toBeOnTheScreen();
    expect(getBody()).toHaveDisplayValue('Passports');
  });
});

describe('with little height above the keyboard', () => {
  const useKeyboardStateMock = jest.mocked(useKeyboardState);
  const defaultImplementation = useKeyboardStateMock.getMockImplementation();
  afterEach(() =>
    useKeyboardStateMock.mockImplementation(defaultImplementation),
  );

  it('hides the title above a tall keyboard and offers to hide the keyboard', async () => {
    await openNewNote();
    useKeyboardStateMock.mockImplementation(selector =>
      selector?.({
        ...KeyboardController.state(),
        isVisible: true,
        height: 500,
      }),
    );

    await fireEvent(getBody(), 'focus');

    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
    expect(getButton('Hide keyboard')).toBeOnTheScreen();
  });
});

describe('the category picker', () => {
  it('creates a category and gives it to the note', async () => {
    const { user, services } = await openNewNote();
    await changeBody('Milk');

    await user.press(getButton('Category: none'));
    await user.press(getButton('New category'));
    await user.paste(screen.getByLabelText('Name'), 'Home');
    await user.press(getButton('Save'));
    await user.press(getButton('Done'));

    const { notes, noteCategories } = await readStoredData(services);
    expect(noteCategories).toEqual([
      { id: notes[0]?.categoryId, name: 'Home', colour: '#72D2EC' },
    ]);
  });

  it('changes the category without changing the date', async () => {
    const { user, services } = await openStoredNote();

    await user.press(getButton('Category: Travel'));
    await user.press(screen.getByRole('radio', { name: 'No category' }));
    await user.press(getButton('Done'));

    expect((await readStoredData(services)).notes).toEqual([
      { ...NOTE, categoryId: null },
    ]);
  });

  it('clears a category that is deleted while it is selected', async () => {
    const { user } = await openStoredNote();
    await user.press(getButton('Category: Travel'));

    await user.press(getButton('Edit Travel'));
    await user.press(getButton('Delete'));
    await user.press(getButton('Delete'));
    await user.press(getButton('Close'));

    expect(getButton('Category: none')).toBeOnTheScreen();
  });
});
