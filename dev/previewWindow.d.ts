/** What the preview and the Playwright suites share through `window`. */
interface Window {
  /** An `AppData` as JSON. If set before the page loads, it replaces the fixture. */
  previewDataJson?: string;
  /** The number of `setMany` and `removeMany` calls in progress. */
  pendingWriteCount?: number;
  /** The number of haptic impacts since the page loaded. */
  hapticCount?: number;
  /** Changes the system text size; the app reads it at the next resize. */
  setFontScale?: (scale: number) => void;
}
