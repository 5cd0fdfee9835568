import type { AppData } from '../src/domain/appData';

export function getRootElement(): HTMLElement {
  const element = document.getElementById('root');
  if (!element) {
    throw new Error('The page has no element with the id "root"');
  }
  return element;
}

/** Returns the data that a test or benchmark has passed to the page, if any. */
export function readInjectedData(): AppData | undefined {
  return window.previewDataJson === undefined
    ? undefined
    : (JSON.parse(window.previewDataJson) as AppData);
}
