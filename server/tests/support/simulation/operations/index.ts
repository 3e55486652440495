import { ACCOUNT_OPERATIONS } from './accounts.js';
import { BOOKING_OPERATIONS } from './bookings.js';
import { CLOCK_OPERATIONS } from './clock.js';
import { GATEWAY_OPERATIONS } from './gateway.js';
import { LISTING_OPERATIONS } from './listings.js';
import { MOVE_OUT_OPERATIONS } from './moveOut.js';
import type { Operation } from './operation.js';
import { PAYMENT_OPERATIONS } from './payments.js';
import { PAYOUT_OPERATIONS } from './payouts.js';
import { READ_OPERATIONS } from './reads.js';
import { VISIT_OPERATIONS } from './visits.js';

export const OPERATIONS: Record<string, Operation> = {
  ...ACCOUNT_OPERATIONS,
  ...LISTING_OPERATIONS,
  ...VISIT_OPERATIONS,
  ...BOOKING_OPERATIONS,
  ...PAYMENT_OPERATIONS,
  ...GATEWAY_OPERATIONS,
  ...PAYOUT_OPERATIONS,
  ...MOVE_OUT_OPERATIONS,
  ...READ_OPERATIONS,
  ...CLOCK_OPERATIONS,
};
