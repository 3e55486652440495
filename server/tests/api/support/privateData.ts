import { bookings } from '../../../src/db/tables/bookings.js';
import { visits } from '../../../src/db/tables/visits.js';
import { testServer } from '../../support/testServer.js';
import type { CallerName } from './callers.js';

/** The values that `createCallers` and the factories store. */
const PRIVATE_VALUE_PATTERNS = {
  address: /Kaveri Residency/i,
  pin: /12\.9116|77\.6474/,
  tenantPhone: /98450 ?22222/,
  ownerPhone: /98450 ?33333/,
  guidePhone: /98450 ?44444/,
  accountNumber: /50100123456789/,
  ifsc: /HDFC0001234/,
  pan: /ABCPI1234F/,
  upiId: /tenant@okbank/,
};

type PrivateField = keyof typeof PRIVATE_VALUE_PATTERNS;

type Grants = Partial<Record<CallerName, PrivateField[]>>;

const UNCONDITIONAL_GRANTS: Grants = {
  tenant: ['tenantPhone', 'upiId'],
  owner: ['address', 'pin', 'ownerPhone', 'ifsc', 'upiId'],
  guide: ['guidePhone'],
  admin: [
    'address',
    'pin',
    'tenantPhone',
    'ownerPhone',
    'guidePhone',
    'accountNumber',
    'ifsc',
    'upiId',
  ],
};
const CONFIRMED_BOOKING_GRANTS: Grants = {
  tenant: ['address', 'pin', 'ownerPhone'],
  owner: ['tenantPhone'],
};
const SCHEDULED_VISIT_GRANTS: Grants = { tenant: ['guidePhone'], guide: ['address', 'pin'] };

export function findPrivateFields(text = '') {
  const fields = Object.keys(PRIVATE_VALUE_PATTERNS) as PrivateField[];
  return fields.filter((field) => PRIVATE_VALUE_PATTERNS[field].test(text));
}

async function hasConfirmedBooking() {
  const rows = await testServer.context.db.select({ status: bookings.status }).from(bookings);
  return rows.some(({ status }) => ['confirmed', 'agreement_signed', 'active'].includes(status));
}

async function hasScheduledVisit() {
  const rows = await testServer.context.db.select({ status: visits.status }).from(visits);
  return rows.some(({ status }) => status === 'scheduled');
}

/** The privacy rules, for a database whose bookings and visits are all between the callers. */
async function listPermittedFields(callerName: CallerName) {
  const grants = [UNCONDITIONAL_GRANTS];
  if (await hasConfirmedBooking()) grants.push(CONFIRMED_BOOKING_GRANTS);
  if (await hasScheduledVisit()) grants.push(SCHEDULED_VISIT_GRANTS);
  return grants.flatMap((fieldsByCaller) => fieldsByCaller[callerName] ?? []);
}

/** The private fields in `text` that the caller may not see in the database's current state. */
export async function findLeakedFields(callerName: CallerName, text: string | undefined) {
  const fields = findPrivateFields(text);
  if (fields.length === 0) return [];
  const permittedFields = await listPermittedFields(callerName);
  return fields.filter((field) => !permittedFields.includes(field));
}
