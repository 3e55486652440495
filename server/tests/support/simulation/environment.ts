/** A few users send months of requests within one real minute. */
export const RAISED_RATE_LIMITS = {
  RATE_LIMIT_REQUESTS_PER_ADDRESS: '1000000',
  RATE_LIMIT_GUEST_WRITES_PER_ADDRESS: '1000000',
  RATE_LIMIT_WRITES_PER_USER: '1000000',
};
