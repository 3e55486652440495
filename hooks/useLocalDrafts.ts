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

/**
 * - `idle`: the server has everything, except possibly a half-filled step.
 * - `waiting`: the server lacks the listing, a photo or a valid step.
 * - `unpublished`: an edit of a submitted listing, which waits for the owner to save it.
 */
export type DraftSyncState = 'idle' | 'waiting' | 'conflict' | 'unpublished';

export interface LocalDraft {
  id: string;
  title: string;
  coverUri: string | null;
  nextStep: ListingStep;
  isOnServer: boolean;
  isSubmitted: boolean;
  syncState: DraftSyncState;
}

function getSyncState(draft: ListingDraft): DraftSyncState {
  if (draft.conflictingFields.length > 0) return 'conflict';
  if (isSubmitted(draft)) return 'unpublished';
  const hasLocalPhoto = draft.photos.some((photo) => !isPhotoUploaded(draft, photo));
  return !draft.serverListing || hasLocalPhoto || planSyncOperation(draft) ? 'waiting' : 'idle';
}

function toLocalDraft(draft: ListingDraft): LocalDraft {
  const [cover] = draft.photos;
  return {
    id: draft.id,
    title: draft.values.title.trim() || 'Untitled listing',
    coverUri: cover ? getPhotoUri(draft, cover) : null,
    nextStep: getNextStep(draft),
    isOnServer: draft.serverListing !== null,
    isSubmitted: isSubmitted(draft),
    syncState: getSyncState(draft),
  };
}

function isUnfinished(draft: ListingDraft): boolean {
  return draft.serverListing?.status === 'draft' || hasUnsyncedInput(draft);
}

/** The unfinished listings and unsaved edits that this phone stores. */
export function useLocalDrafts(): LocalDraft[] {
  const { drafts } = useDraftStoreState();
  return useMemo(() => drafts.filter(isUnfinished).map(toLocalDraft), [drafts]);
}
