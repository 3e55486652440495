import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useConnectivity } from '../hooks/useConnectivity';
import type { MapAdapter, MapSurfaceProps } from '../types/map';
import { METERS_PER_DEGREE } from '../utils/mapRegions';
import { LocalityLabels } from './map/LocalityLabels';
import { StreetTiles } from './map/StreetTiles';
import {
  fitRegion,
  getVisibleRegion,
  panCamera,
  projectPoint,
  zoomCamera,
  type Camera,
} from './map/camera';

/** Wide enough to centre any pin in. */
const PIN_BOX_SIZE = 160;
/** Jest has no layout, so there the map keeps this size. */
const UNMEASURED_SIZE = { width: 390, height: 700 };

interface Movement {
  camera: Camera;
  isGesture: boolean;
}

function FakeMapSurface({
  ref,
  initialRegion,
  isInteractive = true,
  pins = [],
  circle,
  padding = { top: 0, bottom: 0 },
  onRegionChange,
  onLoad,
}: MapSurfaceProps): ReactNode {
  const { isOffline } = useConnectivity();
  const [startRegion] = useState(initialRegion);
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const [movement, setMovement] = useState<Movement>();
  const [gestureCamera, setGestureCamera] = useState<Camera>();

  const frame = { ...size, top: padding.top, height: size.height - padding.top - padding.bottom };
  const restingCamera = movement?.camera ?? fitRegion(startRegion, frame);
  const camera = gestureCamera ?? restingCamera;

  const reportLoad = useEffectEvent(onLoad);
  const reportRegion = useEffectEvent((isGesture: boolean) =>
    onRegionChange?.(getVisibleRegion(restingCamera, frame), isGesture)
  );

  // Real tiles need a connection.
  useEffect(() => {
    if (!isOffline) reportLoad();
  }, [isOffline]);
  useEffect(() => {
    if (size !== UNMEASURED_SIZE) reportRegion(false);
  }, [size]);
  useEffect(() => {
    if (movement) reportRegion(movement.isGesture);
  }, [movement]);

  useImperativeHandle(ref, () => ({
    moveTo: (region) => setMovement({ camera: fitRegion(region, frame), isGesture: false }),
  }));

  function endGesture(finalCamera: Camera): void {
    setGestureCamera(undefined);
    setMovement({ camera: finalCamera, isGesture: true });
  }

  const gestures = [
    Gesture.Pan()
      .maxPointers(1)
      .onUpdate((pan) =>
        setGestureCamera(panCamera(restingCamera, pan.translationX, pan.translationY))
      )
      .onEnd((pan) => endGesture(panCamera(restingCamera, pan.translationX, pan.translationY))),
    Gesture.Pinch()
      .onUpdate((pinch) => setGestureCamera(zoomCamera(restingCamera, pinch.scale)))
      .onEnd((pinch) => endGesture(zoomCamera(restingCamera, pinch.scale))),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(10)
      .onStart(() => endGesture(zoomCamera(restingCamera, 2))),
    // A mouse cannot pinch.
    Gesture.LongPress()
      .minDuration(800)
      .onStart(() => endGesture(zoomCamera(restingCamera, 0.5))),
  ].map((gesture) => gesture.runOnJS(true).enabled(isInteractive));

  const circleRadius = circle ? (circle.radiusMeters / METERS_PER_DEGREE) * camera.scale : 0;

  return (
    <View
      testID="map"
      className="absolute inset-0 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers reports an empty layout in the browser.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}>
      <GestureDetector gesture={Gesture.Race(...gestures)}>
        <View collapsable={false} className="absolute inset-0">
          {size !== UNMEASURED_SIZE && (
            <>
              <StreetTiles camera={camera} frame={frame} height={size.height} />
              <LocalityLabels camera={camera} frame={frame} pins={pins} />
            </>
          )}
          {circle && (
            <View
              style={{
                ...projectPoint(circle.center, camera, frame),
                width: 2 * circleRadius,
                height: 2 * circleRadius,
                margin: -circleRadius,
              }}
              className="absolute rounded-full border border-primary bg-map-area"
            />
          )}
        </View>
      </GestureDetector>
      {pins.map((pin) => (
        <View
          key={pin.id}
          style={{
            ...projectPoint(pin.point, camera, frame),
            width: PIN_BOX_SIZE,
            marginLeft: -PIN_BOX_SIZE / 2,
            zIndex: pin.isRaised ? 1 : 0,
          }}
          className="absolute h-0 items-center justify-center">
          <Pressable
            role={pin.onPress ? 'button' : 'img'}
            aria-label={pin.label}
            onPress={pin.onPress}
            className="absolute">
            {pin.content}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

/** Drag to pan; pinch or double-tap to zoom in; pinch or hold to zoom out. The streets are invented. */
export const fakeMaps: MapAdapter = { isConfigured: () => true, MapSurface: FakeMapSurface };
