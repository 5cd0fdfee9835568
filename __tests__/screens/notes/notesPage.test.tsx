import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildNote, buildNoteCategory } from '../../../test/factories';
import {
  advanceTime,
  readStoredData,
  renderApp,
} from '../../../test/renderApp';

const DATA = {
  noteCategories: [
    buildNoteCategory({ id: 'travel', name: 'Travel' }),
    buildNoteCategory({ id: 'code', name: 'Code', colour: '#123456' }),
  ],
  notes: [
    buildNote({
      id: 'packing',
      title: 'Packing',
      body: '- [x] Passports\n- [ ] Café guide',
      categoryId: 'travel',
      starred: true,
      updatedAt: '2027-01-07T15:00:00.000Z',
    }),
    buildNote({
      id: 'debounce',
      title: 'Debounce',
      body: 'From the cafe.\n```js\nlet timer;\n```',
      categoryId: 'code',
    }),
  ],
};

const getButton = (name: string) => screen.getByRole('button', { name });
const getRadio = (name: string) => screen.getByRole('radio', { name });

function listShownTitles(): string[] {
  return screen
    .queryAllByLabelText(/^(Packing|Debounce|Trip)$/)
    .map(card => card.props.accessibilityLabel);
}

async function openNoteActions(title: string) {
  const app = await renderApp({ data: DATA });
  await app.user.longPress(getButton(title));
  return app;
}

it('acceptance: a first note that starts with "# Trip" appears as a card titled "Trip"', async () => {
  const { user } = await renderApp();
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();

  await user.press(getButton('Add note'));
  await user.type(screen.getByLabelText('Note body'), '# Trip');
  await user.press(getButton('Done'));

  expect(getButton('Trip')).toHaveTextContent('TripToday');
});

it('acceptance: the Starred chip shows only the starred note, in compact rows too', async () => {
  const { user } = await renderApp({ data: DATA });

  await user.press(getButton('Starred'));
  expect(listShownTitles()).toEqual(['Packing']);
  await user.press(getRadio('Compact'));

  expect(listShownTitles()).toEqual(['Packing']);
  expect(getButton('Packing')).toHaveTextContent('PackingTravelThu');
});

it('offers to restore a backup on a fresh install', async () => {
  await renderApp();

  expect(getButton('Restore a backup')).toBeOnTheScreen();
});

it('shows the preview, badges, category and date on a card', async () => {
  await renderApp({ data: DATA });

  expect(getButton('Packing')).toHaveTextContent(
    'PackingPassports · Café guide1/2TravelThu',
  );
  expect(getButton('Debounce')).toHaveTextContent(
    'DebounceFrom the cafe.jsCodeToday',
  );
});

it('stores the chosen layout', async () => {
  const { user, services } = await renderApp({ data: DATA });

  await user.press(getRadio('List'));

  expect((await readStoredData(services)).settings.notesLayout).toBe('list');
});

describe('search and chips', () => {
  it('combines the search with a category and highlights the match', async () => {
    const { user } = await renderApp({ data: DATA });

    await user.type(screen.getByLabelText('Search notes'), 'CAFE');
    await user.press(getButton('Travel'));

    expect(screen.getByText('1 note')).toBeOnTheScreen();
    expect(within(getButton('Packing')).getByText('Café')).toBeOnTheScreen();
  });

  it('says "No matches" and clears the search on request', async () => {
    const { user } = await renderApp({ data: DATA });

    await user.type(screen.getByLabelText('Search notes'), 'zebra');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    await user.press(getButton('Show all notes'));

    expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
  });

  it('widens a search that the chip leaves without matches', async () => {
    const { user } = await renderApp({ data: DATA });
    await user.press(getButton('Travel'));
    await user.type(screen.getByLabelText('Search notes'), 'timer');

    await user.press(getButton('Search all notes'));

    expect(listShownTitles()).toEqual(['Debounce']);
  });

  it.each([
    ['Travel', { categoryId: 'travel', starred: false }],
    ['Starred', { categoryId: null, starred: true }],
  ])('creates a note that the %s chip shows', async (chip, expected) => {
    const { user, services } = await renderApp({ data: DATA });
    await user.press(getButton(chip));

    await user.press(getButton('Add note'));
    await user.paste(screen.getByLabelText('Title'), 'Trip');
    await user.press(getButton('Done'));

    expect((await readStoredData(services)).notes).toContainEqual(
      expect.objectContaining({ title: 'Trip', ...expected }),
    );
  });
});

describe('the actions of a note', () => {
  it('stars a note without changing its date', async () => {
    const { user, services } = await openNoteActions('Debounce');

    await user.press(getButton('Star'));

    expect((await readStoredData(services)).notes).toContainEqual({
      ...DATA.notes[1],
      starred: true,
    });
  });

  it('moves a note to another category', async () => {
    const { user } = await openNoteActions('Debounce');

    await user.press(getButton('Move to a category'));
    await user.press(getRadio('Travel'));

    expect(within(getButton('Debounce')).getByText('Travel')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', ['Packing']],
    ['Cancel', ['Packing', 'Debounce']],
  ])(
    'names the note before deleting it, and obeys %s',
    async (answer, expected) => {
      const { user } = await openNoteActions('Debounce');

      await user.press(getButton('Delete'));
      expect(screen.getByText(/“Debounce” will be deleted/)).toBeOnTheScreen();
      await user.press(getButton(answer));

      expect(listShownTitles()).toEqual(expected);
    },
  );

  it('opens from the accessibility action of a screen reader', async () => {
    await renderApp({ data: DATA });

    await fireEvent(getButton('Packing'), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(
      await screen.findByRole('button', { name: 'Remove star' }),
    ).toBeOnTheScreen();
  });
});

describe('categories', () => {
  async function openCategory(name: string) {
    const app = await renderApp({ data: DATA });
    await app.user.press(getButton(name));
    await app.user.press(getButton('Edit categories'));
    await app.user.press(getButton(name));
    return app;
  }

  it('creates the first category from the empty state', async () => {
    const { user } = await renderApp({ data: { notes: [buildNote()] } });
    await user.press(getButton('Edit categories'));

    await user.press(getButton('New category'));
    await user.paste(screen.getByLabelText('Name'), 'Home');
    await user.press(getButton('Save'));

    expect(getButton('Home')).toHaveTextContent('Home0 notes');
  });

  it('renames and recolours a category', async () => {
    const { user, services } = await openCategory('Travel');

    await user.paste(screen.getByLabelText('Name'), 'Trips');
    await user.press(getRadio('Colour 3'));
    await user.press(getButton('Save'));

    expect((await readStoredData(services)).noteCategories).toContainEqual({
      id: 'travel',
      name: 'Trips',
      colour: '#9EDB92',
    });
  });

  it('refuses a name that differs from another only in case', async () => {
    const { user } = await openCategory('Travel');

    await user.paste(screen.getByLabelText('Name'), 'CODE');

    expect(
      screen.getByText('You already have a category with this name'),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('keeps the notes of a deleted category and selects the All chip', async () => {
    const { user, services } = await openCategory('Travel');

    await user.press(getButton('Delete'));
    await user.press(getButton('Delete'));
    await advanceTime(500);
    await user.press(getButton('Back'));

    expect(getButton('All')).toBeSelected();
    expect((await readStoredData(services)).notes).toContainEqual({
      ...DATA.notes[0],
      categoryId: null,
    });
  });
});
