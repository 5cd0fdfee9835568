import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import AppErrorBoundary from '../../src/components/layout/AppErrorBoundary';
import { PALETTES } from '../../src/theme/palettes';

async function renderFailingScreen() {
  const renderContent = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{renderContent()}</Text>;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await render(
    <ThemeProvider theme={{ ...PALETTES.glassDark, fontScale: 1 }}>
      <AppErrorBoundary>
        <Content />
      </AppErrorBoundary>
    </ThemeProvider>,
  );
  return renderContent;
}

it('shows a message in place of a screen that throws', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the screen again on retry', async () => {
  const renderContent = await renderFailingScreen();
  renderContent.mockReturnValue('Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
