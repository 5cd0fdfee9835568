import { Platform, Settings } from 'react-native';

/** Converts an identifier such as `de_DE`, `zh-Hans_CN` or `en_US@rg=dezzzz` to a BCP 47 tag. */
function parseAppleLocale(identifier: string): string | undefined {
  const language = /^[a-z]{2,3}/.exec(identifier)?.[0];
  const regionMatch =
    /\brg=([a-z]{2})/i.exec(identifier) ??
    /_([A-Z]{2}|\d{3})\b/.exec(identifier);
  const region = regionMatch?.[1]?.toUpperCase();
  return language && region ? `${language}-${region}` : language;
}

/**
 * Returns the device's language and region. On iOS the default `Intl` locale is unsuitable:
 * it has the app's language and omits the `rg` region override.
 */
export function getDeviceLocale(): string {
  const identifier: unknown =
    Platform.OS === 'ios' ? Settings.get('AppleLocale') : undefined;
  const appleLocale =
    typeof identifier === 'string' ? parseAppleLocale(identifier) : undefined;
  return appleLocale ?? new Intl.NumberFormat().resolvedOptions().locale;
}
