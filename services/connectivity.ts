import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { resolveApiUrl } from './httpClient';

/** Tells TanStack Query when the API is reachable and when the app is in the foreground. */
export function monitorConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: resolveApiUrl('/health'),
    async reachabilityTest(response) {
      onlineManager.setOnline(response.ok);
      return response.ok;
    },
    useNativeReachability: false,
  });

  const removeNetworkListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Despite `useNativeReachability`, Android also reports the system's own result, which is true
    // while the API is down. So only `reachabilityTest` puts the app online.
    if (isConnected === false || isInternetReachable === false) onlineManager.setOnline(false);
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
