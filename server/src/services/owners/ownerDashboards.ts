import { toBusinessDate } from '../../domain/dates.js';
import { NotFoundError } from '../../domain/errors.js';
import { getFirstName, type Caller } from '../../domain/users.js';
import { findAgreementsToSign, type AgreementToSignRow } from '../../repositories/agreements.js';
import { countPropertyBookings, findNonTerminalBooking } from '../../repositories/bookings.js';
import { countOwnedProperties } from '../../repositories/ownedProperties.js';
import { sumOverdueToOwner, sumRentOfProperty } from '../../repositories/ownerIncome.js';
import { findProperty } from '../../repositories/properties.js';
import { countVisits } from '../../repositories/visitRecords.js';
import type { AgreementToSign, OwnerOverview, PropertyDashboard } from '../../schemas/owners.js';
import type { ServiceContext } from '../context.js';
import { toCover } from '../photos/images.js';
import { toOwnedListing } from './ownedListings.js';
import { listOverdueIncome, listRecentIncome } from './ownerIncome.js';

const CHART_MONTH_COUNT = 6;
const OVERDUE_PREVIEW_COUNT = 3;

function toAgreementToSign(row: AgreementToSignRow): AgreementToSign {
  return { ...row, tenantFirstName: getFirstName(row.tenantName), cover: toCover(row) };
}

export async function getOwnerOverview(
  context: ServiceContext,
  caller: Caller
): Promise<OwnerOverview> {
  const { db, clock } = context;
  const [listingCounts, months, agreementRows, overdueTotal, overduePage] = await Promise.all([
    countOwnedProperties(db, caller.id),
    listRecentIncome(context, caller, CHART_MONTH_COUNT),
    findAgreementsToSign(db, { ownerId: caller.id }, clock.now()),
    sumOverdueToOwner(db, caller.id, toBusinessDate(clock.now())),
    listOverdueIncome(context, caller, { limit: OVERDUE_PREVIEW_COUNT }),
  ]);

  return {
    firstName: getFirstName(caller.name),
    listingCounts,
    months,
    agreementsToSign: agreementRows.map(toAgreementToSign),
    overdue: { ...overdueTotal, oldestPayments: overduePage.items },
  };
}

export async function getPropertyDashboard(
  { db, clock }: ServiceContext,
  caller: Caller,
  propertyId: string
): Promise<PropertyDashboard> {
  const property = await findProperty(db, propertyId);
  if (property?.ownerId !== caller.id) throw new NotFoundError('home');

  const [booking, rent, visitCount, bookingCount, [agreementRow]] = await Promise.all([
    findNonTerminalBooking(db, propertyId),
    sumRentOfProperty(db, property),
    countVisits(db, { view: 'all', propertyId }, clock.now()),
    countPropertyBookings(db, propertyId),
    findAgreementsToSign(db, { ownerId: caller.id, propertyId }, clock.now()),
  ]);

  return {
    listing: toOwnedListing({ property, hasNonTerminalBooking: booking !== undefined }),
    rentReceivedPaise: rent.totalPaise,
    visitCount,
    bookingCount,
    agreementToSign: agreementRow ? toAgreementToSign(agreementRow) : null,
  };
}
