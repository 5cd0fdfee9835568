import { fireEvent, screen, within } from '@testing-library/react-native';
import { PALETTES } from '../../../src/theme/palettes';
import { buildProject, buildSettings } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { buildBeachTrip } from '../../../test/fixtures/beachTrip';
import {
  advanceTime,
  pickDate,
  readStoredData,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import {
  fillFields,
  listFigures,
  listLabels,
  pressButton,
  renderBudget,
  selectMode,
  submitSheet,
} from './budgetPage';

const { colors } = PALETTES.glassLight;

function getRing(name: string) {
  return screen.getByRole('progressbar', { name });
}

describe('projects', () => {
  it('acceptance: a new project of 2,000 shows 2,000 / 0 / 0 / 2,000', async () => {
    const { services } = await renderBudget();
    expect(screen.getByText('Create your first project')).toBeOnTheScreen();

    await pressButton('Add project');
    await fillFields({ Name: 'Beach trip', 'Total budget': '2,000' });
    await submitSheet();
    await relaunchApp(services, { initialTab: 'Budget' });

    expect(listFigures()).toEqual([
      'Total budget: $2,000',
      'Planned: $0',
      'Spent: $0',
      'Remaining: $2,000',
    ]);
  });

  it('disables Save and says why while the name is blank', async () => {
    await renderBudget();

    await pressButton('New project');
    await fillFields({ 'Total budget': '5' });

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('edits the type and the date, and counts down to it', async () => {
    const { services } = await renderBudget(buildBeachTrip());

    await pressButton('Edit project');
    await pressButton('Wedding');
    await pressButton('Pick a date');
    await pickDate('2027-06-12');
    await submitSheet();

    expect(screen.getByText('Jun 12 · in 153 days')).toBeOnTheScreen();
    expect((await readStoredData(services)).projects).toEqual([
      buildProject({ id: 'project', type: 'wedding', date: '2027-06-12' }),
    ]);
  });

  it('deletes a project after a confirmation that counts its items', async () => {
    const { services } = await renderBudget(buildBeachTrip());

    await pressButton('Edit project');
    await pressButton('Delete');
    expect(screen.getByText(/“Beach trip” and its 3 items/)).toBeOnTheScreen();
    await submitSheet('Delete project');

    expect(await readStoredData(services)).toMatchObject({
      projects: [],
      budgetCategories: [],
      budgetItems: [],
    });
  });

  it('keeps the project, summary mode and view mode over a restart', async () => {
    const data = buildBeachTrip();
    const kitchen = buildProject({ id: 'second', name: 'Kitchen' });
    const { services } = await renderBudget({
      ...data,
      projects: [...data.projects, kitchen],
    });

    await pressButton('Kitchen');
    await selectMode('Rings');
    await selectMode('Table');
    await relaunchApp(services, { initialTab: 'Budget' });

    expect(screen.getByRole('button', { name: 'Kitchen' })).toBeSelected();
    expect(screen.getByRole('radio', { name: 'Rings' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Table' })).toBeChecked();
  });
});

describe('summary', () => {
  it('shows an exactly spent budget as an unsigned 0 without a warning', async () => {
    await renderBudget(
      buildBeachTrip([{ planned: 8000, actual: 8000 }], { totalBudget: 8000 }),
    );

    const remaining = within(screen.getByLabelText('Remaining: $0'));
    expect(remaining.getByText('$0')).toHaveStyle({ color: colors.onSurface });
    expect(screen.queryByText(/Over by|exceeds/)).not.toBeOnTheScreen();
  });

  it('warns in colour and in words when the budget is exceeded', async () => {
    await renderBudget(buildBeachTrip(undefined, { totalBudget: 70_000 }));

    expect(screen.getByText('−$50')).toHaveStyle({ color: colors.error });
    expect(screen.getByText('Over by $50')).toBeOnTheScreen();
    expect(
      screen.getByText('Planned exceeds the budget by $140'),
    ).toBeOnTheScreen();
  });

  it.each([
    [150, 90_150, '$1.50 0.2%'],
    [99_999, 100_000, '$999.99 99.9%'],
    [120_000, 100_000, '$1,200 Over by $200'],
    [5000, 0, '$50 No budget'],
  ])(
    'shows %d of %d in the ring as "%s"',
    async (actual, totalBudget, text) => {
      await renderBudget(buildBeachTrip([{ actual }], { totalBudget }));

      await selectMode('Rings');

      expect(getRing('Spent')).toHaveAccessibilityValue({ text });
    },
  );

  it('offers to set a budget of 0', async () => {
    await renderBudget(buildBeachTrip(undefined, { totalBudget: 0 }));
    await selectMode('Rings');
    expect(screen.queryByText(/NaN|Infinity/)).not.toBeOnTheScreen();

    await pressButton('Set a budget');
    await fillFields({ 'Total budget': '1000' });
    await submitSheet();

    expect(getRing('Spent')).toHaveAccessibilityValue({ now: 75 });
  });
});

describe('views', () => {
  it('shows a tile per category', async () => {
    await renderBudget(buildBeachTrip());

    expect(listLabels('button', / planned, /)).toEqual([
      'Stay: $630 of $540 planned, 2 items, over by $90',
      'Travel: $120 of $300 planned, 1 item',
    ]);
  });

  it('sorts the table both ways and totals it', async () => {
    await renderBudget(buildBeachTrip());
    await selectMode('Table');

    await pressButton('Sort by Item');
    await pressButton('Sort by Item, ascending');

    expect(listLabels('checkbox', /paid$/)).toEqual([
      'Train paid',
      'Hotel paid',
      'City tax paid',
    ]);
    expect(
      screen.getByLabelText('Total: planned $840, actual $750, 1 of 3 paid'),
    ).toBeOnTheScreen();
  });

  it('shows the figures of a pressed bar', async () => {
    await renderBudget(buildBeachTrip());
    await selectMode('Analytics');

    await pressButton('Travel: Actual $120, Planned $300');

    expect(
      screen.getByText('40% of planned · $180 left · 0 of 1 item paid'),
    ).toBeOnTheScreen();
  });

  it('steps through the slices when a screen reader activates the donut', async () => {
    await renderBudget(buildBeachTrip());
    await selectMode('Analytics');

    await pressButton('Share of spending: $750 spent');
    await pressButton('Share of spending: $630 Stay');

    expect(listLabels('button', /^Share of/)).toEqual([
      'Share of spending: $120 Travel',
    ]);
  });

  it.each([
    [[], 'No items yet'],
    [[{ actual: 0 }], 'Nothing spent yet'],
  ])('explains analytics of %j', async (items, text) => {
    await renderBudget(buildBeachTrip(items));

    await selectMode('Analytics');

    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  const HIDDEN = { includeHiddenElements: true };

  async function startSharing() {
    await pressButton('Share');
    const image = screen.getByLabelText('Summary image', HIDDEN);
    const texts = within(image).getAllByText(/./, HIDDEN);
    return { image, texts, strings: texts.map(text => text.props.children) };
  }

  async function finishLayout(image: Parameters<typeof fireEvent>[0]) {
    await fireEvent(image, 'layout');
    await advanceTime(100);
  }

  it('acceptance: Share sends an image of the name and totals to the share sheet', async () => {
    const { services } = await renderBudget(buildBeachTrip());

    const { image, strings } = await startSharing();
    await finishLayout(image);

    expect(strings).toEqual(
      expect.arrayContaining([
        'Beach trip',
        '$2,000',
        '$750',
        '$840',
        '$1,250',
      ]),
    );
    expect(services.viewCapture.capturePng.mock.calls[0]?.[1]).toMatchObject({
      widthPixels: 1080,
      heightPixels: 1350,
    });
    expect(services.shareSheet.shareFile.mock.calls).toEqual([
      [{ path: '/cache/Beach trip.png', mimeType: 'image/png' }],
    ]);
    expect(image).not.toBeOnTheScreen();
  });

  it('draws every digit of the largest amount, at a fixed text size', async () => {
    await renderApp({
      initialTab: 'Budget',
      services: {
        ...createFakeServices(),
        locale: 'pt-BR',
        getFontScale: () => 2,
      },
      data: {
        ...buildBeachTrip([], { totalBudget: 9_999_999_999 }),
        settings: buildSettings({ currencySymbol: 'R$' }),
      },
    });

    const { texts, strings } = await startSharing();

    expect(strings).toContain('R$\u00a099.999.999,99');
    expect(texts.filter(text => text.props.allowFontScaling !== false)).toEqual(
      [],
    );
  });

  it('cannot be started again while the share sheet is open', async () => {
    const { services } = await renderBudget(buildBeachTrip());
    services.shareSheet.shareFile.mockReturnValue(new Promise(() => {}));

    await finishLayout((await startSharing()).image);

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('says nothing when the user cancels', async () => {
    const { services } = await renderBudget(buildBeachTrip());
    services.shareSheet.shareFile.mockResolvedValue('cancelled');

    await finishLayout((await startSharing()).image);

    expect(screen.queryByText(/couldn't be shared/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('reports a failed capture and shares nothing', async () => {
    const { services } = await renderBudget(buildBeachTrip());
    services.viewCapture.capturePng.mockRejectedValue(new Error('ENOSPC'));

    await finishLayout((await startSharing()).image);

    expect(screen.getByText(/couldn't be shared/)).toBeOnTheScreen();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});
