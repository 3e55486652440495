export const PAYMENT_TYPES = ['token', 'deposit', 'rent'] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

export const PAYMENT_STATUSES = ['due', 'processing', 'paid', 'failed', 'overdue'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
