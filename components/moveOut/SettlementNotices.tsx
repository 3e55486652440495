import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Settlement } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { Notice } from '../common';

interface SettlementNoticeProps {
  settlement: Settlement;
}

export function DisputeNotice({
  settlement: { status, role, disputeReason },
}: SettlementNoticeProps): ReactNode {
  if (status !== 'disputed') return null;
  const author = role === 'tenant' ? 'You' : 'The tenant';
  return (
    <Notice tone="danger" icon="chatbox-outline" message={`${author} wrote: “${disputeReason}”`} />
  );
}

export function SettlementNotices({ settlement }: SettlementNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const { closingNote, ticketId } = settlement;

  return (
    <>
      {settlement.isOverdue && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={`This was to be settled by ${formatDate(settlement.dueDate)}.`}
        />
      )}
      <DisputeNotice settlement={settlement} />
      {closingNote !== null && (
        <Notice tone="muted" icon="chatbox-outline" message={`Support wrote: “${closingNote}”`} />
      )}
      {ticketId !== null && (
        <Notice
          tone="info"
          icon="chatbubbles-outline"
          message="A support ticket is open."
          action={{
            label: 'View ticket',
            onPress: () => navigation.navigate('TicketThread', { ticketId }),
          }}
        />
      )}
    </>
  );
}
