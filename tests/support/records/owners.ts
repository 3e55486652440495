import type { ListingCounts, MonthlyIncome, OwnedListing, OwnerOverview } from '../../../types/api';

export function buildListingCounts(fields: Partial<ListingCounts> = {}): ListingCounts {
  return { draft: 0, pending: 0, verified: 0, rejected: 0, rented: 0, archived: 0, ...fields };
}

export function buildMonthlyIncome(fields: Partial<MonthlyIncome> = {}): MonthlyIncome {
  return {
    month: '2027-01',
    rentReceivedPaise: 0,
    depositsReceivedPaise: 0,
    unpaidPaise: 0,
    paidRentCount: 0,
    unpaidRentCount: 0,
    ...fields,
  };
}

export function buildOwnerOverview(fields: Partial<OwnerOverview> = {}): OwnerOverview {
  return {
    firstName: 'Meera',
    listingCounts: buildListingCounts(),
    months: [buildMonthlyIncome()],
    agreementsToSign: [],
    overdue: { paymentCount: 0, totalPaise: 0, oldestPayments: [] },
    ...fields,
  };
}

export function buildOwnedListing(fields: Partial<OwnedListing> = {}): OwnedListing {
  return {
    id: 'property-1',
    title: 'Sunlit 2 BHK with balcony',
    locality: 'HSR Layout',
    rentPaise: 20_000_00,
    status: 'verified',
    cover: null,
    rejectReason: null,
    nextStep: 6,
    canEdit: true,
    canSubmit: false,
    canArchive: true,
    canRelist: false,
    canDiscard: false,
    ...fields,
  };
}
