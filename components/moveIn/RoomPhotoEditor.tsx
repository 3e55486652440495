import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useRemoveRoomPhoto } from '../../hooks/useMoveInRecord';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { PendingPhoto, RoomUploads } from '../../hooks/useRoomUploads';
import type { MoveInRecord, MoveInRoom } from '../../types/api';
import { AppText, ConfirmDialog, Icon, Notice, Section, Touchable } from '../common';
import { AddPhotosButton } from '../photos/AddPhotosButton';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { PhotoCell, RemovePhotoButton, RoomPhotos } from './RoomPhotos';

interface PendingPhotoCellProps {
  photo: PendingPhoto;
  uploads: RoomUploads;
}

function PendingPhotoCell({ photo, uploads }: PendingPhotoCellProps): ReactNode {
  const { colors } = useAppearance();

  return (
    <PhotoCell>
      <Image source={photo.uri} style={StyleSheet.absoluteFill} />
      {photo.hasFailed ? (
        <>
          <Touchable
            aria-label="Upload failed. Retry"
            onPress={() => uploads.retryPhoto(photo)}
            className="flex-1 items-center justify-end bg-scrim pb-3">
            <Icon name="refresh" size={24} color="onInverse" />
            <AppText variant="label" weight="extrabold" color="onInverse">
              Retry
            </AppText>
          </Touchable>
          <RemovePhotoButton label="Discard photo" onPress={() => uploads.discardPhoto(photo.id)} />
        </>
      ) : (
        <View className="flex-1 items-center justify-center bg-scrim">
          <ActivityIndicator aria-label="Uploading photo" color={colors.onInverse} />
        </View>
      )}
    </PhotoCell>
  );
}

interface RoomPhotoEditorProps {
  record: MoveInRecord;
  room: MoveInRoom;
  uploads: RoomUploads;
}

export function RoomPhotoEditor({ record, room, uploads }: RoomPhotoEditorProps): ReactNode {
  const { bookingId, maxRoomPhotoCount: maxPhotoCount } = record;
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string | null>(null);
  const photoCount = room.photos.length + uploads.pendingPhotos.length;
  const picker = usePhotoPicker({ photoCount, maxPhotoCount, onPhoto: uploads.addPhoto });
  const removal = useRemoveRoomPhoto(bookingId);
  const closeDialog = (): void => setPhotoIdToRemove(null);

  function confirmRemoval(): void {
    if (photoIdToRemove !== null) removal.mutate(photoIdToRemove, { onSettled: closeDialog });
  }

  return (
    <Section
      title="Photos"
      trailing={
        <AppText
          variant="label"
          color="textSecondary">{`${photoCount} of ${maxPhotoCount}`}</AppText>
      }>
      <RoomPhotos room={room} onRemove={setPhotoIdToRemove}>
        {uploads.pendingPhotos.map((photo) => (
          <PendingPhotoCell key={photo.id} photo={photo} uploads={uploads} />
        ))}
        {photoCount < maxPhotoCount && (
          <PhotoCell>
            <AddPhotosButton isBusy={picker.isPreparing} onPress={picker.openSheet} />
          </PhotoCell>
        )}
      </RoomPhotos>
      <Notice
        icon="lock-closed-outline"
        message="Only you, the owner and Chaabi support see them."
      />
      <PhotoSourceSheet picker={picker} />
      <ConfirmDialog
        isOpen={photoIdToRemove !== null}
        title="Remove this photo?"
        confirmButton={{
          label: 'Remove',
          variant: 'destructive',
          requiresConnection: true,
          isLoading: removal.isPending,
          onPress: confirmRemoval,
        }}
        onCancel={closeDialog}
      />
    </Section>
  );
}
