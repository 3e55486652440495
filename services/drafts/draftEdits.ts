import { STEP_NUMBERS } from '../../constants/listingWizard';
import type { DraftPhoto, ListingDraft, ListingFormValues } from '../../types/listingDrafts';
import { getKeys, moveItem } from '../../utils/arrays';
import { pickFields } from '../../utils/listingForm';
import { getStepParts } from '../../utils/listingValidation';
import { createDraftFromListing } from './draftState';

/** Fields of one step depend on each other, so an edit clears the server's errors for its whole step. */
export function setDraftValues(
  draft: ListingDraft,
  values: Partial<ListingFormValues>
): ListingDraft {
  const clearedParts = STEP_NUMBERS.map(getStepParts)
    .filter((parts) => parts.some((part) => part in values))
    .flat();
  const keptParts = getKeys(draft.serverErrors).filter((part) => !clearedParts.includes(part));
  return {
    ...draft,
    values: { ...draft.values, ...values },
    serverErrors: pickFields(draft.serverErrors, keptParts),
  };
}

/** Drops every edit that the server does not have. */
export function revertDraft(draft: ListingDraft): ListingDraft {
  return draft.serverListing ? createDraftFromListing(draft.serverListing) : draft;
}

export function addDraftPhoto(draft: ListingDraft, photo: DraftPhoto): ListingDraft {
  return { ...draft, photos: [...draft.photos, photo] };
}

export function removeDraftPhoto(draft: ListingDraft, photoId: string): ListingDraft {
  return {
    ...draft,
    photos: draft.photos.filter(({ id }) => id !== photoId),
    removedPhotoIds: [...draft.removedPhotoIds, photoId],
  };
}

export function moveDraftPhoto(
  draft: ListingDraft,
  photoId: string,
  toIndex: number
): ListingDraft {
  const photo = draft.photos.find(({ id }) => id === photoId);
  return photo ? { ...draft, photos: moveItem(draft.photos, photo, toIndex) } : draft;
}

export function setUploadError(
  draft: ListingDraft,
  photoId: string,
  uploadError: DraftPhoto['uploadError']
): ListingDraft {
  const photos = draft.photos.map((photo) =>
    photo.id === photoId ? { ...photo, uploadError } : photo
  );
  return { ...draft, photos };
}

export function clearTemporaryUploadErrors(draft: ListingDraft): ListingDraft {
  return draft.photos
    .filter(({ uploadError }) => uploadError?.isPermanent === false)
    .reduce((result, { id }) => setUploadError(result, id, null), draft);
}
