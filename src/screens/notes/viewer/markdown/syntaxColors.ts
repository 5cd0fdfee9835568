import type { SyntaxRole } from '../../../../domain/markdown/highlightCode';
import type { Palette } from '../../../../theme/palettes';
import { getSeriesColor } from '../../../../theme/theme';

/** The hues of the light theme's series, darkened to reach a text contrast of 4.5:1. */
const LIGHT_SERIES = ['#0B6682', '#6740C9', '#246B30', '#85520A'];

export function getSyntaxColors(palette: Palette): Record<SyntaxRole, string> {
  const textPalette = palette.isDark
    ? palette
    : { ...palette, series: LIGHT_SERIES };
  return {
    plain: palette.colors.onSurface,
    comment: palette.colors.onSurfaceVariant,
    deleted: palette.colors.error,
    function: getSeriesColor(textPalette, 0),
    keyword: getSeriesColor(textPalette, 1),
    string: getSeriesColor(textPalette, 2),
    number: getSeriesColor(textPalette, 3),
  };
}
