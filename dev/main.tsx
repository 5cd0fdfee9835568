import { createRoot } from 'react-dom/client';
import App from '../App';
import { preventClippedViewScrolling } from './clippedViews';
import { loadFonts } from './fonts';
import { getRootElement } from './page';
import { parsePreviewOptions } from './previewOptions';
import { installBackButton } from './services/backButton';
import { createBrowserServices } from './services/createBrowserServices';
import { setFontScale } from './services/fontScale';

const options = parsePreviewOptions(location.search);
const [services] = await Promise.all([
  createBrowserServices(options),
  loadFonts(),
]);

setFontScale(options.fontScale ?? 1);
window.setFontScale = setFontScale;
installBackButton();
preventClippedViewScrolling();
performance.mark('app-start');
createRoot(getRootElement()).render(<App services={services} />);
