import { createRoot } from 'react-dom/client';
import App from '../App';
import { loadFonts } from './fonts';
import { parsePreviewOptions } from './previewOptions';
import { installBackButton } from './services/backButton';
import { createBrowserServices } from './services/createBrowserServices';

const container = document.getElementById('root');
if (!container) {
  throw new Error('app.html has no element with the id "root"');
}

const options = parsePreviewOptions(location.search);
const [services] = await Promise.all([
  createBrowserServices(options),
  loadFonts(),
]);

// Like a phone's font scale, this enlarges text but not padding. It needs mobile emulation.
document.documentElement.style.setProperty(
  'text-size-adjust',
  `${services.getFontScale() * 100}%`,
);

installBackButton();
performance.mark('app-start');
createRoot(container).render(<App services={services} />);
