import type { Agreement, Booking, BookingPreview, Breakdown } from '../../../types/api';

const BREAKDOWN: Breakdown = {
  rentPaise: 20_000_00,
  depositPaise: 60_000_00,
  tokenPaise: 5_000_00,
  depositDuePaise: 55_000_00,
  firstRentDuePaise: 20_000_00,
  totalPaise: 80_000_00,
};

const LEASE = {
  propertyId: 'property-1',
  title: 'Sunlit 2 BHK with balcony',
  locality: 'HSR Layout, Sector 2',
  cover: null,
  leaseMonths: 11,
  moveIn: '2027-02-01',
  endDate: '2027-12-31',
  breakdown: BREAKDOWN,
  maintenancePaise: 1_500_00,
} as const;

const CLAUSES = [{ title: 'House rules', text: 'No smoking' }];

export function buildBookingPreview(fields: Partial<BookingPreview> = {}): BookingPreview {
  return {
    ...LEASE,
    propertyVersion: 1,
    leaseMonthOptions: [6, 11, 23],
    moveInRange: { earliest: '2027-02-01', latest: '2027-04-02' },
    tokenWindowMinutes: 30,
    clauses: CLAUSES,
    refundPolicy: ['Everything you paid is refunded in full.'],
    legalNotice: 'Stamp duty is paid to the state separately.',
    isRegistrationCompulsory: false,
    tdsNotice: null,
    pendingBookingId: null,
    ...fields,
  };
}

/** A booking that awaits its token, as its tenant sees it. */
export function buildBooking(fields: Partial<Booking> = {}): Booking {
  return {
    ...LEASE,
    id: 'booking-1',
    tenantId: 'user-1',
    status: 'pending_token',
    stage: 'token_due',
    role: 'tenant',
    tenantName: 'Ananya Rao',
    ownerName: 'Meera Iyer',
    address: null,
    tenantPhone: null,
    ownerPhone: null,
    rentPaise: 20_000_00,
    depositPaise: 60_000_00,
    tokenPaise: 5_000_00,
    paidPaise: 0,
    outstandingPaise: 80_000_00,
    overduePaise: 0,
    paidRentCount: 0,
    nextDue: {
      id: 'payment-1',
      type: 'token',
      label: 'Token',
      amountPaise: 5_000_00,
      dueDate: '2027-01-08',
      status: 'due',
      installmentNumber: null,
    },
    createdAt: '2027-01-08T04:30:00.000Z',
    expiresAt: '2027-01-08T05:00:00.000Z',
    agreementId: null,
    tenantSignedAt: null,
    timeline: [
      { kind: 'token', state: 'current', completedAt: null, amountPaise: 5_000_00, dueDate: null },
    ],
    payments: [],
    refunds: [],
    cancellation: null,
    canPay: true,
    canSign: false,
    canCancel: true,
    notice: null,
    canGiveNotice: false,
    settlement: null,
    ...fields,
  };
}

export function buildConfirmedBooking(fields: Partial<Booking> = {}): Booking {
  return buildBooking({
    status: 'confirmed',
    stage: 'tenant_to_sign',
    ownerPhone: '+919876543210',
    paidPaise: 5_000_00,
    outstandingPaise: 75_000_00,
    nextDue: null,
    expiresAt: '2027-01-11T04:30:00.000Z',
    agreementId: 'agreement-1',
    canPay: false,
    canSign: true,
    ...fields,
  });
}

/** An unsigned agreement, as its tenant sees it. */
export function buildAgreement(fields: Partial<Agreement> = {}): Agreement {
  return {
    id: 'agreement-1',
    bookingId: 'booking-1',
    bookingStatus: 'confirmed',
    status: 'draft',
    role: 'tenant',
    title: LEASE.title,
    tenantName: 'Ananya Rao',
    ownerName: 'Meera Iyer',
    rentPaise: 20_000_00,
    depositPaise: 60_000_00,
    leaseMonths: 11,
    keyClauses: CLAUSES,
    clauses: CLAUSES,
    termsText: '1. House rules\nNo smoking',
    termsSha256: 'hash',
    tenantSignName: null,
    tenantSignedAt: null,
    ownerSignName: null,
    ownerSignedAt: null,
    signBy: '2027-01-11T04:30:00.000Z',
    pdfUrl: null,
    pdfFileName: 'agreement.pdf',
    canSign: true,
    ...fields,
  };
}
