import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  type LatLng,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import { hasMapsKey } from '../config/buildSettings';
import type { Theme } from '../constants/theme';
import { useAppearance } from '../contexts/AppearanceContext';
import type { GeoPoint } from '../types/api';
import type { MapAdapter, MapPin, MapRegion, MapSurfaceProps } from '../types/map';

const MOVE_DURATION_MS = 350;
/** Time for a marker's text and gradient to be drawn before its bitmap is frozen. */
const MARKER_DRAW_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function fromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function createMapStyle(colors: Theme['colors']): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{ color: colors.mapHighway }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}

function PinMarker({ pin }: { pin: MapPin }): ReactNode {
  // While this is true the map redraws the marker on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setTracksViewChanges(false), MARKER_DRAW_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      accessibilityLabel={pin.label}
      coordinate={toLatLng(pin.point)}
      anchor={CENTER_ANCHOR}
      zIndex={pin.isRaised ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      onPress={() => pin.onPress?.()}>
      {pin.content}
    </Marker>
  );
}

function GoogleMapSurface({
  ref,
  initialRegion,
  isInteractive = true,
  pins = [],
  circle,
  padding,
  onRegionChange,
  onLoad,
}: MapSurfaceProps): ReactNode {
  const { colors, isDark } = useAppearance();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  useImperativeHandle(ref, () => ({
    moveTo: (region) => mapRef.current?.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS),
  }));

  return (
    <MapView
      ref={mapRef}
      provider="google"
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialRegion={toNativeRegion(initialRegion)}
      // Android has no map to pad before `onMapReady`.
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
      onRegionChangeComplete={(region, { isGesture = false }) =>
        onRegionChange?.(fromNativeRegion(region), isGesture)
      }>
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMeters}
          fillColor={colors.mapArea}
          strokeColor={colors.primary}
        />
      )}
      {pins.map((pin) => (
        <PinMarker key={`${pin.id}:${isDark}`} pin={pin} />
      ))}
    </MapView>
  );
}

export const googleMaps: MapAdapter = { isConfigured: hasMapsKey, MapSurface: GoogleMapSurface };
