import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import OverlayProvider from '../components/overlays/OverlayProvider';
import { useAppStore } from '../context/StoreContext';
import LaunchScreen from '../screens/LaunchScreen';
import AppStack from './AppStack';

export default function AppNavigator() {
  const { colors, isDark } = useTheme();
  const isLoading = useAppStore(state => state.storageStatus === 'loading');
  const [hasDock, setHasDock] = useState(true);
  if (isLoading) {
    return <LaunchScreen />;
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      onStateChange={state => setHasDock(state?.index === 0)}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <OverlayProvider hasDock={hasDock}>
        <AppStack />
      </OverlayProvider>
    </NavigationContainer>
  );
}
