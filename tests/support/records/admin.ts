import type { ListingReview, User } from '../../../types/api';
import { buildListing } from './listings';
import { buildUser } from './users';

export function buildAdmin(): User {
  return buildUser({ name: 'Priya Menon', roles: ['tenant', 'owner', 'admin'] });
}

export function buildListingReview(fields: Partial<ListingReview> = {}): ListingReview {
  return {
    listing: buildListing({ status: 'pending', version: 3 }),
    ownerName: 'Meera Iyer',
    rejectReason: null,
    lastApproval: null,
    queue: { position: 1, length: 2 },
    canDecide: true,
    canUnpublish: false,
    ...fields,
  };
}
