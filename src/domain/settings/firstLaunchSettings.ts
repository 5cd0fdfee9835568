import { CURRENCIES } from './currencies';
import { DEFAULT_SETTINGS, type Settings } from './schemas';

const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM'.split(
    ' ',
  );

function findLocalSymbol(locale: string): string | undefined {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1];
  if (region === undefined) {
    return undefined;
  }
  if (EURO_REGIONS.includes(region)) {
    return '€';
  }
  // An ISO 4217 code starts with the code of its country.
  const symbol = CURRENCIES.find(({ code }) => code.startsWith(region))?.symbol;
  // At home, dollars and pesos are written without their country prefix.
  return symbol?.includes('$') && region !== 'BR' ? '$' : symbol;
}

/** Returns the default settings with the currency of the region of `locale`, if it is known. */
export function createFirstLaunchSettings(locale: string): Settings {
  const currencySymbol =
    findLocalSymbol(locale) ?? DEFAULT_SETTINGS.currencySymbol;
  return { ...DEFAULT_SETTINGS, currencySymbol };
}
