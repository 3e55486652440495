import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { ConflictError } from '../domain/errors.js';

/** What the violation of each user-facing constraint means, by constraint name. */
const CONSTRAINT_CONFLICTS: Record<string, { code: string; message: string }> = {
  bookings_non_terminal_property_key: {
    code: 'property_unavailable',
    message: 'Someone else has just booked this home.',
  },
  users_push_id_key: {
    code: 'push_device_in_use',
    message: 'Another account has just turned on notifications on this phone.',
  },
  payouts_utr_key: { code: 'utr_in_use', message: 'Another payout already has this UTR.' },
  cities_name_key: { code: 'city_exists', message: 'This city has already been added.' },
  visits_tenant_start_key: {
    code: 'tenant_busy',
    message: 'You have another visit at this time.',
  },
  visits_guide_start_key: {
    code: 'guide_busy',
    message: 'This guide has another visit at this time.',
  },
};

export function findConstraintConflict(error: unknown): ConflictError | undefined {
  if (!(error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError)) {
    return undefined;
  }
  const constraintName = error.cause.constraint ?? '';
  if (constraintName.endsWith('_pkey')) {
    return new ConflictError('id_in_use', 'Another record already has this id.');
  }
  const conflict = CONSTRAINT_CONFLICTS[constraintName];
  return conflict && new ConflictError(conflict.code, conflict.message);
}
