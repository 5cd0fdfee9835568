import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { buildExpense, buildSettings } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import {
  readStoredData,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';

async function openSetting(rowName: string) {
  const app = await renderApp({ initialTab: 'Settings' });
  await app.user.press(screen.getByRole('button', { name: rowName }));
  return app;
}

describe('theme', () => {
  it('recolours the screen when a theme is picked', async () => {
    const { user } = await renderApp({ initialTab: 'Settings' });

    await user.press(screen.getByRole('radio', { name: 'Gold' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: '#FAF2E0',
    });
  });

  it('keeps the picked theme after a relaunch', async () => {
    const { user, services } = await renderApp({ initialTab: 'Settings' });
    await user.press(screen.getByRole('radio', { name: 'Neon' }));

    await relaunchApp(services, { initialTab: 'Settings' });

    expect(screen.getByRole('radio', { name: 'Neon' })).toBeChecked();
  });

  it.each([
    ['gold', 'dark'],
    ['glassLight', 'light'],
    ['auto', 'auto'],
  ] as const)(
    'sets the system controls of the %s theme to %s',
    async (theme, colorScheme) => {
      const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

      await renderApp({ data: { settings: buildSettings({ theme }) } });

      expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
    },
  );
});

describe('currency', () => {
  it('acceptance: picking € relabels the amounts and keeps their values', async () => {
    const { user } = await renderApp({
      data: { expenses: [buildExpense({ note: 'Lunch', amount: 4550 })] },
      initialTab: 'Expenses',
    });

    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    for (const name of ['Currency', '€ Euro', 'Close', 'Back']) {
      await user.press(screen.getByRole('button', { name }));
    }

    expect(
      screen.getByRole('button', { name: 'Lunch, Food, €45.50' }),
    ).toBeOnTheScreen();
  });

  it('starts with the currency of the device region', async () => {
    const services = { ...createFakeServices(), locale: 'de-DE' };

    await renderApp({ services });

    expect((await readStoredData(services)).settings.currencySymbol).toBe('€');
  });

  it('relabels the sample with one tap', async () => {
    const { user } = await openSetting('Currency');

    await user.press(screen.getByRole('button', { name: '€ Euro' }));

    expect(screen.getByText('€1,234.50')).toBeOnTheScreen();
  });

  it('applies a currency found by its code', async () => {
    const { user, services } = await openSetting('Currency');

    await user.paste(screen.getByLabelText('Search currencies'), 'thb');
    await user.press(screen.getByRole('button', { name: /Thai baht/ }));

    expect((await readStoredData(services)).settings.currencySymbol).toBe('฿');
  });

  it('offers a custom symbol when nothing matches', async () => {
    const { user } = await openSetting('Currency');

    await user.paste(screen.getByLabelText('Search currencies'), 'doubloon');

    expect(screen.getByLabelText('Custom symbol')).toBeOnTheScreen();
  });

  it('applies a custom symbol', async () => {
    const { user } = await openSetting('Currency');

    await user.paste(screen.getByLabelText('Custom symbol'), ' ₿ ');
    await user.press(screen.getByRole('button', { name: 'Use' }));

    expect(screen.getByText('₿1,234.50')).toBeOnTheScreen();
  });

  it('rejects a custom symbol of five characters', async () => {
    const { user } = await openSetting('Currency');

    await user.paste(screen.getByLabelText('Custom symbol'), 'COINS');

    expect(screen.getByText('Use at most 4 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use' })).toBeDisabled();
  });
});

it('stores the default notes layout', async () => {
  const { user, services } = await openSetting('Notes layout');

  await user.press(screen.getByRole('radio', { name: 'Compact' }));

  expect((await readStoredData(services)).settings.notesLayout).toBe('compact');
});

describe('About and privacy', () => {
  it('shows the version', async () => {
    await openSetting('About and privacy');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  it('opens the text of a licence', async () => {
    const { user } = await openSetting('About and privacy');
    await user.press(
      screen.getByRole('button', { name: 'Open-source licences' }),
    );

    await user.press(
      screen.getByRole('button', { name: '@react-navigation/native' }),
    );

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
