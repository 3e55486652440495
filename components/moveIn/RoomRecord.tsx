import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MoveInRoom } from '../../types/api';
import { getRoomAppearance } from '../../utils/moveIn';
import { AppText, StatusBadge } from '../common';
import { OwnerComment } from './OwnerComment';
import { RoomPhotos } from './RoomPhotos';

interface RoomRecordProps {
  room: MoveInRoom;
}

/** A room as it was at move-in, read-only. It has no background or padding of its own. */
export function RoomRecord({ room }: RoomRecordProps): ReactNode {
  return (
    <View className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <AppText role="heading" variant="subheading" className="flex-1">
            {room.name}
          </AppText>
          <StatusBadge {...getRoomAppearance(room)} />
        </View>
        {room.notes !== '' && <AppText color="textSecondary">{room.notes}</AppText>}
      </View>
      {room.photos.length > 0 && <RoomPhotos room={room} />}
      <OwnerComment comment={room.ownerComment} />
    </View>
  );
}
