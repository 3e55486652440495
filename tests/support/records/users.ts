import type { DeletionPreview, User } from '../../../types/api';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: 'user-1',
    name: 'Ananya Rao',
    phone: '+919123456780',
    email: 'ananya@example.com',
    roles: ['tenant', 'owner'],
    cityId: null,
    isProfileComplete: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildDeletionPreview(fields: Partial<DeletionPreview> = {}): DeletionPreview {
  return {
    blockedReason: null,
    bookingCount: 0,
    visitCount: 0,
    listingCount: 0,
    unsettledDepositPaise: 0,
    unpaidRentPaise: 0,
    payoutDuePaise: 0,
    hasPayoutAccount: false,
    ...fields,
  };
}
