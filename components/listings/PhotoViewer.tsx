import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText, IconButton, Touchable } from '../common';
import { PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';
import { getImageProps, type GalleryPhoto } from './galleryPhoto';

interface PhotoViewerProps {
  photos: GalleryPhoto[];
  initialIndex: number;
  onClose: (lastIndex: number) => void;
}

/** The full-screen gallery. It is visible while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPhoto(photoIndex: number): void {
    setIndex(photoIndex);
    setIsZoomed(false);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photos"
      animationType="fade"
      onRequestClose={() => onClose(index)}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            backgroundColor: colors.inverse,
          }}
          className="flex-1">
          <View className="flex-row items-center justify-between py-2 pl-gutter pr-3">
            <AppText role="heading" variant="subheading" color="onInverse">
              {`Photo ${index + 1} of ${photos.length}`}
            </AppText>
            <IconButton
              variant="plain"
              color="onInverse"
              icon="close"
              label="Close photos"
              onPress={() => onClose(index)}
            />
          </View>
          <PhotoPager
            photos={photos}
            pageWidth={width}
            index={index}
            onIndexChange={showPhoto}
            isScrollEnabled={!isZoomed}
            renderPhoto={(photo, photoIndex) => (
              <ZoomablePhoto
                photo={photo}
                width={width}
                isZoomed={isZoomed && photoIndex === index}
                onZoomChange={setIsZoomed}
              />
            )}
          />
          <View className="flex-row flex-wrap justify-center gap-1.5 p-4">
            {photos.map((photo, photoIndex) => (
              <Touchable
                key={photoIndex}
                aria-label={`Show photo ${photoIndex + 1}`}
                aria-selected={photoIndex === index}
                onPress={() => showPhoto(photoIndex)}
                style={{
                  borderColor: photoIndex === index ? colors.inversePrimary : colors.inverse,
                }}
                className={`h-12 w-12 overflow-hidden rounded-input border-2 ${photoIndex === index ? '' : 'opacity-60'}`}>
                <Image {...getImageProps(photo, 'thumbnail')} style={StyleSheet.absoluteFill} />
              </Touchable>
            ))}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
