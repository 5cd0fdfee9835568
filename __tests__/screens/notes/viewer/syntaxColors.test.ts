import { getSyntaxColors } from '../../../../src/screens/notes/viewer/markdown/syntaxColors';
import { PALETTES } from '../../../../src/theme/palettes';
import { compositeColors, getContrastRatio } from '../../../../test/contrast';

it.each(Object.entries(PALETTES))(
  'code reaches a contrast of 4.5:1 in %s',
  (_name, palette) => {
    const { colors, glows } = palette;
    const cardColors = [colors.background, ...glows].map(backdrop =>
      compositeColors(colors.surface, backdrop),
    );

    const faintRoles = Object.entries(getSyntaxColors(palette)).filter(
      ([, color]) =>
        cardColors.some(cardColor => getContrastRatio(color, cardColor) < 4.5),
    );

    expect(faintRoles).toEqual([]);
  },
);
