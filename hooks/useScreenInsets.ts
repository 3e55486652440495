import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnectivity } from './useConnectivity';

const HEADER_GAP = 8;
const MIN_PADDING = 12;

/** Android's inset ends exactly at the navigation bar. The one of iOS includes a margin. */
const NAVIGATION_BAR_GAP = Platform.OS === 'android' ? MIN_PADDING : 0;

/** The padding above a screen's header and below its last control. */
export function useScreenInsets(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  // While offline, the banner above the screen covers the status bar.
  const { isOffline } = useConnectivity();

  return {
    top: isOffline ? MIN_PADDING : Math.max(insets.top + HEADER_GAP, MIN_PADDING),
    bottom: Math.max(insets.bottom + NAVIGATION_BAR_GAP, MIN_PADDING),
  };
}
