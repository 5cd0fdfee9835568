import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as documentParser from '../../../../src/domain/markdown/parseDocument';
import type { Note } from '../../../../src/domain/notes/schemas';
import * as storeFactory from '../../../../src/store/createAppStore';
import { buildNote, buildNoteCategory } from '../../../../test/factories';
import {
  advanceTime,
  readStoredData,
  renderApp,
} from '../../../../test/renderApp';

const category = buildNoteCategory({ name: 'Travel' });

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function openNote(
  overrides: Partial<Note>,
  displayTitle = 'Packing list',
) {
  const app = await renderApp({
    data: { notes: [buildNote(overrides)], noteCategories: [category] },
  });
  await app.user.press(getButton(displayTitle));
  return app;
}

describe('the heading', () => {
  it('shows the title, the category and the edit time', async () => {
    await openNote({ categoryId: category.id });

    expect(
      screen.getByRole('heading', { name: 'Packing list' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Travel')).toBeOnTheScreen();
    expect(screen.getByText('Edited today, 12:00 PM')).toBeOnTheScreen();
  });

  it.each(['# Trip\nPassports', '- [ ] Trip\n- [ ] Passports'])(
    'shows the first line of the untitled note %j once',
    async body => {
      await openNote({ title: '', body }, 'Trip');

      expect(screen.getAllByText('Trip')).toHaveLength(1);
      expect(screen.getByText('Passports')).toBeOnTheScreen();
    },
  );

  it.each([
    ['- [ ] Trip', 'Untitled'],
    ['# [Trip](https://example.com)', 'Trip'],
  ])(
    'has one heading if the first line %j stays in the body',
    async (body, name) => {
      await openNote({ title: '', body }, 'Trip');

      expect(screen.getByRole('heading')).toHaveTextContent(name);
    },
  );

  it('does not call a note empty whose only line is its title', async () => {
    await openNote({ title: '', body: 'Buy milk' }, 'Buy milk');

    expect(screen.queryByText('Nothing here yet')).not.toBeOnTheScreen();
  });
});

describe('the body', () => {
  it('selects the font file of each combination of emphasis', async () => {
    await openNote({ body: '**a** *b* **c *d*** *e **f***\n\n## g *h*' });

    expect(screen.getByText('a')).toHaveStyle({ fontFamily: 'Inter-Bold' });
    expect(screen.getByText('b')).toHaveStyle({ fontFamily: 'Inter-Italic' });
    for (const text of ['d', 'f', 'h']) {
      expect(screen.getByText(text)).toHaveStyle({
        fontFamily: 'Inter-BoldItalic',
      });
    }
  });

  it('renders headings, lists, quotes, tables, inline code and strikethrough', async () => {
    await openNote({
      body: '### Plan\n3. first\n   - nested\n\n> `ms` ~~old~~\n\n---\n\nDay|Cost\n-|-:\nMon|12',
    });

    expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
    expect(screen.getByText('3.')).toBeOnTheScreen();
    expect(screen.getByText('nested')).toBeOnTheScreen();
    expect(screen.getByText('ms')).toHaveStyle({
      fontFamily: 'JetBrainsMono-Regular',
    });
    expect(screen.getByText('old')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(screen.getByText('12')).toHaveStyle({ textAlign: 'right' });
  });

  it('shows punctuation, HTML and single line breaks as typed', async () => {
    const body = '(c) "a" -- +-\n<b>x</b>';

    await openNote({ body });

    expect(
      screen.getByText(body, { normalizer: text => text }),
    ).toBeOnTheScreen();
  });

  it('shows images as placeholders with their alternative text', async () => {
    await openNote({
      body: '![map](pic.png) ![beach](https://example.com/a.png) ![](b.png)',
    });

    expect(screen.getAllByText(/^Image(: \w+)?$/)).toHaveLength(3);
    expect(screen.getByText('Image: beach')).toBeOnTheScreen();
  });

  it('renders only the first rows of a long note', async () => {
    await openNote({ body: '- [ ] item\n'.repeat(5000) });

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it('offers to write in an empty note', async () => {
    const { user } = await openNote({ body: '' });

    await user.press(getButton('Start writing'));

    expect(screen.getByLabelText('Note body')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens a web link, and shows other schemes as text', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { user } = await openNote({
      body: '[site](https://example.com) [file](file:///a.md)',
    });

    await user.press(screen.getByRole('link', { name: 'site' }));

    expect(openUrl).toHaveBeenLastCalledWith('https://example.com');
    expect(screen.getByText('file')).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: 'file' })).toBeNull();
  });

  it('reports a link that no app opens', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity'));
    const { user } = await openNote({ body: '[call](tel:5550100)' });

    await user.press(screen.getByRole('link', { name: 'call' }));

    expect(
      screen.getByText('No app on this phone can open that link.'),
    ).toBeOnTheScreen();
  });
});

describe('code blocks', () => {
  it('acceptance: Copy puts exactly the code on the clipboard, with a toast and a light haptic', async () => {
    const { user, services } = await openNote({
      body: '```js\nif (a) {\n\tb();  \n}\n```',
    });
    expect(screen.getByText('js')).toBeOnTheScreen();

    await user.press(getButton('Copy'));

    expect(services.clipboard.setText.mock.calls).toEqual([
      ['if (a) {\n\tb();  \n}'],
    ]);
    expect(services.haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('reports a failed copy', async () => {
    const { user, services } = await openNote({ body: '```\npwd\n```' });
    services.clipboard.setText.mockRejectedValue(new Error('Unavailable'));

    await user.press(getButton('Copy'));

    expect(
      screen.getByText("The code couldn't be copied. Try again."),
    ).toBeOnTheScreen();
    expect(services.haptics.triggerLightImpact).not.toHaveBeenCalled();
  });
});

describe('checklists', () => {
  const body = '- [ ] **Passports**\n- [x] Adapters';

  it('stores a toggled box and the time of the edit', async () => {
    const { user, services } = await openNote({
      body,
      updatedAt: '2026-06-12T15:00:00.000Z',
    });

    await user.press(screen.getByRole('checkbox', { name: 'Passports' }));
    await user.press(screen.getByRole('checkbox', { name: 'Adapters' }));

    expect(screen.getByRole('checkbox', { name: 'Passports' })).toBeChecked();
    expect(
      screen.getByRole('checkbox', { name: 'Adapters' }),
    ).not.toBeChecked();
    expect((await readStoredData(services)).notes).toMatchObject([
      {
        body: '- [x] **Passports**\n- [ ] Adapters',
        updatedAt: expect.stringMatching(/^2027-01-10T15:00/),
      },
    ]);
  });

  it('shows the toggled source in the editor', async () => {
    const { user } = await openNote({ body });

    await user.press(screen.getByRole('checkbox', { name: 'Passports' }));
    await user.press(getButton('Edit'));

    expect(screen.getByLabelText('Note body')).toHaveDisplayValue(
      '- [x] **Passports**\n- [x] Adapters',
    );
  });

  it('toggles and stars without parsing again', async () => {
    const { user } = await openNote({ body });
    const parseDocument = jest
      .spyOn(documentParser, 'parseDocument')
      .mockClear();

    await user.press(screen.getByRole('checkbox', { name: 'Passports' }));
    await user.press(getButton('Star'));

    expect(parseDocument).not.toHaveBeenCalled();
  });
});

it('ignores autosaves behind the editor and shows the new text on return', async () => {
  const { user, services } = await openNote({ body: 'Passports' });
  const parseDocument = jest.spyOn(documentParser, 'parseDocument').mockClear();
  await user.press(getButton('Edit'));

  await user.paste(screen.getByLabelText('Note body'), '- [ ] Tickets');
  await advanceTime(600);

  expect((await readStoredData(services)).notes[0]?.body).toBe('- [ ] Tickets');
  expect(parseDocument).not.toHaveBeenCalled();

  await user.press(getButton('Done'));

  expect(screen.getByRole('checkbox', { name: 'Tickets' })).toBeOnTheScreen();
  expect(parseDocument).toHaveBeenCalledTimes(1);
});

it('says that a note no longer exists and leads back to the Notes page', async () => {
  const createAppStore = jest.spyOn(storeFactory, 'createAppStore').mockClear();
  const { user } = await openNote({ id: 'note' });
  const store = createAppStore.mock.results[0]?.value;

  await act(() => store.getState().removeNote('note'));

  expect(screen.getByText('This note is gone')).toBeOnTheScreen();
  await user.press(getButton('Back to notes'));
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

describe('actions', () => {
  it('stars the note', async () => {
    const { user, services } = await openNote({});

    await user.press(getButton('Star'));

    expect(getButton('Remove star')).toBeOnTheScreen();
    expect((await readStoredData(services)).notes[0]?.starred).toBe(true);
  });

  it('shares the note as a Markdown file', async () => {
    const { user, services } = await openNote(
      { title: 'In/out', body: 'Café' },
      'In/out',
    );

    await user.press(getButton('Share'));

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      path: '/cache/In out.md',
      mimeType: 'text/markdown',
    });
    expect(services.fileSystem.readText('/cache/In out.md')).toBe(
      '# In/out\n\nCafé',
    );
  });

  it('shows nothing when sharing is cancelled', async () => {
    const { user, services } = await openNote({});
    services.shareSheet.shareFile.mockResolvedValue('cancelled');

    await user.press(getButton('Share'));

    expect(screen.queryByText(/shared/)).toBeNull();
    expect(getButton('Share')).toBeEnabled();
  });

  it('reports a file that cannot be written, and shares nothing', async () => {
    const { user, services } = await openNote({});
    services.fileSystem.writeTemporaryFile.mockRejectedValue(
      new Error('ENOSPC'),
    );

    await user.press(getButton('Share'));

    expect(
      screen.getByText("This note couldn't be shared. Try again."),
    ).toBeOnTheScreen();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('stays open when a deletion is cancelled', async () => {
    const { user } = await openNote({});

    await user.press(getButton('Delete'));
    await user.press(getButton('Cancel'));

    expect(
      screen.getByRole('heading', { name: 'Packing list' }),
    ).toBeOnTheScreen();
  });

  it('returns to the Notes page after a confirmed deletion', async () => {
    const { user, services } = await openNote({});

    await user.press(getButton('Delete'));
    await user.press(getButton('Delete'));

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    expect((await readStoredData(services)).notes).toEqual([]);
  });
});
