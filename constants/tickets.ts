import type { TicketStatus } from '../types/api';
import type { StatusAppearance } from '../types/display';

export const TICKET_STATUS_APPEARANCES: Record<TicketStatus, StatusAppearance> = {
  open: { label: 'Open', tone: 'warning', icon: 'time' },
  answered: { label: 'Answered', tone: 'success', icon: 'chatbubble-ellipses' },
  closed: { label: 'Closed', tone: 'muted', icon: 'checkmark-circle' },
};
