import type { FixtureName } from '../../dev/previewOptions';
import type { ThemeSetting } from '../../src/domain/settings/schemas';
import { PHONE_VIEWPORT } from '../support/sharedConfig';

export const DEVICES = {
  '320': {
    viewport: { width: 320, height: 640 },
    insets: { top: 24, bottom: 16 },
  },
  '390': { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
};

export interface Variant {
  theme: Exclude<ThemeSetting, 'auto'>;
  device: keyof typeof DEVICES;
  fontScale: number;
}

/** One launch of the app, whose `variants` are rendered in place, in order. */
export interface Launch {
  fixture: FixtureName;
  themeSetting: ThemeSetting;
  variants: Variant[];
}

/** The variant in which the app is launched and a state is opened. */
export const LAUNCH_VARIANT: Variant = {
  theme: 'glassDark',
  device: '390',
  fontScale: 1,
};

/** Auto follows the system, so both glass themes need only one launch. */
const LAYOUT_VARIANTS: Variant[] = [
  LAUNCH_VARIANT,
  { theme: 'glassLight', device: '390', fontScale: 1 },
  { theme: 'glassLight', device: '320', fontScale: 1 },
  { theme: 'glassLight', device: 'tablet', fontScale: 1 },
  { theme: 'glassDark', device: '390', fontScale: 2 },
  { theme: 'glassDark', device: '320', fontScale: 2 },
];

/** A theme affects no geometry, so these are rendered at one size and with one fixture. */
const OTHER_THEMES = ['oled', 'neon', 'gold'] as const;

/** For example `sample-glassDark-320-200`: fixture, theme, device and text size in percent. */
export function getVariantName(
  fixture: FixtureName,
  { theme, device, fontScale }: Variant,
): string {
  return `${fixture}-${theme}-${device}-${fontScale * 100}`;
}

/** Returns the launches for `fixtures`, with the variants that match the VARIANT pattern. */
export function listLaunches(fixtures: readonly FixtureName[]): Launch[] {
  const pattern = new RegExp(process.env.VARIANT ?? '');
  return fixtures
    .flatMap((fixture, index): Launch[] => [
      { fixture, themeSetting: 'auto', variants: LAYOUT_VARIANTS },
      ...(index === 0 ? OTHER_THEMES : []).map((theme): Launch => ({
        fixture,
        themeSetting: theme,
        variants: [{ ...LAUNCH_VARIANT, theme }],
      })),
    ])
    .map(launch => ({
      ...launch,
      variants: launch.variants.filter(variant =>
        pattern.test(getVariantName(launch.fixture, variant)),
      ),
    }))
    .filter(({ variants }) => variants.length > 0);
}
