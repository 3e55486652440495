import type { Queryable } from '../../db/client.js';
import type { BookingParty } from '../../domain/bookings.js';
import type { NextStep } from '../../schemas/nextSteps.js';

export interface NextStepRequest {
  userId: string;
  role: BookingParty;
  now: Date;
}

/** Finds what one feature needs from the user. `nextSteps.ts` lists every source. */
export type NextStepSource = (db: Queryable, request: NextStepRequest) => Promise<NextStep[]>;
