import type { Palette } from '../src/theme/palettes';

const CHANNEL_OFFSETS = [1, 3, 5];
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2) || 'ff', 16) / 255;
}

/** Returns the hex colour that `top`, which may have an alpha channel, shows over the opaque `bottom`. */
export function compositeColors(top: string, bottom: string): string {
  const alpha = readChannel(top, 7);
  const channels = CHANNEL_OFFSETS.map(offset => {
    const value =
      readChannel(top, offset) * alpha +
      readChannel(bottom, offset) * (1 - alpha);
    return Math.round(value * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function getLuminance(color: string): number {
  return CHANNEL_OFFSETS.reduce((total, offset, index) => {
    const value = readChannel(color, offset);
    const linear =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return total + linear * (LUMINANCE_WEIGHTS[index] ?? 0);
  }, 0);
}

/** Returns the WCAG contrast ratio of two opaque hex colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Lists the background, the glows and the opaque surface, bare and under each translucent surface. */
export function listSurfaceColors({ colors, glows }: Palette): string[] {
  return [colors.background, ...glows, colors.surfaceOpaque].flatMap(base => [
    base,
    compositeColors(colors.surface, base),
    compositeColors(colors.surfaceHigh, base),
  ]);
}
