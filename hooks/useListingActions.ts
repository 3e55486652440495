import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useListingDrafts } from '../contexts/ListingDraftsContext';
import {
  archiveListing,
  duplicateListing,
  getEditableListingKey,
  relistListing,
} from '../services/listingEdits';
import type { EditableListing } from '../types/api';

/** Its variable is the listing's id. */
type ListingMutation = UseMutationResult<EditableListing, Error, string>;

/** Caches the result, so that the wizard opens it without a request. */
function useListingMutation(mutationFn: (id: string) => Promise<EditableListing>): ListingMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (listing) => queryClient.setQueryData(getEditableListingKey(listing.id), listing),
  });
}

export function useArchiveListing(): ListingMutation {
  return useListingMutation(archiveListing);
}

export function useRelistListing(): ListingMutation {
  return useListingMutation(relistListing);
}

export function useDuplicateListing(): ListingMutation {
  // A copy keeps its id until it has been created, so a retry after a timeout makes no second one.
  const [copyIds] = useState(() => new Map<string, string>());

  return useListingMutation(async (sourceId) => {
    const copyId = copyIds.get(sourceId) ?? randomUUID();
    copyIds.set(sourceId, copyId);
    const copy = await duplicateListing(sourceId, copyId);
    copyIds.delete(sourceId);
    return copy;
  });
}

/** Deletes a draft from the server and from the phone. */
export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  const { sync } = useListingDrafts();
  return useMutation({ mutationFn: (id) => sync.discardDraft(id) });
}
