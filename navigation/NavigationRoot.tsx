import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppFrame } from '../components/app/AppFrame';
import { useAppearance } from '../contexts/AppearanceContext';
import { AppStackNavigator } from './AppStackNavigator';
import { linking } from './linking';

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { isDark, colors } = useAppearance();
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer linking={linking} theme={theme} onReady={hideSplashScreen}>
      <AppFrame>
        <AppStackNavigator />
        {children}
      </AppFrame>
    </NavigationContainer>
  );
}
