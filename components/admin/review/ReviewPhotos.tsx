import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_STATUS_APPEARANCES } from '../../../constants/listings';
import type { Listing } from '../../../types/api';
import { AppText, Icon, RemoteImage, StatusBadge, Touchable } from '../../common';
import { PhotoViewer } from '../../listings/PhotoViewer';
import { toGalleryPhoto } from '../../listings/galleryPhoto';

const SIDE_PHOTO_COUNT = 2;

interface ReviewPhotosProps {
  listing: Listing;
}

export function ReviewPhotos({ listing }: ReviewPhotosProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const sidePhotos = listing.photos.slice(1, 1 + SIDE_PHOTO_COUNT);
  const hiddenCount = listing.photos.length - 1 - sidePhotos.length;

  return (
    <>
      <Touchable
        aria-label="See all photos"
        onPress={() => setIsOpen(true)}
        className="h-44 flex-row gap-1 overflow-hidden rounded-sheet">
        <RemoteImage image={listing.cover} className="flex-[2]" />
        {sidePhotos.length > 0 && (
          <View className="flex-1 gap-1">
            {sidePhotos.map((photo) => (
              <RemoteImage key={photo.id} image={photo} className="flex-1" />
            ))}
          </View>
        )}
        <StatusBadge
          {...PROPERTY_STATUS_APPEARANCES[listing.status]}
          className="absolute left-3 top-3"
        />
        {hiddenCount > 0 && (
          <View className="absolute bottom-2.5 right-2.5 min-h-6 flex-row items-center gap-1 rounded-full bg-scrim px-2">
            <Icon name="images-outline" size={14} color="onInverse" />
            <AppText variant="micro" color="onInverse">{`+${hiddenCount}`}</AppText>
          </View>
        )}
      </Touchable>
      {isOpen && (
        <PhotoViewer
          photos={listing.photos.map(toGalleryPhoto)}
          initialIndex={0}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
