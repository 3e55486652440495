import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useConnectivity } from '../../hooks/useConnectivity';
import { ScreenReaderLayer, ScreenReaderLayerProvider } from '../common';
import { ConnectivityBanner } from './ConnectivityBanner';
import { PaperThemeProvider } from './PaperThemeProvider';
import { ToastHost } from './ToastHost';

/** Layers, from the back: the screens with the offline banner, sheets, dialogs, toasts. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { isDark } = useAppearance();
  const { isOffline } = useConnectivity();

  return (
    <PaperThemeProvider>
      <StatusBar style={isDark || isOffline ? 'light' : 'dark'} />
      <ScreenReaderLayerProvider>
        <Portal.Host>
          <BottomSheetModalProvider>
            <ScreenReaderLayer isOpen className="flex-1">
              {isOffline && <ConnectivityBanner />}
              {children}
            </ScreenReaderLayer>
          </BottomSheetModalProvider>
        </Portal.Host>
      </ScreenReaderLayerProvider>
      <ToastHost />
    </PaperThemeProvider>
  );
}
