import type { ReactNode } from 'react';
import { FormSkeleton, QueryView, Screen, ScreenHeader } from '../../components/common';
import { RemoveRoomButton } from '../../components/moveIn/RemoveRoomButton';
import { RoomForm } from '../../components/moveIn/RoomForm';
import { UnavailableFormView } from '../../components/moveIn/UnavailableFormView';
import { useMoveInRecord } from '../../hooks/useMoveInRecord';
import type { AppScreenProps } from '../../types/navigation';

export function MoveInRoomScreen({ route }: AppScreenProps<'MoveInRoom'>): ReactNode {
  const { bookingId, roomId } = route.params;
  const query = useMoveInRecord(bookingId);
  const editableRooms = query.data?.canEdit ? query.data.rooms : [];
  const room = editableRooms.find(({ id }) => id === roomId);

  return (
    <Screen>
      <ScreenHeader
        title={room?.name ?? 'Room'}
        trailing={room && <RemoveRoomButton bookingId={bookingId} room={room} />}
      />
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={3} />}>
        {(record) =>
          room ? (
            <RoomForm key={room.id} record={record} room={room} />
          ) : (
            <UnavailableFormView bookingId={bookingId} />
          )
        }
      </QueryView>
    </Screen>
  );
}
