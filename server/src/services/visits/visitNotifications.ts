import type { Transaction } from '../../db/client.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { formatInstant } from '../../domain/dates.js';
import type { NotificationKind } from '../../domain/notifications.js';
import { getFirstName, type Role } from '../../domain/users.js';
import { formatVisitStart, VISIT_CANCEL_REASONS } from '../../domain/visits.js';
import { findAdminIds } from '../../repositories/users.js';
import { getVisitRecord, type VisitRecord } from '../../repositories/visitRecords.js';
import { sendNotifications, type NewNotification } from '../notifications/sendNotifications.js';

type VisitNotificationKind = Extract<NotificationKind, `visit_${string}`>;

interface MessageFields {
  /** The home's title and the start, such as "Sunlit 2 BHK, Sat 9 Jan at 11:00 AM". */
  summary: string;
  title: string;
  time: string;
  tenant: string;
  guide: string;
  cancelReason: string;
}

/** A title outlives account deletion, so it holds no name. */
type Message = [recipients: Role[], title: string, body: string];

const MESSAGES: Record<VisitNotificationKind, (fields: MessageFields) => Message[]> = {
  visit_requested: ({ summary, tenant }) => [
    [['tenant'], 'Visit requested', `${summary}. We are finding you a guide.`],
    [['owner'], 'New visit request', `${tenant} wants to see ${summary}.`],
  ],
  visit_scheduled: ({ summary, tenant, guide }) => [
    [['tenant'], 'Your visit is scheduled', `${summary}. ${guide} is your guide.`],
    [['owner'], 'Visit scheduled', `${summary}. ${guide} will show ${tenant} around.`],
    [['guide'], 'New visit to guide', `${summary}, with ${tenant}.`],
  ],
  visit_rescheduled: ({ summary, tenant }) => [
    [['tenant'], 'Visit rescheduled', `${summary}. We are finding you a guide.`],
    [['owner'], 'Visit rescheduled', `${tenant} now visits ${summary}.`],
  ],
  visit_requeued: ({ summary }) => [
    [['tenant', 'owner'], 'We are finding a new guide', `${summary}. The time stays the same.`],
  ],
  visit_unassigned: ({ summary }) => [[['guide'], 'Visit removed from your tasks', `${summary}.`]],
  // The meeting point is free text and can hold an address, so it stays out of the push message.
  visit_meeting_point_changed: ({ summary }) => [
    [['tenant', 'guide'], 'Meeting point updated', `${summary}. Open the visit for details.`],
  ],
  visit_reminder: ({ title, time }) => [
    [['tenant', 'owner', 'guide'], `Visit today at ${time}`, title],
  ],
  visit_guide_missing: ({ summary }) => [
    [['admin'], 'Visit has no guide', `${summary}. Assign a guide before it starts.`],
  ],
  visit_cancelled: ({ summary, cancelReason }) => [
    [['tenant', 'owner', 'guide'], 'Visit cancelled', `${summary}. ${cancelReason}`],
  ],
  visit_completed: ({ summary, title, tenant }) => [
    [['tenant'], 'Visit completed', `Thank you for visiting ${title}.`],
    [['owner'], 'Visit completed', `${tenant} visited ${summary}.`],
  ],
  visit_no_show: ({ summary, tenant }) => [
    [['tenant'], 'We missed you at your visit', `${summary}.`],
    [['owner'], 'The visitor did not come', `${tenant} missed ${summary}.`],
  ],
};

function toMessageFields({ visit, property, tenantName, guide }: VisitRecord): MessageFields {
  return {
    summary: `${property.title}, ${formatVisitStart(visit)}`,
    title: property.title,
    time: formatInstant(visit.startsAt, 'h:mm a'),
    tenant: getFirstName(tenantName),
    guide: getFirstName(guide?.name ?? ''),
    cancelReason: visit.cancelCause ? VISIT_CANCEL_REASONS[visit.cancelCause] : '',
  };
}

async function findRecipientIds(
  tx: Transaction,
  visit: VisitRow,
  roles: Role[]
): Promise<string[]> {
  const userIdsByRole = {
    tenant: [visit.tenantId],
    owner: [visit.ownerId],
    guide: visit.guideId ? [visit.guideId] : [],
    admin: roles.includes('admin') ? await findAdminIds(tx) : [],
  };
  return roles.flatMap((role) => userIdsByRole[role]);
}

interface VisitEvent {
  kind: VisitNotificationKind;
  visitId: string;
  /** A party who caused the event and needs no notification of it. */
  excludedUserId?: string;
}

/** Describes the visit as it is stored at the time of the call. */
export async function notifyVisitParties(
  tx: Transaction,
  { kind, visitId, excludedUserId }: VisitEvent,
  now: Date
): Promise<void> {
  const record = await getVisitRecord(tx, visitId);
  const notifications: NewNotification[] = [];
  for (const [roles, title, body] of MESSAGES[kind](toMessageFields(record))) {
    const userIds = await findRecipientIds(tx, record.visit, roles);
    notifications.push(
      ...userIds
        .filter((userId) => userId !== excludedUserId)
        .map((userId) => ({ userId, kind, title, body, targetId: visitId }))
    );
  }
  await sendNotifications(tx, notifications, now);
}
