import { unlockAbandonedJobs, type JobName, type JobPayloads } from '../db/jobQueue.js';
import { purgeExpiredSessions } from '../services/accounts/sessions.js';
import { storeAgreementPdf } from '../services/agreements/agreementPdf.js';
import { expireBookings } from '../services/bookings/deadlines.js';
import type { ServiceContext } from '../services/context.js';
import { closeMoveInDrafts, sendMoveInReminders } from '../services/moveIn/recordSweeps.js';
import { endLeases, sendLeaseEndReminders } from '../services/moveOut/leaseEnds.js';
import { escalateLateSettlements } from '../services/moveOut/settlementLifecycle.js';
import { pushNotifications } from '../services/notifications/pushDelivery.js';
import { markOverdueDues } from '../services/payments/overdue.js';
import { reconcileOpenOrders } from '../services/payments/reconciliation.js';
import { sendPaymentReminders } from '../services/payments/reminders.js';
import { purgeRetainedPayoutAccounts } from '../services/payouts/accountRetention.js';
import { releaseHeldPayments } from '../services/payouts/credits.js';
import { deleteUnreferencedImage } from '../services/photos/images.js';
import { reconcileRefunds } from '../services/refunds/refundEvents.js';
import { syncPendingRefunds, syncRefund } from '../services/refunds/refundSync.js';
import { generateSlots } from '../services/visits/slotSchedule.js';
import {
  alertUnassignedVisits,
  cancelUnassignedVisits,
  sendVisitReminders,
} from '../services/visits/visitSweeps.js';

type QueuedTasks = {
  [Name in JobName]: (context: ServiceContext, payload: JobPayloads[Name]) => Promise<void>;
};

interface PeriodicTask {
  name: string;
  /** A cron pattern in UTC. */
  schedule: string;
  run: (context: ServiceContext) => Promise<void>;
}

/** Every task can run twice, or on two instances at once, with the effect of one run. */
export const queuedTasks: QueuedTasks = {
  storeAgreementPdf: async (context, { agreementId }) => {
    await storeAgreementPdf(context, agreementId);
  },
  deleteUnreferencedImage: (context, { fileKey, root }) =>
    deleteUnreferencedImage(context, fileKey, root),
  pushNotifications: (context, { notificationIds }) => pushNotifications(context, notificationIds),
  syncRefund: (context, { refundId }) => syncRefund(context, refundId),
};

/** Each task sweeps all rows whose deadline has passed, so one run catches up after downtime. */
export const periodicTasks: PeriodicTask[] = [
  {
    name: 'unlockAbandonedJobs',
    schedule: '*/5 * * * *',
    run: ({ db }) => unlockAbandonedJobs(db),
  },
  { name: 'reconcileOpenOrders', schedule: '* * * * *', run: reconcileOpenOrders },
  { name: 'syncPendingRefunds', schedule: '* * * * *', run: syncPendingRefunds },
  { name: 'markOverdueDues', schedule: '* * * * *', run: markOverdueDues },
  { name: 'sendPaymentReminders', schedule: '* * * * *', run: sendPaymentReminders },
  { name: 'expireBookings', schedule: '* * * * *', run: expireBookings },
  { name: 'sendMoveInReminders', schedule: '*/5 * * * *', run: sendMoveInReminders },
  { name: 'closeMoveInDrafts', schedule: '*/15 * * * *', run: closeMoveInDrafts },
  { name: 'endLeases', schedule: '*/15 * * * *', run: endLeases },
  { name: 'sendLeaseEndReminders', schedule: '*/15 * * * *', run: sendLeaseEndReminders },
  { name: 'escalateLateSettlements', schedule: '*/15 * * * *', run: escalateLateSettlements },
  { name: 'reconcileRefunds', schedule: '*/15 * * * *', run: reconcileRefunds },
  { name: 'releaseHeldPayments', schedule: '*/15 * * * *', run: releaseHeldPayments },
  { name: 'purgeRetainedPayoutAccounts', schedule: '0 21 * * *', run: purgeRetainedPayoutAccounts },
  { name: 'purgeExpiredSessions', schedule: '0 21 * * *', run: purgeExpiredSessions },
  // Minute 30 in UTC is the full hour in India, so a new day's slots appear at midnight.
  { name: 'generateSlots', schedule: '30 * * * *', run: generateSlots },
  { name: 'alertUnassignedVisits', schedule: '* * * * *', run: alertUnassignedVisits },
  { name: 'cancelUnassignedVisits', schedule: '* * * * *', run: cancelUnassignedVisits },
  { name: 'sendVisitReminders', schedule: '*/5 * * * *', run: sendVisitReminders },
];
