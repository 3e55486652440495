import { createConfirmedBooking } from '../../../support/factories/bookings.js';
import { createNotification } from '../../../support/factories/notifications.js';
import { createTicket } from '../../../support/factories/tickets.js';
import { createAdmin } from '../../../support/factories/users.js';
import { testServer } from '../../../support/testServer.js';
import type { Callers } from '../callers.js';
import {
  createEmptyRequest,
  withBody,
  withRecords,
  type RequestFactories,
} from './requestFactory.js';

async function createNotificationRequest({ tenant }: Callers) {
  await createNotification(tenant);
  const { body } = await tenant.api.get('/notifications').expect(200);
  return { params: { id: body.items[0].id } };
}

async function createTicketRequest({ tenant }: Callers) {
  return { params: { id: (await createTicket(tenant)).id } };
}

export const ACCOUNT_REQUESTS: RequestFactories = {
  checkHealth: createEmptyRequest,
  signInWithGoogle: async () => ({
    body: { idToken: await testServer.standIns.google.issueIdToken({ email: 'new@example.com' }) },
  }),
  signOut: createEmptyRequest,
  getProfile: createEmptyRequest,
  updateProfile: withBody(createEmptyRequest, { name: 'Kavya Reddy' }),
  previewAccountDeletion: withRecords(createConfirmedBooking),
  // The last admin cannot delete their account.
  deleteAccount: withRecords(() => createAdmin()),

  listNotifications: withRecords(createConfirmedBooking),
  getUnreadNotificationCount: withRecords(createNotificationRequest),
  markAllNotificationsRead: withRecords(createNotificationRequest),
  markNotificationRead: createNotificationRequest,
  getNotificationSettings: createEmptyRequest,
  updateNotificationSettings: withBody(createEmptyRequest, { visits: false }),
  registerPushDevice: withBody(createEmptyRequest, { pushId: 'token-1', platform: 'android' }),

  createTicket: withBody(createEmptyRequest, { subject: 'Refund', message: 'It has not come.' }),
  listTickets: withRecords(createTicketRequest),
  getUnreadReplyCount: withRecords(createTicketRequest),
  getTicket: createTicketRequest,
  replyToTicket: withBody(createTicketRequest, { message: 'Any news?' }),
  closeTicket: createTicketRequest,
  markTicketRead: createTicketRequest,
  listTicketQueue: withRecords(createTicketRequest),

  searchUsers: createEmptyRequest,
  grantRole: async ({ tenant }) => ({ params: { id: tenant.id, role: 'admin' } }),
  revokeRole: async ({ guide }) => ({ params: { id: guide.id, role: 'guide' } }),
  setGuideCity: async ({ guide }) => ({ params: { id: guide.id }, body: { cityId: null } }),
};
