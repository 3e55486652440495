import type {
  ApiQuery,
  ListingReview,
  RejectionRequest,
  ReviewOutcome,
  VerificationQueue,
} from '../types/api';
import { callApi } from './httpClient';

/** The listing under review, and the city whose queue it was opened from. */
export interface ReviewTarget {
  propertyId: string;
  cityId?: string;
}

export function listVerificationQueue(
  query: ApiQuery<'get', '/admin/verification-queue'>
): Promise<VerificationQueue> {
  return callApi('get', '/admin/verification-queue', { query });
}

export function getListingReview({ propertyId, cityId }: ReviewTarget): Promise<ListingReview> {
  return callApi('get', '/admin/properties/{id}', {
    params: { id: propertyId },
    query: { cityId },
  });
}

export function approveListing(
  { propertyId, cityId }: ReviewTarget,
  version: number
): Promise<ReviewOutcome> {
  return callApi('post', '/admin/properties/{id}/approve', {
    params: { id: propertyId },
    query: { cityId },
    body: { version },
  });
}

export function rejectListing(
  { propertyId, cityId }: ReviewTarget,
  body: RejectionRequest
): Promise<ReviewOutcome> {
  return callApi('post', '/admin/properties/{id}/reject', {
    params: { id: propertyId },
    query: { cityId },
    body,
  });
}

export function unpublishListing(propertyId: string, body: RejectionRequest): Promise<void> {
  return callApi('post', '/admin/properties/{id}/unpublish', { params: { id: propertyId }, body });
}
