import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAcceptMoveInRecord } from '../../hooks/useMoveInRecord';
import { ActionBar, Button, ConfirmDialog } from '../common';

interface ReviewBarProps {
  bookingId: string;
}

export function ReviewBar({ bookingId }: ReviewBarProps): ReactNode {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptance = useAcceptMoveInRecord(bookingId);

  return (
    <>
      <ActionBar offlineMessage="Reconnect to answer.">
        <Button
          variant="outline"
          label="Comment"
          onPress={() => navigation.navigate('MoveInComments', { bookingId })}
          className="flex-1"
        />
        <Button
          requiresConnection
          label="Accept"
          onPress={() => setIsConfirming(true)}
          className="flex-1"
        />
      </ActionBar>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Accept this record?"
        message="You agree that the home was in this condition at move-in. You cannot comment afterwards."
        confirmButton={{
          label: 'Yes, accept',
          requiresConnection: true,
          isLoading: acceptance.isPending,
          onPress: () => acceptance.mutate(),
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
