import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import type { AppData } from '../src/domain/appData';
import { loadFonts } from './fonts';
import { getRootElement, readInjectedData } from './page';

const BASELINES = import.meta.glob<ComponentType<{ data: AppData }>>(
  '../bench/baselines/*.tsx',
  { import: 'default' },
);

const name = new URLSearchParams(location.search).get('name');
const Baseline = await BASELINES[`../bench/baselines/${name}.tsx`]?.();
const data = readInjectedData();
if (!Baseline || !data) {
  throw new Error(`Baseline ${name} does not exist or was opened without data`);
}

await loadFonts();
createRoot(getRootElement()).render(<Baseline data={data} />);
