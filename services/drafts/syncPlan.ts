import {
  FIRST_STEP,
  LISTING_LIMITS,
  STEP_NUMBERS,
  WIZARD_STEPS,
} from '../../constants/listingWizard';
import type { EditableListing, NewListing } from '../../types/api';
import type { ListingDraft, ListingFields } from '../../types/listingDrafts';
import { parseFormValues, pickFields } from '../../utils/listingForm';
import { findInvalidPart, getDraftErrors } from '../../utils/listingValidation';
import {
  getEditedParts,
  getPhotoIds,
  isPhotoUploaded,
  isSamePhotoOrder,
  isSubmitted,
} from './draftState';

/** One request that brings the server closer to a draft. Each one is safe to repeat. */
export type SyncOperation =
  | { kind: 'refresh' }
  | { kind: 'create'; newListing: NewListing }
  | { kind: 'update'; version: number; changes: Partial<ListingFields> }
  | { kind: 'uploadPhoto'; photoId: string; localUri: string }
  | { kind: 'removePhoto'; photoId: string }
  | { kind: 'reorderPhotos'; photoIds: string[] };

/** Only the fields of valid steps are sent. An unfinished step stays on the phone. */
function planFieldOperation(draft: ListingDraft): SyncOperation | null {
  // The server checks the listing as a whole, so it would refuse any edit until its errors are fixed.
  if (Object.keys(draft.serverErrors).length > 0) return null;

  const fields = parseFormValues(draft.values);
  const errors = getDraftErrors(draft);
  const validSteps = STEP_NUMBERS.filter((step) => findInvalidPart(errors, step) === undefined);

  if (!draft.serverListing) {
    const newListing = { id: draft.id, ...pickFields(fields, WIZARD_STEPS[FIRST_STEP].fields) };
    return validSteps.includes(FIRST_STEP) ? { kind: 'create', newListing } : null;
  }

  const editedParts = getEditedParts(draft);
  const fieldNames = validSteps
    .flatMap((step) => WIZARD_STEPS[step].fields)
    .filter((name) => editedParts.includes(name));
  const { version } = draft.serverListing;
  return fieldNames.length > 0
    ? { kind: 'update', version, changes: pickFields(fields, fieldNames) }
    : null;
}

/** Uploads go before removals, so an interrupted sync leaves the listing with its photos. */
function planPhotoOperation(
  draft: ListingDraft,
  { photos }: EditableListing
): SyncOperation | null {
  const newPhoto = draft.photos.find(
    (photo) => !isPhotoUploaded(draft, photo) && !photo.uploadError
  );
  if (newPhoto?.localUri && photos.length < LISTING_LIMITS.maxPhotoCount) {
    return { kind: 'uploadPhoto', photoId: newPhoto.id, localUri: newPhoto.localUri };
  }

  const removedPhoto = photos.find(({ id }) => draft.removedPhotoIds.includes(id));
  if (removedPhoto) {
    const isRequired = photos.length === 1 && isSubmitted(draft);
    return isRequired ? null : { kind: 'removePhoto', photoId: removedPhoto.id };
  }

  const uploadedPhotos = draft.photos.filter((photo) => isPhotoUploaded(draft, photo));
  return isSamePhotoOrder(uploadedPhotos, photos)
    ? null
    : { kind: 'reorderPhotos', photoIds: getPhotoIds(uploadedPhotos) };
}

/** Returns null if the server is up to date, or if the rest needs the user. */
export function planSyncOperation(draft: ListingDraft): SyncOperation | null {
  const { serverListing } = draft;
  if (!serverListing) return planFieldOperation(draft);
  if (draft.unconfirmedChanges) return { kind: 'refresh' };
  if (draft.conflictingFields.length > 0 || !serverListing.canEdit) return null;
  return planFieldOperation(draft) ?? planPhotoOperation(draft, serverListing);
}
