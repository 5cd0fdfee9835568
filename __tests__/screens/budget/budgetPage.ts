import { fireEvent, screen } from '@testing-library/react-native';
import type { AppData } from '../../../src/domain/appData';
import { advanceTime, renderApp } from '../../../test/renderApp';

const SHEET_ANIMATION_MS = 1000;

export function renderBudget(data?: AppData) {
  return renderApp({ data, initialTab: 'Budget' });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectMode(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

export async function fillFields(texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Presses a button that closes the top sheet, and waits until it has closed. */
export async function submitSheet(name = 'Save'): Promise<void> {
  await pressButton(name);
  await advanceTime(SHEET_ANIMATION_MS);
}

export function listLabels(role: string, name: RegExp): string[] {
  return screen
    .getAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function listFigures(): string[] {
  return listLabels('group', /^(Total budget|Planned|Spent|Remaining): /);
}
