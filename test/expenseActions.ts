import { fireEvent, screen } from '@testing-library/react-native';
import type { AppData } from '../src/domain/appData';
import { renderApp } from './renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function enterText(label: string, text: string): Promise<void> {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Renders the Expenses page. `pressButtons` presses the buttons of the given names in order. */
export async function renderExpenses(
  data: Partial<AppData> = {},
  now?: string,
) {
  const { user, services } = await renderApp({
    data,
    now,
    initialTab: 'Expenses',
  });
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await user.press(getButton(name));
    }
  }
  return { user, services, pressButtons };
}
