import type { NoticePreview, Settlement } from '../../../types/api';

export function buildNoticePreview(fields: Partial<NoticePreview> = {}): NoticePreview {
  return {
    endDate: '2027-03-31',
    termEndDate: '2027-12-31',
    remainingRentCount: 1,
    remainingRentPaise: 20_000_00,
    voidedRentCount: 9,
    voidedRentPaise: 1_80_000_00,
    prepaidRentPaise: 0,
    depositPaise: 60_000_00,
    settlementDueDate: '2027-04-30',
    ...fields,
  };
}

/** A deposit of ₹60,000 less ₹20,000 of arrears, with no deduction and no allowed action. */
export function buildSettlement(fields: Partial<Settlement> = {}): Settlement {
  return {
    id: 'booking-1',
    bookingId: 'booking-1',
    propertyId: 'property-1',
    title: 'Sunlit 2 BHK with balcony',
    locality: 'HSR Layout',
    cover: null,
    role: 'tenant',
    tenantName: 'Ananya Rao',
    ownerName: 'Meera Iyer',
    status: 'proposed',
    turn: 'tenant',
    endDate: '2027-12-31',
    dueDate: '2028-01-30',
    isOverdue: false,
    version: 1,
    amounts: {
      depositPaise: 60_000_00,
      prepaidRentPaise: 0,
      arrearsPaise: 20_000_00,
      coveredArrearsPaise: 20_000_00,
      uncoveredArrearsPaise: 0,
      maxDeductionPaise: 40_000_00,
      deductionPaise: 0,
      balancePaise: 40_000_00,
    },
    deductions: [],
    maxDeductionCount: 20,
    disputeReason: null,
    upiId: null,
    utr: null,
    closingNote: null,
    ticketId: null,
    proposedAt: '2028-01-02T04:30:00.000Z',
    acceptedAt: null,
    returnedAt: null,
    finishedAt: null,
    canPropose: false,
    canAccept: false,
    canDispute: false,
    canRecordUtr: false,
    canConfirm: false,
    canClose: false,
    canRelist: false,
    ...fields,
  };
}
