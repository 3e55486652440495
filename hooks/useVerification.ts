import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION_META } from '../services/formErrors';
import { searchListings } from '../services/search';
import {
  approveListing,
  getListingReview,
  listVerificationQueue,
  rejectListing,
  unpublishListing,
  type ReviewTarget,
} from '../services/verification';
import type {
  ListingReview,
  ListingSummary,
  QueuedListing,
  RejectionRequest,
  ReviewOutcome,
  VerificationQueue,
} from '../types/api';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

export function useVerificationQueue(
  cityId: string | undefined
): PagedQuery<QueuedListing, VerificationQueue> {
  return usePagedQuery({
    queryKey: ['admin', 'verificationQueue', cityId],
    fetchPage: (cursor) => listVerificationQueue({ cityId, cursor }),
  });
}

export function usePublishedListings(
  cityId: string,
  searchText: string
): PagedQuery<ListingSummary> {
  const q = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['admin', 'publishedListings', cityId, q],
    fetchPage: (cursor, signal) => searchListings({ cityId, q, cursor, sort: 'newest' }, signal),
    keepsPreviousItems: true,
  });
}

export function useListingReview(target: ReviewTarget): UseQueryResult<ListingReview> {
  return useScreenQuery({
    queryKey: ['admin', 'review', target],
    queryFn: () => getListingReview(target),
  });
}

export function useApproveListing(
  target: ReviewTarget
): UseMutationResult<ReviewOutcome, Error, number> {
  return useMutation({ mutationFn: (version) => approveListing(target, version) });
}

export function useRejectListing(
  target: ReviewTarget
): UseMutationResult<ReviewOutcome, Error, RejectionRequest> {
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: (request) => rejectListing(target, request),
  });
}

export function useUnpublishListing(
  propertyId: string
): UseMutationResult<void, Error, RejectionRequest> {
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: (request) => unpublishListing(propertyId, request),
  });
}
