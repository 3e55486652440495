import type { Queryable } from '../../db/client.js';
import { formatInstant, toBusinessDate } from '../../domain/dates.js';
import { findVisitPage } from '../../repositories/visitRecords.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { NextStepRequest } from './nextStepSource.js';

/** Gives a tenant one step: their earliest active visit. */
export async function findVisitSteps(
  db: Queryable,
  { userId, role, now }: NextStepRequest
): Promise<NextStep[]> {
  if (role !== 'tenant') return [];
  const page = await findVisitPage(db, { tenantId: userId, view: 'upcoming' }, { limit: 1 }, now);

  return page.items.map(({ visit: { id, startsAt }, property }) => {
    const isToday = toBusinessDate(startsAt) === toBusinessDate(now);
    return {
      kind: 'attend_visit',
      category: 'visit',
      title: isToday ? `Visit today at ${formatInstant(startsAt, 'h a')}` : 'Your next visit',
      subtitle: isToday ? property.title : formatInstant(startsAt, 'EEE, d MMM · h:mm a'),
      actionLabel: 'View',
      dueAt: startsAt,
      isOverdue: false,
      targetType: 'visit',
      targetId: id,
      paymentId: null,
    };
  });
}
