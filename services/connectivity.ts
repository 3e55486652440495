import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { resolveApiUrl } from './httpClient';

/** Tells TanStack Query when the API is reachable and when the app is in the foreground. */
export function monitorConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: resolveApiUrl('/health'),
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  const removeNetworkListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that the check is in progress, so the previous state stands.
    if (isConnected === false) onlineManager.setOnline(false);
    else if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active')
  );

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
