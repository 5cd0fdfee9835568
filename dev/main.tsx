import { createRoot } from 'react-dom/client';
import App from '../App';
import { preventClippedViewScrolling } from './clippedViews';
import { loadFonts } from './fonts';
import { parsePreviewOptions } from './previewOptions';
import { installBackButton } from './services/backButton';
import { createBrowserServices } from './services/createBrowserServices';
import { setFontScale } from './services/fontScale';

const container = document.getElementById('root');
if (!container) {
  throw new Error('app.html has no element with the id "root"');
}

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
createRoot(container).render(<App services={services} />);
