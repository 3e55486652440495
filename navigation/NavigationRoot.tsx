import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppFrame } from '../components/app/AppFrame';
import { PushHandler } from '../components/notifications/PushHandler';
import { useAppearance } from '../contexts/AppearanceContext';
import { useRoomDraftPruning } from '../hooks/useRoomDrafts';
import { AppStackNavigator } from './AppStackNavigator';
import { linking } from './linking';

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { isDark, colors } = useAppearance();
  const [isReady, setIsReady] = useState(false);
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  useRoomDraftPruning();

  function handleReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer linking={linking} theme={theme} onReady={handleReady}>
      <AppFrame>
        <AppStackNavigator />
        {isReady && <PushHandler />}
        {children}
      </AppFrame>
    </NavigationContainer>
  );
}
