import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnectivity } from './useConnectivity';

const HEADER_GAP = 8;
const MIN_PADDING = 12;

/** The padding above a screen's header and below its last control. */
export function useScreenInsets(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  // While offline, the banner above the screen covers the status bar.
  const { isOffline } = useConnectivity();

  return {
    top: isOffline ? MIN_PADDING : Math.max(insets.top + HEADER_GAP, MIN_PADDING),
    bottom: Math.max(insets.bottom, MIN_PADDING),
  };
}
