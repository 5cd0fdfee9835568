import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import AppIcon from '../../../components/display/AppIcon';
import Field from '../../../components/fields/Field';
import { radius, spacing } from '../../../theme/tokens';
import { CATEGORY_ICONS } from './categoryIcons';

/** Five or six columns, either of which divides the icons into full rows. */
const MIN_COLUMN_WIDTH_PERCENT = 14.5;

interface CategoryIconPickerProps {
  iconName: string;
  onChange: (iconName: string) => void;
}

export default function CategoryIconPicker({
  iconName,
  onChange,
}: CategoryIconPickerProps) {
  const { colors } = useTheme();
  return (
    <Field label="Icon">
      <Grid role="radiogroup" aria-label="Icon">
        {CATEGORY_ICONS.map(({ name, label, icon }) => {
          const isSelected = name === iconName;
          return (
            <Option
              key={name}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(name)}
              $isSelected={isSelected}
            >
              <AppIcon
                icon={icon}
                size="large"
                color={isSelected ? colors.onPrimary : colors.onSurface}
              />
            </Option>
          );
        })}
      </Grid>
    </Field>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm - spacing.xxs}px;
`;

const Option = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-basis: ${MIN_COLUMN_WIDTH_PERCENT}%;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.field}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.surfaceHigh};
`;
