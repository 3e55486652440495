import { useState, type ReactNode } from 'react';
import { useCloseTicket } from '../../hooks/useTickets';
import { Button, ConfirmDialog } from '../common';

interface CloseTicketButtonProps {
  ticketId: string;
}

export function CloseTicketButton({ ticketId }: CloseTicketButtonProps): ReactNode {
  const closeTicket = useCloseTicket();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        requiresConnection
        variant="neutral"
        size="small"
        label="Close ticket"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Close this ticket?"
        message="The conversation stays readable, but nobody can reply to it."
        confirmButton={{
          label: 'Close ticket',
          requiresConnection: true,
          isLoading: closeTicket.isPending,
          onPress: () => closeTicket.mutate(ticketId),
        }}
        cancelLabel="Keep it open"
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
