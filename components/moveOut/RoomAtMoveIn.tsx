import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MoveInRoom } from '../../types/api';
import { AppText } from '../common';
import { RoomRecord } from '../moveIn/RoomRecord';

interface RoomAtMoveInProps {
  room: MoveInRoom;
}

export function RoomAtMoveIn({ room }: RoomAtMoveInProps): ReactNode {
  return (
    <View className="gap-0.5 rounded-input bg-background p-3">
      <AppText variant="micro" color="textSecondary">
        At move-in
      </AppText>
      <RoomRecord room={room} />
    </View>
  );
}
