import './global.css';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/app/CrashBoundary';
import { AdaptersProvider } from './contexts/AdaptersContext';
import { AppModeProvider } from './contexts/AppModeContext';
import { AppearanceProvider } from './contexts/AppearanceContext';
import { CityProvider } from './contexts/CityContext';
import { ListingDraftsProvider } from './contexts/ListingDraftsContext';
import { SessionProvider } from './contexts/SessionContext';
import { NavigationRoot } from './navigation/NavigationRoot';
import { monitorConnectivity } from './services/connectivity';
import { createQueryClient } from './services/queryClient';
import type { DeviceAdapters } from './types/adapters';

const FONTS = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

// NavigationRoot hides the splash screen once the first screen is ready.
void preventAutoHideAsync();

interface AppProps {
  adapters: DeviceAdapters;
  /** Sheets or dialogs that `adapters` open. They render inside the app's providers. */
  children?: ReactNode;
}

/** The entry point calls `setApiUrl` before it renders this. */
export function App({ adapters, children }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => monitorConnectivity(), []);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersProvider value={adapters}>
            <QueryClientProvider client={queryClient}>
              <AppearanceProvider>
                <SessionProvider>
                  <AppModeProvider>
                    <CityProvider>
                      <ListingDraftsProvider>
                        <CrashBoundary>
                          <NavigationRoot>{children}</NavigationRoot>
                        </CrashBoundary>
                      </ListingDraftsProvider>
                    </CityProvider>
                  </AppModeProvider>
                </SessionProvider>
              </AppearanceProvider>
            </QueryClientProvider>
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
