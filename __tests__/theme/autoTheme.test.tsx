import { act, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { createStore } from 'zustand';
import { buildSettings } from '../../test/factories';
import { renderApp } from '../../test/renderApp';

/** Drives the `useColorScheme` mock of React Native's Jest preset. */
function createSystemAppearance() {
  const appearance = createStore<'light' | 'dark'>(() => 'light');
  jest
    .mocked(useColorScheme)
    .mockImplementation(() =>
      useSyncExternalStore(appearance.subscribe, appearance.getState),
    );
  return { switchToDark: () => act(() => appearance.setState('dark')) };
}

it('acceptance: Auto turns dark with the system, without a restart', async () => {
  const system = createSystemAppearance();
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Notes' })).toHaveStyle({
    color: '#1B2432',
  });

  await system.switchToDark();

  expect(screen.getByRole('heading', { name: 'Notes' })).toHaveStyle({
    color: '#EEF2F7',
  });
});

it('lightens the status bar content when Auto turns dark', async () => {
  const system = createSystemAppearance();
  const replaceStackEntry = jest.spyOn(StatusBar, 'replaceStackEntry');
  await renderApp();

  await system.switchToDark();

  expect(replaceStackEntry.mock.lastCall?.[1].barStyle).toBe('light-content');
});

it('keeps a fixed theme when the system turns dark', async () => {
  const system = createSystemAppearance();
  await renderApp({
    data: { settings: buildSettings({ theme: 'glassLight' }) },
  });

  await system.switchToDark();

  expect(screen.getByRole('heading', { name: 'Notes' })).toHaveStyle({
    color: '#1B2432',
  });
});
