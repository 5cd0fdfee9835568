import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { loadFonts } from './fonts';
import { DATABASE_NAME } from './services/databaseName';

const links = [...document.querySelectorAll('a')];

function markCurrentLink(currentLink: HTMLAnchorElement): void {
  for (const link of links) {
    link.ariaCurrent = String(link === currentLink);
  }
}

async function resetStoredData(): Promise<void> {
  if (confirm('Delete everything under "My data" in this browser?')) {
    await createAsyncStorage(DATABASE_NAME).clear();
    location.reload();
  }
}

for (const link of links) {
  link.addEventListener('click', () => markCurrentLink(link));
}
document
  .querySelector('button')
  ?.addEventListener('click', () => void resetStoredData());

await loadFonts();
