import type {
  MaskedPayoutAccount,
  PayableOwner,
  PayoutDetail,
  PayoutSummary,
} from '../../../types/api';

function buildPayoutAccount(): MaskedPayoutAccount {
  return {
    holderName: 'Meera Iyer',
    maskedAccountNumber: '•••• 6789',
    ifsc: 'HDFC0001234',
    maskedPan: '•••• 234F',
    updatedAt: '2027-01-02T04:30:00.000Z',
  };
}

export function buildPayoutSummary(fields: Partial<PayoutSummary> = {}): PayoutSummary {
  return {
    heldPaise: 5_000_00,
    payablePaise: 20_000_00,
    paidOutPaise: 1_80_000_00,
    inTransitPaise: 0,
    overpaidPaise: 0,
    holdDays: 2,
    account: buildPayoutAccount(),
    statementYears: [{ year: 2026, label: '2026-27' }],
    ...fields,
  };
}

/** A started payout, as the admin who started it sees it. */
export function buildPayout(fields: Partial<PayoutDetail> = {}): PayoutDetail {
  return {
    id: 'payout-1',
    role: 'admin',
    ownerName: 'Meera Iyer',
    adminName: 'Priya Menon',
    amountPaise: 80_000_00,
    status: 'started',
    maskedAccountNumber: '•••• 6789',
    bankAccount: { holderName: 'Meera Iyer', accountNumber: '50100123456789', ifsc: 'HDFC0001234' },
    utr: null,
    reversalReason: null,
    startedAt: '2027-01-08T04:00:00.000Z',
    paidAt: null,
    reversedAt: null,
    canRecordUtr: true,
    canMarkFailed: true,
    canCancel: true,
    ...fields,
  };
}

export function buildPayableOwner(fields: Partial<PayableOwner> = {}): PayableOwner {
  return {
    id: 'owner-1',
    ownerName: 'Meera Iyer',
    payablePaise: 80_000_00,
    payableSince: '2027-01-06T04:30:00.000Z',
    accountUpdatedAt: '2027-01-02T04:30:00.000Z',
    latestBookingId: 'booking-1',
    isDeleted: false,
    blockedReason: null,
    ...fields,
  };
}
