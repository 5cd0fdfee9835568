import styled, { ThemeProvider } from 'styled-components/native';
import RingMark from '../../components/rings/RingMark';
import type { ThemeSetting } from '../../domain/settings/schemas';
import { PALETTES, type ThemeName } from '../../theme/palettes';
import { radius, sizes } from '../../theme/tokens';

const PREVIEW_HEIGHT = 64;
const MARK_SIZE = 40;
const HALF_MARK_SIZE = 30;
const MARK_STROKE_RATIO = 0.1;

/** The glow colour and ring mark of a theme. Auto shows its light and dark halves. */
export default function ThemePreview({ setting }: { setting: ThemeSetting }) {
  const isAuto = setting === 'auto';
  const themeNames: ThemeName[] = isAuto
    ? ['glassLight', 'glassDark']
    : [setting];
  return (
    <Frame>
      {themeNames.map(name => (
        <ThemeProvider key={name} theme={{ ...PALETTES[name], fontScale: 1 }}>
          <Pane>
            <RingMark
              size={isAuto ? HALF_MARK_SIZE : MARK_SIZE}
              strokeRatio={MARK_STROKE_RATIO}
            />
          </Pane>
        </ThemeProvider>
      ))}
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  height: ${PREVIEW_HEIGHT}px;
  overflow: hidden;
  border-radius: ${radius.field}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
`;

const Pane = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.glows[0] ?? theme.colors.background};
`;
