import type { Settings } from '../domain/settings/schemas';
import type { AppStore } from './types';

export interface SettingsSlice {
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsSlice({ setState }: AppStore): SettingsSlice {
  return {
    updateSettings: changes =>
      setState(({ settings }) => ({ settings: { ...settings, ...changes } })),
  };
}
