import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getImageProps, type GalleryPhoto } from './galleryPhoto';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

interface ZoomablePhotoProps {
  photo: GalleryPhoto;
  width: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap, and follows a drag while it is zoomed. */
export function ZoomablePhoto({
  photo,
  width,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const maxOffset = (width * (scale.get() - 1)) / 2;
      offsetX.set(clamp(offsetX.get() + changeX, -maxOffset, maxOffset));
      offsetY.set(clamp(offsetY.get() + changeY, -maxOffset, maxOffset));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(() => {
      if (!isZoomed) scale.set(withTiming(DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            {...getImageProps(photo, 'full')}
            placeholder={photo.headers ? { blurhash: photo.blurhash } : photo.thumbnailUri}
            placeholderContentFit="contain"
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
