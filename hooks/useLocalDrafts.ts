import { useMemo } from 'react';
import { useDraftStoreState } from '../contexts/ListingDraftsContext';
import {
  getNextStep,
  getPhotoUri,
  hasUnsyncedInput,
  isPhotoUploaded,
  isSubmitted,
} from '../services/drafts/draftState';
import { planSyncOperation } from '../services/drafts/syncPlan';
import type { ListingStep } from '../types/api';
import type { ListingDraft } from '../types/listingDrafts';

export interface LocalDraft {
  id: string;
  title: string;
  locality: string | null;
  coverUri: string | null;
  nextStep: ListingStep;
  isOnServer: boolean;
  /** `unpublished` is an edit of a submitted listing, which waits for the owner to save it. */
  syncState: 'waiting' | 'conflict' | 'unpublished';
}

/** Null if the server has everything but a half-filled step, which needs no mention. */
function getSyncState(draft: ListingDraft): LocalDraft['syncState'] | null {
  if (draft.conflictingFields.length > 0) return 'conflict';
  if (isSubmitted(draft)) return 'unpublished';
  const hasLocalPhoto = draft.photos.some((photo) => !isPhotoUploaded(draft, photo));
  return !draft.serverListing || hasLocalPhoto || planSyncOperation(draft) ? 'waiting' : null;
}

function toLocalDraft(draft: ListingDraft): LocalDraft | null {
  const syncState = getSyncState(draft);
  if (!syncState) return null;

  const [cover] = draft.photos;
  return {
    id: draft.id,
    title: draft.values.title.trim() || 'Untitled listing',
    locality: draft.values.locality.trim() || null,
    coverUri: cover ? getPhotoUri(draft, cover) : null,
    nextStep: getNextStep(draft),
    isOnServer: draft.serverListing !== null,
    syncState,
  };
}

/** The listings that have input which only this phone has. */
export function useLocalDrafts(): LocalDraft[] {
  const { drafts } = useDraftStoreState();
  return useMemo(
    () => drafts.filter(hasUnsyncedInput).flatMap((draft) => toLocalDraft(draft) ?? []),
    [drafts]
  );
}
