import { LAST_STEP, LISTING_FIELD_NAMES } from '../../constants/listingWizard';
import type { EditableListing, ListingStep } from '../../types/api';
import type { DraftPhoto, ListingDraft, ListingPart } from '../../types/listingDrafts';
import {
  EMPTY_FORM_VALUES,
  isFieldEqual,
  parseFormValues,
  toFormValues,
} from '../../utils/listingForm';
import { findInvalidStep, getDraftErrors } from '../../utils/listingValidation';
import { resolveApiUrl } from '../httpClient';

export function createEmptyDraft(id: string, cityId: string | null): ListingDraft {
  return {
    id,
    serverListing: null,
    values: { ...EMPTY_FORM_VALUES, cityId },
    photos: [],
    removedPhotoIds: [],
    unconfirmedChanges: null,
    serverErrors: {},
    conflictingFields: [],
  };
}

export function createDraftPhoto(id: string, localUri: string | null = null): DraftPhoto {
  return { id, localUri, uploadError: null };
}

export function createDraftFromListing(listing: EditableListing): ListingDraft {
  return {
    ...createEmptyDraft(listing.id, listing.cityId),
    serverListing: listing,
    values: toFormValues(listing),
    photos: listing.photos.map(({ id }) => createDraftPhoto(id)),
  };
}

export function getPhotoIds(photos: { id: string }[] = []): string[] {
  return photos.map(({ id }) => id);
}

export function isSamePhotoOrder(first?: { id: string }[], second?: { id: string }[]): boolean {
  return getPhotoIds(first).join() === getPhotoIds(second).join();
}

export function isPhotoUploaded(draft: ListingDraft, photo: DraftPhoto): boolean {
  return getPhotoIds(draft.serverListing?.photos).includes(photo.id);
}

export function getPhotoUri(
  draft: ListingDraft,
  photo: DraftPhoto,
  variant: 'thumbnailUrl' | 'url' = 'thumbnailUrl'
): string | null {
  const serverPhoto = draft.serverListing?.photos.find(({ id }) => id === photo.id);
  return photo.localUri ?? (serverPhoto ? resolveApiUrl(serverPhoto[variant]) : null);
}

/** The parts of `draft` that differ from the server's listing, or from an empty form. */
export function getEditedParts({ serverListing, values, photos }: ListingDraft): ListingPart[] {
  const fields = parseFormValues(values);
  const savedFields = serverListing ?? parseFormValues(EMPTY_FORM_VALUES);
  const editedFields = LISTING_FIELD_NAMES.filter(
    (name) => !isFieldEqual(name, fields, savedFields)
  );
  return isSamePhotoOrder(photos, serverListing?.photos)
    ? editedFields
    : [...editedFields, 'photos'];
}

export function hasUnsyncedInput(draft: ListingDraft): boolean {
  // A new draft starts with a city, which is not the user's input.
  return getEditedParts(draft).some((part) => draft.serverListing !== null || part !== 'cityId');
}

/** The edited parts that would hide a verified listing until it is verified again. */
export function getReverifiedEdits(draft: ListingDraft): ListingPart[] {
  const editedParts = getEditedParts(draft);
  return draft.serverListing?.reverifiedParts.filter((part) => editedParts.includes(part)) ?? [];
}

/** Admins or tenants see a submitted listing, so its edits stay on the phone until the owner saves. */
export function isSubmitted({ serverListing }: ListingDraft): boolean {
  return serverListing !== null && serverListing.status !== 'draft';
}

export function getNextStep(draft: ListingDraft): ListingStep {
  return findInvalidStep(getDraftErrors(draft)) ?? LAST_STEP;
}
