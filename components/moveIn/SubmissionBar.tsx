import { useState, type ReactNode } from 'react';
import { useSubmitMoveInRecord } from '../../hooks/useMoveInRecord';
import { useUnsavedRooms } from '../../hooks/useRoomDrafts';
import type { MoveInRecord } from '../../types/api';
import { countCheckedRooms } from '../../utils/moveIn';
import { formatQuantity } from '../../utils/text';
import { ActionBar, AppText, Button, ConfirmDialog, Notice } from '../common';

interface SubmissionBarProps {
  record: MoveInRecord;
}

export function SubmissionBar({ record }: SubmissionBarProps): ReactNode {
  const { bookingId, rooms, canSubmit } = record;
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useSubmitMoveInRecord(bookingId);
  const uncheckedCount = rooms.length - countCheckedRooms(rooms);
  const [unsavedRoom] = useUnsavedRooms(rooms);
  const isBlocked = !canSubmit || unsavedRoom !== undefined;

  return (
    <>
      <ActionBar
        offlineMessage="Reconnect to change or send this record."
        footnote={
          isBlocked && (
            <AppText variant="caption" color="textSecondary" className="text-center">
              {unsavedRoom
                ? `Open ${unsavedRoom.name} to finish saving it.`
                : 'Check at least one room first.'}
            </AppText>
          )
        }>
        <Button
          requiresConnection
          label="Send to owner"
          disabled={isBlocked}
          onPress={() => setIsConfirming(true)}
          className="flex-1"
        />
      </ActionBar>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Send this record?"
        message="You cannot change it afterwards. The owner accepts it or adds comments."
        confirmButton={{
          label: 'Send',
          requiresConnection: true,
          isLoading: submission.isPending,
          onPress: () => submission.mutate(),
        }}
        cancelLabel="Not yet"
        onCancel={() => setIsConfirming(false)}>
        {uncheckedCount > 0 && (
          <Notice
            tone="warning"
            message={`You have not checked ${formatQuantity(uncheckedCount, 'room')}.`}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
