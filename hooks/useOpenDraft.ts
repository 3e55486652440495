import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCity } from '../contexts/CityContext';
import { useDraftStoreState, useListingDrafts } from '../contexts/ListingDraftsContext';
import { createDraftFromListing, createEmptyDraft } from '../services/drafts/draftState';
import { getEditableListing, getEditableListingKey } from '../services/listingEdits';
import type { EditableListing } from '../types/api';
import type { ListingDraft } from '../types/listingDrafts';
import { useScreenQuery } from './useScreenQuery';

interface OpenDraft {
  /** Undefined until it has loaded from the phone or from `listingQuery`. */
  draft: ListingDraft | undefined;
  listingQuery: UseQueryResult<EditableListing>;
}

/** Opens the phone's draft of a listing, or else starts one. Without `propertyId` the listing is new. */
export function useOpenDraft(propertyId: string | undefined): OpenDraft {
  const { city } = useCity();
  const { sync } = useListingDrafts();
  const { isLoaded, drafts } = useDraftStoreState();
  const [newId] = useState(() => randomUUID());
  const id = propertyId ?? newId;
  const draft = drafts.find((candidate) => candidate.id === id);
  const needsListing = propertyId !== undefined && !draft;

  const listingQuery = useScreenQuery({
    queryKey: getEditableListingKey(id),
    queryFn: () => getEditableListing(id),
    enabled: isLoaded && needsListing,
  });
  const listing = listingQuery.data;

  const canOpen = isLoaded && (!needsListing || listing !== undefined);
  const createInitialDraft = useEffectEvent(() => {
    if (draft) return draft;
    return listing ? createDraftFromListing(listing) : createEmptyDraft(id, city?.id ?? null);
  });
  useEffect(
    () => (canOpen ? sync.openDraft(createInitialDraft()) : undefined),
    [sync, id, canOpen]
  );

  return { draft, listingQuery };
}
