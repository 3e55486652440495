import type { NotificationCategory } from '../types/api';
import type { LabelledIcon } from '../types/display';
import type { Tone } from './theme';

interface CategoryAppearance extends LabelledIcon {
  description: string;
  tone: Tone;
}

export const NOTIFICATION_CATEGORIES: Record<NotificationCategory, CategoryAppearance> = {
  visits: {
    label: 'Visits',
    description: 'Your guide and any changes',
    icon: 'walk-outline',
    tone: 'info',
  },
  bookings: {
    label: 'Bookings',
    description: 'Status and your turn to sign',
    icon: 'document-text-outline',
    tone: 'info',
  },
  payments: {
    label: 'Payments',
    description: 'Receipts, failures, refunds',
    icon: 'wallet-outline',
    tone: 'success',
  },
  reminders: {
    label: 'Rent reminders',
    description: 'Around each due date',
    icon: 'time-outline',
    tone: 'warning',
  },
  listings: {
    label: 'Listings',
    description: 'Approvals and rejections',
    icon: 'home-outline',
    tone: 'success',
  },
  support: {
    label: 'Support',
    description: 'Replies to your tickets',
    icon: 'chatbubbles-outline',
    tone: 'warning',
  },
};
