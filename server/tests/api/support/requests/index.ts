import type { Callers } from '../callers.js';
import { ACCOUNT_REQUESTS } from './accounts.js';
import { BOOKING_REQUESTS } from './bookings.js';
import { BROWSING_REQUESTS } from './browsing.js';
import { LISTING_REQUESTS } from './listings.js';
import { PAYMENT_REQUESTS } from './payments.js';
import { PAYOUT_REQUESTS } from './payouts.js';
import { TENANCY_REQUESTS } from './tenancy.js';
import { VISIT_REQUESTS } from './visits.js';

const REQUEST_FACTORIES = {
  ...ACCOUNT_REQUESTS,
  ...BOOKING_REQUESTS,
  ...BROWSING_REQUESTS,
  ...LISTING_REQUESTS,
  ...PAYMENT_REQUESTS,
  ...PAYOUT_REQUESTS,
  ...TENANCY_REQUESTS,
  ...VISIT_REQUESTS,
};

/** Creates records between `callers`, and returns a request that succeeds for an allowed caller. */
export function createValidRequest(operationId: string, callers: Callers) {
  const createRequest = REQUEST_FACTORIES[operationId];
  if (!createRequest) throw new Error(`REQUEST_FACTORIES has no entry for ${operationId}`);
  return createRequest(callers);
}
