import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';
import { FLOATING_SHADOW, radius, sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import DockAddButton from './DockAddButton';
import DockFade from './DockFade';
import DockTab from './DockTab';
import type { PageRoutes } from './routes';

export default function Dock({ state, navigation }: BottomTabBarProps) {
  const { dockOffset, contentWidth } = useLayout();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const activePage = state.routeNames[state.index];
  if (isKeyboardVisible) {
    return null;
  }

  function renderPageTab(page: keyof PageRoutes, icon: LucideIcon) {
    return (
      <DockTab
        label={page}
        icon={icon}
        isActive={page === activePage}
        onPress={() => navigation.navigate(page)}
      />
    );
  }

  return (
    <>
      <DockFade />
      <Bar role="tablist" style={{ bottom: dockOffset, width: contentWidth }}>
        {renderPageTab('Notes', NotebookText)}
        {renderPageTab('Budget', ChartPie)}
        <DockAddButton activePage={activePage} />
        {renderPageTab('Expenses', Wallet)}
        <DockTab
          label="Settings"
          icon={Settings}
          isActive={false}
          onPress={() => navigation.navigate('Settings')}
        />
      </Bar>
    </>
  );
}

const Bar = styled.View`
  position: absolute;
  align-self: center;
  flex-direction: row;
  align-items: center;
  max-width: ${sizes.maxDockWidth}px;
  height: ${sizes.dock}px;
  padding: 0 ${spacing.sm}px;
  border-radius: ${radius.round}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surfaceOpaque};
  box-shadow: ${FLOATING_SHADOW};
`;
