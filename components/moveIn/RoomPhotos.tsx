import { Image } from 'expo-image';
import { memo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MoveInRoom, Photo } from '../../types/api';
import { Icon, Touchable } from '../common';
import { PhotoViewer } from '../listings/PhotoViewer';
import { getImageProps, toPrivateGalleryPhoto } from '../listings/galleryPhoto';

export function PhotoCell({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="aspect-square w-1/3 p-1">
      <View className="flex-1 overflow-hidden rounded-card bg-surface-muted">{children}</View>
    </View>
  );
}

interface RemovePhotoButtonProps {
  label: string;
  onPress: () => void;
}

export function RemovePhotoButton({ label, onPress }: RemovePhotoButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute right-0 top-0 h-11 w-11 items-end p-1.5">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-surface">
        <Icon name="close" size={16} />
      </View>
    </Touchable>
  );
}

interface PrivateThumbnailProps {
  photo: Photo;
}

/** Memoized, because expo-image can request a source with headers again when its identity changes. */
const PrivateThumbnail = memo(function PrivateThumbnail({
  photo,
}: PrivateThumbnailProps): ReactNode {
  return (
    <Image
      {...getImageProps(toPrivateGalleryPhoto(photo), 'thumbnail')}
      placeholder={{ blurhash: photo.blurhash }}
      placeholderContentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
});

interface RoomPhotosProps {
  room: MoveInRoom;
  /** Gives each photo a remove button. */
  onRemove?: (photoId: string) => void;
  /** `PhotoCell`s that follow the photos. */
  children?: ReactNode;
}

/** A grid of a room's private photos. Each opens full screen. */
export function RoomPhotos({ room, onRemove, children }: RoomPhotosProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {room.photos.map((photo, index) => (
        <PhotoCell key={photo.id}>
          <Touchable
            aria-label={`View ${room.name} photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            className="flex-1">
            <PrivateThumbnail photo={photo} />
          </Touchable>
          {onRemove && (
            <RemovePhotoButton
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo.id)}
            />
          )}
        </PhotoCell>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          photos={room.photos.map(toPrivateGalleryPhoto)}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
