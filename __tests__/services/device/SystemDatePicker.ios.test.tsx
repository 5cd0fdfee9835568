import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import SystemDatePicker from '../../../src/services/device/SystemDatePicker';
import { PALETTES, type ThemeName } from '../../../src/theme/palettes';

async function renderCalendar(themeName: ThemeName = 'glassDark') {
  const onSelect = jest.fn();
  await render(
    <ThemeProvider theme={{ ...PALETTES[themeName], fontScale: 1 }}>
      <SystemDatePicker
        value="2027-01-10"
        onSelect={onSelect}
        onCancel={jest.fn()}
      />
    </ThemeProvider>,
  );
  if (!screen.root) {
    throw new Error('SystemDatePicker rendered no native view');
  }
  return { calendar: screen.root, onSelect };
}

it('shows an inline calendar at the local start of the day', async () => {
  const { calendar } = await renderCalendar();

  expect(calendar).toHaveProp('displayIOS', 'inline');
  expect(calendar).toHaveProp('date', Date.parse('2027-01-10T03:00:00Z'));
});

it.each([
  ['glassDark', 'dark', '#8AD3E6'],
  ['glassLight', 'light', '#115E78'],
] as const)('follows the %s theme', async (themeName, variant, accentColor) => {
  const { calendar } = await renderCalendar(themeName);

  expect(calendar).toHaveProp('themeVariant', variant);
  expect(calendar).toHaveProp('accentColor', accentColor);
});

it('selects the local day when the UTC day differs', async () => {
  const { calendar, onSelect } = await renderCalendar();

  await fireEvent(calendar, 'change', {
    nativeEvent: { timestamp: Date.parse('2027-02-01T01:30:00Z') },
  });

  expect(onSelect).toHaveBeenCalledWith('2027-01-31');
});
