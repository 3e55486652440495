import { LISTING_FIELD_NAMES } from '../../constants/listingWizard';
import type { EditableListing, Photo } from '../../types/api';
import type { DraftPhoto, ListingDraft } from '../../types/listingDrafts';
import { getKeys } from '../../utils/arrays';
import { isFieldEqual, parseFormValues, pickFields, toFormValues } from '../../utils/listingForm';
import { createDraftPhoto, getPhotoIds, isPhotoUploaded, isSamePhotoOrder } from './draftState';

/** Applies another device's additions and removals. Its order applies only if ours is unchanged. */
function mergePhotos(draft: ListingDraft, latest: EditableListing): DraftPhoto[] {
  const latestIds = getPhotoIds(latest.photos).filter((id) => !draft.removedPhotoIds.includes(id));
  const keptPhotos = draft.photos.filter(
    (photo) => latestIds.includes(photo.id) || !isPhotoUploaded(draft, photo)
  );
  const mergedIds = isSamePhotoOrder(draft.photos, draft.serverListing?.photos)
    ? latestIds
    : [...new Set([...getPhotoIds(keptPhotos), ...latestIds])];

  return mergedIds.map((id) => {
    const photo = keptPhotos.find((keptPhoto) => keptPhoto.id === id) ?? createDraftPhoto(id);
    // An upload whose response was lost has succeeded after all.
    return latestIds.includes(id) ? { ...photo, uploadError: null } : photo;
  });
}

/**
 * A three-way merge of the draft and `latest`, with `draft.serverListing` as their common ancestor.
 * A field that both sides have changed keeps the user's input and becomes a conflict.
 */
export function mergeServerListing(draft: ListingDraft, latest: EditableListing): ListingDraft {
  const ancestor = draft.serverListing ?? latest;
  const local = parseFormValues(draft.values);
  const knownStates = [ancestor, local, draft.unconfirmedChanges ?? {}];

  const remoteEdits = LISTING_FIELD_NAMES.filter((name) =>
    knownStates.every((state) => !isFieldEqual(name, latest, state))
  );
  const adoptedFields = remoteEdits.filter((name) => isFieldEqual(name, local, ancestor));
  const newConflicts = remoteEdits.filter((name) => !adoptedFields.includes(name));

  return {
    ...draft,
    serverListing: latest,
    values: { ...draft.values, ...pickFields(toFormValues(latest), adoptedFields) },
    photos: mergePhotos(draft, latest),
    unconfirmedChanges: null,
    conflictingFields: [...new Set([...draft.conflictingFields, ...newConflicts])],
  };
}

/** Merges the response to `draft.unconfirmedChanges`. */
export function confirmChanges(draft: ListingDraft, latest: EditableListing): ListingDraft {
  const sent = draft.unconfirmedChanges ?? {};
  const local = parseFormValues(draft.values);
  // Text that the server has normalized would otherwise count as an edit and be sent forever.
  const normalizedFields = getKeys(sent).filter(
    (name) => isFieldEqual(name, local, sent) && !isFieldEqual(name, latest, sent)
  );
  const values = { ...draft.values, ...pickFields(toFormValues(latest), normalizedFields) };
  const unconfirmedChanges = pickFields(latest, getKeys(sent));
  return mergeServerListing({ ...draft, values, unconfirmedChanges }, latest);
}

/** Records the result of this phone's own photo request, so that no merge takes it for a remote edit. */
export function confirmPhotos(draft: ListingDraft, photos: Photo[]): ListingDraft {
  return { ...draft, serverListing: draft.serverListing && { ...draft.serverListing, photos } };
}

export function resolveConflict(draft: ListingDraft, choice: 'local' | 'server'): ListingDraft {
  const serverValues =
    choice === 'server' && draft.serverListing
      ? pickFields(toFormValues(draft.serverListing), draft.conflictingFields)
      : {};
  return { ...draft, values: { ...draft.values, ...serverValues }, conflictingFields: [] };
}

/** For a listing that another device has discarded. The input here becomes a new listing. */
export function detachFromServer(draft: ListingDraft): ListingDraft {
  return {
    ...draft,
    serverListing: null,
    photos: draft.photos.filter(({ localUri }) => localUri !== null),
    unconfirmedChanges: null,
    conflictingFields: [],
  };
}
