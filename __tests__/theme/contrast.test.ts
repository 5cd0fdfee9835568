import { PALETTES } from '../../src/theme/palettes';
import { getContrastRatio, listSurfaceColors } from '../../test/contrast';

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  const { colors, series } = palette;

  function getLowestContrast(color: string) {
    return Math.min(
      ...listSurfaceColors(palette).map(surface =>
        getContrastRatio(color, surface),
      ),
    );
  }

  it.each([
    'onSurface',
    'onSurfaceVariant',
    'primary',
    'error',
    'success',
  ] as const)('gives %s text a contrast of 4.5 on every surface', token => {
    expect(getLowestContrast(colors[token])).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onError', 'error'],
    ['background', 'onSurface'],
  ] as const)('gives %s a contrast of 4.5 on %s', (content, fill) => {
    expect(
      getContrastRatio(colors[content], colors[fill]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(series)(
    'gives the series colour %s a contrast of 3 on a card',
    color => {
      expect(
        getContrastRatio(color, colors.surfaceOpaque),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
