import type { Transaction } from '../../db/client.js';
import {
  formatDate,
  formatDaysUntil,
  toBusinessDate,
  type BusinessDate,
} from '../../domain/dates.js';
import { formatRupees } from '../../domain/money.js';
import {
  getFirstReminderTime,
  getNextReminderTime,
  getReminderKind,
} from '../../domain/paymentReminders.js';
import { getPaymentLabel, isFirstRent } from '../../domain/payments.js';
import { isWithinReminderHours } from '../../domain/reminderHours.js';
import {
  lockDuesToRemind,
  updateReminderTimes,
  type DueToRemind,
} from '../../repositories/paymentSweeps.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications, type NewNotification } from '../notifications/sendNotifications.js';

const BATCH_SIZE = 1000;

type Reminder = Pick<NewNotification, 'userId' | 'kind' | 'title' | 'body'>;

/** The advance reminder of the first rent is sent even if that rent is paid, until the lease starts. */
function buildPaidReminders({ due, booking }: DueToRemind, today: BusinessDate): Reminder[] {
  const isFirstReminder = due.remindAt?.getTime() === getFirstReminderTime(due.dueDate).getTime();
  if (!isFirstRent(due, booking) || !isFirstReminder || today > booking.moveIn) return [];

  const start = formatDaysUntil(today, booking.moveIn);
  return [
    {
      userId: due.payerId,
      kind: 'payment_upcoming',
      title: `Your lease starts ${start}`,
      body: `Your first rent for ${booking.title} is already paid.`,
    },
  ];
}

function buildUnpaidReminders({ due, booking }: DueToRemind, today: BusinessDate): Reminder[] {
  const kind = getReminderKind(due.dueDate, today);
  const label = getPaymentLabel(due);
  const subject = `${formatRupees(due.amountPaise)} for ${booking.title}`;
  const dueDate = formatDate(due.dueDate, 'd MMM');

  if (kind !== 'payment_overdue') {
    const title = `${label} is due ${formatDaysUntil(today, due.dueDate)}`;
    return [{ userId: due.payerId, kind, title, body: `Pay ${subject} by ${dueDate}.` }];
  }
  const message = { kind, title: `${label} is overdue`, body: `${subject} was due on ${dueDate}.` };
  return [
    { ...message, userId: due.payerId },
    { ...message, userId: due.payeeId },
  ];
}

function buildReminders(row: DueToRemind, today: BusinessDate): NewNotification[] {
  const { id, status } = row.due;
  const reminders =
    status === 'paid' ? buildPaidReminders(row, today) : buildUnpaidReminders(row, today);
  return reminders.map((reminder) => ({
    ...reminder,
    targetId: id,
    deduplicationKey: `${reminder.kind}:${id}`,
  }));
}

/** Returns the number of dues in the batch. Its number of queries does not depend on that. */
async function sendReminderBatch(tx: Transaction, now: Date): Promise<number> {
  const rows = await lockDuesToRemind(tx, now, BATCH_SIZE);
  if (rows.length === 0) return 0;

  const today = toBusinessDate(now);
  const reminders = rows.flatMap((row) => buildReminders(row, today));
  const changes = rows.map(({ due }) => ({
    id: due.id,
    remindAt: due.status === 'paid' ? null : getNextReminderTime(due.dueDate, today),
  }));
  await sendNotifications(tx, reminders, now);
  await updateReminderTimes(tx, changes);
  return rows.length;
}

export async function sendPaymentReminders({ db, clock }: ServiceContext): Promise<void> {
  const now = clock.now();
  if (!isWithinReminderHours(now)) return;

  let dueCount: number;
  do {
    dueCount = await db.transaction((tx) => sendReminderBatch(tx, now));
  } while (dueCount === BATCH_SIZE);
}
