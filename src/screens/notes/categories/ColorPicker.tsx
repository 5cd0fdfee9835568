import Check from 'lucide-react-native/icons/check';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppIcon from '../../../components/display/AppIcon';
import Field from '../../../components/fields/Field';
import {
  getColourIndex,
  NOTE_CATEGORY_COLOURS,
} from '../../../domain/notes/categoryColours';
import { radius, sizes } from '../../../theme/tokens';
import { useNoteCategoryColor } from '../useNoteCategoryColor';

interface ColorPickerProps {
  /** A stored category colour. */
  value: string;
  onChange: (colour: string) => void;
}

export default function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { colors } = useTheme();
  const getColor = useNoteCategoryColor();
  const selectedIndex = getColourIndex(value);
  return (
    <Field label="Colour">
      <Swatches role="radiogroup" aria-label="Colour">
        {NOTE_CATEGORY_COLOURS.map((colour, index) => (
          <Target
            key={colour}
            role="radio"
            label={`Colour ${index + 1}`}
            aria-checked={index === selectedIndex}
            onPress={() => onChange(colour)}
          >
            <Swatch style={{ backgroundColor: getColor(colour) }}>
              {index === selectedIndex && (
                <AppIcon icon={Check} color={colors.surfaceOpaque} />
              )}
            </Swatch>
          </Target>
        ))}
      </Swatches>
    </Field>
  );
}

// The negative margin aligns the swatches, not their larger targets, with the field above.
const Swatches = styled.View`
  flex-direction: row;
  justify-content: space-between;
  margin: 0 -${(sizes.touchTarget - sizes.tile) / 2}px;
`;

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

const Swatch = styled.View`
  width: ${sizes.tile}px;
  height: ${sizes.tile}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.round}px;
`;
