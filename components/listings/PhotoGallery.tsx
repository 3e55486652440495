import type { ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, NetworkImage } from '../common';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import type { GalleryPhoto } from './galleryPhoto';

const COUNTER_MARGIN = 14;

interface PhotoGalleryProps {
  photos: GalleryPhoto[];
  height?: number;
  /** How far the next element covers the gallery's bottom edge. */
  overlap?: number;
}

function getPlaceholder(
  { thumbnailUri, blurhash }: GalleryPhoto,
  index: number
): ImageSource | null {
  // The card that opened the home has put the cover's thumbnail in the image cache.
  if (index === 0 && thumbnailUri) return { uri: thumbnailUri };
  return blurhash ? { blurhash } : null;
}

/** Swipeable photos with a counter. A press opens them full screen. */
export function PhotoGallery({ photos, height = 260, overlap = 0 }: PhotoGalleryProps): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = Math.min(selectedIndex, photos.length - 1);

  function closeViewer(lastIndex: number): void {
    setSelectedIndex(lastIndex);
    setIsViewerOpen(false);
  }

  return (
    <View
      style={{ height, marginBottom: -overlap }}
      // A screen that another one covers can measure 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      className="bg-surface-muted">
      <PhotoPager
        photos={photos}
        pageWidth={width}
        index={index}
        onIndexChange={setSelectedIndex}
        renderPhoto={(photo, photoIndex) => (
          <Pressable
            role="button"
            aria-label={`Open photo ${photoIndex + 1} of ${photos.length}`}
            onPress={() => setIsViewerOpen(true)}
            className="flex-1 active:opacity-90">
            <NetworkImage
              source={photo.uri}
              placeholder={getPlaceholder(photo, photoIndex)}
              placeholderContentFit="cover"
              style={StyleSheet.absoluteFill}
            />
          </Pressable>
        )}
      />
      {photos.length > 1 && (
        <View
          style={{ bottom: overlap + COUNTER_MARGIN }}
          className="pointer-events-none absolute right-gutter min-h-6 flex-row items-center gap-1 rounded-full bg-scrim px-2.5">
          <Icon name="images-outline" size={14} color="onInverse" />
          <AppText variant="micro" color="onInverse">{`${index + 1} / ${photos.length}`}</AppText>
        </View>
      )}
      {isViewerOpen && <PhotoViewer photos={photos} initialIndex={index} onClose={closeViewer} />}
    </View>
  );
}
