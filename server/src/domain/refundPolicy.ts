import { ACTIVATION_WINDOW_DAYS, SIGNING_WINDOW_HOURS } from './bookings.js';
import { HOLD_DAYS_AFTER_MOVE_IN } from './payouts.js';

export const REFUND_POLICY = [
  'You or the owner can cancel until the deposit and the first rent are both paid.',
  'If the booking is cancelled for any reason, everything you paid is refunded in full to the account you paid from. There is no cancellation fee.',
  `You and then the owner each have ${SIGNING_WINDOW_HOURS} hours to sign. If either of you does not, the booking is cancelled.`,
  `The booking is also cancelled if the deposit and the first rent are unpaid ${ACTIVATION_WINDOW_DAYS} days after their due date. A deposit that you split into installments adds a day for each.`,
  `Chaabi holds your money until ${HOLD_DAYS_AFTER_MOVE_IN} days after the move-in date. If you are refused the keys, contact support at once for a full refund.`,
];
