import { BOOKING_PARTIES, type BookingParty } from '../../domain/bookings.js';
import type { Page } from '../../domain/paging.js';
import type { Caller } from '../../domain/users.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { ServiceContext } from '../context.js';
import { findMoveInSteps } from './moveInSteps.js';
import type { NextStepSource } from './nextStepSource.js';
import { findPanSteps } from './panSteps.js';
import { findPaymentSteps } from './paymentSteps.js';
import { findPayoutSteps } from './payoutSteps.js';
import { findSettlementSteps } from './settlementSteps.js';
import { findSignatureSteps } from './signatureSteps.js';
import { findVisitSteps } from './visitSteps.js';

const MAX_NEXT_STEP_COUNT = 10;

const NEXT_STEP_SOURCES: NextStepSource[] = [
  findMoveInSteps,
  findPanSteps,
  findPaymentSteps,
  findPayoutSteps,
  findSignatureSteps,
  findSettlementSteps,
  findVisitSteps,
];

/** Returns the caller's most urgent steps, earliest `dueAt` first. */
export async function listNextSteps(
  { db, clock }: ServiceContext,
  caller: Caller,
  onlyRole?: BookingParty
): Promise<Page<NextStep>> {
  const now = clock.now();
  const roles = onlyRole ? [onlyRole] : BOOKING_PARTIES;
  const stepLists = await Promise.all(
    roles.flatMap((role) =>
      NEXT_STEP_SOURCES.map((findSteps) => findSteps(db, { userId: caller.id, role, now }))
    )
  );
  const steps = stepLists
    .flat()
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
  return { items: steps.slice(0, MAX_NEXT_STEP_COUNT), nextCursor: null };
}
