import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordWrite } from '../../hooks/useMoveInRecord';
import { useRoomDraftStore } from '../../hooks/useRoomDrafts';
import { removeRoom } from '../../services/moveIn';
import { reportStorageFailure } from '../../services/userStorage';
import type { MoveInRoom } from '../../types/api';
import { ConfirmDialog, IconButton } from '../common';

interface RemoveRoomButtonProps {
  bookingId: string;
  room: MoveInRoom;
}

export function RemoveRoomButton({ bookingId, room }: RemoveRoomButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useRoomDraftStore();
  const [isConfirming, setIsConfirming] = useState(false);
  // Navigates before the cache update, which unmounts this button along with the room's form.
  const removal = useRecordWrite(bookingId, async () => {
    const record = await removeRoom(bookingId, room.id);
    store.deleteDraft(room.id).catch(reportStorageFailure);
    navigation.popTo('MoveInRecord', { bookingId });
    return record;
  });

  return (
    <>
      <IconButton icon="trash-outline" label="Remove room" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Remove ${room.name}?`}
        message="Its notes and photos are removed too."
        confirmButton={{
          label: 'Remove',
          variant: 'destructive',
          requiresConnection: true,
          isLoading: removal.isPending,
          onPress: () => removal.mutate(),
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
