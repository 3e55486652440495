import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useConnectivity } from '../../hooks/useConnectivity';
import type { MapSurfaceProps } from '../../types/map';
import { MapPlaceholder } from './MapPlaceholder';

/** Google Maps has no event for failed tiles, so a map that is not drawn by then counts as failed. */
const MAP_LOAD_TIMEOUT_MS = 10_000;

interface AppMapProps extends Omit<MapSurfaceProps, 'onLoad'> {
  /** Shown in place of a map that has no key or no tiles. */
  placeholderText: string;
  /** Sets the size and the corner radius. */
  className: string;
  /** Drawn over the map, and hidden with it. */
  children?: ReactNode;
}

export function AppMap({
  placeholderText,
  className,
  children,
  ...surfaceProps
}: AppMapProps): ReactNode {
  const { maps } = useAdapters();
  const { isOffline } = useConnectivity();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isLoaded) return;
    const timeout = setTimeout(() => setHasTimedOut(true), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoaded]);

  const isConfigured = maps.isConfigured();
  const isUnavailable = !isConfigured || (!isLoaded && (isOffline || hasTimedOut));

  return (
    <View className={`overflow-hidden bg-map-land ${className}`}>
      {/* The map stays mounted under the placeholder, so tiles that arrive late still appear. */}
      <View
        // Otherwise `aria-hidden` would unflatten the view, which detaches the native map.
        collapsable={false}
        aria-hidden={isUnavailable}
        className="absolute inset-0">
        {isConfigured && <maps.MapSurface {...surfaceProps} onLoad={() => setIsLoaded(true)} />}
      </View>
      {isUnavailable ? (
        <MapPlaceholder text={placeholderText} padding={surfaceProps.padding} />
      ) : (
        children
      )}
    </View>
  );
}
