import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/display/AppText';
import Card from '../../components/layout/Card';
import { useAppStore } from '../../context/StoreContext';
import {
  THEME_SETTINGS,
  type ThemeSetting,
} from '../../domain/settings/schemas';
import { radius, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import ThemePreview from './ThemePreview';

const THEME_LABELS: Record<ThemeSetting, string> = {
  auto: 'Auto',
  glassDark: 'Glass dark',
  glassLight: 'Glass light',
  oled: 'Pure black',
  neon: 'Neon',
  gold: 'Gold',
};

export default function ThemePicker() {
  const selectedTheme = useAppStore(state => state.settings.theme);
  const updateSettings = useAppStore(state => state.updateSettings);
  const { isSingleColumn } = useLayout();
  return (
    <Grid role="radiogroup" aria-label="Theme">
      {THEME_SETTINGS.map(theme => {
        const isSelected = theme === selectedTheme;
        return (
          <Option
            key={theme}
            role="radio"
            label={THEME_LABELS[theme]}
            aria-checked={isSelected}
            onPress={() => updateSettings({ theme })}
            $columnCount={isSingleColumn ? 2 : 3}
          >
            <SelectionRing $isSelected={isSelected}>
              <ThemePreview setting={theme} />
            </SelectionRing>
            <AppText
              variant="caption"
              font={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
            >
              {THEME_LABELS[theme]}
            </AppText>
          </Option>
        );
      })}
    </Grid>
  );
}

const Grid = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.sm}px;
`;

// Rounded down, so that pixel rounding never wraps the last column.
const Option = styled(Touchable)<{ $columnCount: number }>`
  flex-grow: 1;
  width: ${({ $columnCount }) => Math.floor(100 / $columnCount)}%;
  gap: ${spacing.xxs}px;
  padding: 0 ${spacing.xxs}px;
`;

const SelectionRing = styled.View<{ $isSelected: boolean }>`
  padding: ${spacing.xxs}px;
  border-radius: ${radius.card}px;
  border-width: ${spacing.xxs}px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : 'transparent')};
`;
