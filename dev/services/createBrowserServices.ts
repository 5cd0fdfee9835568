import type { AppServices } from '../../src/services/types';
import type { PreviewOptions } from '../previewOptions';
import BrowserDatePicker from './BrowserDatePicker';
import { createFileServices } from './files';
import { getFontScale } from './fontScale';
import { createPreviewStorage } from './storage';
import { createViewCapture } from './viewCapture';

const VIBRATION_DURATION_MS = 10;

function FailingDatePicker(): never {
  throw new Error('Injected render-failure');
}

/** Returns browser stand-ins for the phone's services. */
export async function createBrowserServices(
  options: PreviewOptions,
): Promise<AppServices> {
  const fileServices = createFileServices();
  return {
    ...fileServices,
    storage: await createPreviewStorage(options),
    clipboard: { setText: text => navigator.clipboard.writeText(text) },
    haptics: {
      triggerLightImpact: () => {
        window.hapticCount = (window.hapticCount ?? 0) + 1;
        // Safari and Firefox have no Vibration API.
        if ('vibrate' in navigator) {
          navigator.vibrate(VIBRATION_DURATION_MS);
        }
      },
    },
    viewCapture: createViewCapture(fileServices.fileSystem),
    DatePicker:
      options.fault === 'render-failure'
        ? FailingDatePicker
        : BrowserDatePicker,
    locale: options.locale ?? navigator.language,
    getFontScale,
  };
}
