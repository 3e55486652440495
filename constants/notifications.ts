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
    description: 'Your guide, changes and the day’s reminder',
    icon: 'walk-outline',
    tone: 'info',
  },
  bookings: {
    label: 'Bookings and agreements',
    description: 'Confirmations and your turn to sign',
    icon: 'document-text-outline',
    tone: 'info',
  },
  payments: {
    label: 'Payments',
    description: 'Receipts, failed payments and refunds',
    icon: 'wallet-outline',
    tone: 'success',
  },
  reminders: {
    label: 'Rent reminders',
    description: 'Before, on and after the due date',
    icon: 'time-outline',
    tone: 'warning',
  },
  listings: {
    label: 'Listings',
    description: 'Verification of the homes you list',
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
