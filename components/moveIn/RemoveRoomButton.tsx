import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemoveRoom } from '../../hooks/useMoveInRecord';
import type { MoveInRoom } from '../../types/api';
import { ConfirmDialog, IconButton } from '../common';

interface RemoveRoomButtonProps {
  bookingId: string;
  room: MoveInRoom;
}

export function RemoveRoomButton({ bookingId, room }: RemoveRoomButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRemoveRoom(bookingId, room.id, () =>
    navigation.popTo('MoveInRecord', { bookingId })
  );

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
