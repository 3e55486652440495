import { LISTING_FIELD_NAMES } from '../../constants/listingWizard';
import type { EditableListing } from '../../types/api';
import type { ListingErrors } from '../../types/listingDrafts';
import { ApiError, getErrorMessage, hasErrorCode } from '../errors';
import {
  createListing,
  getEditableListing,
  removeListingPhoto,
  reorderListingPhotos,
  updateListing,
  uploadListingPhoto,
} from '../listingEdits';
import type { DraftStore } from './DraftStore';
import { setUploadError } from './draftEdits';
import { confirmChanges, confirmPhotos, detachFromServer, mergeServerListing } from './draftMerge';
import type { SyncOperation } from './syncPlan';

/** Each of these means that `draft.serverListing` is out of date. */
const STALE_STATE_CODES = ['version_conflict', 'listing_booked', 'listing_archived', 'not_found'];
const PHOTO_REFUSAL_CODES = ['validation_failed', 'payload_too_large'];

function hasAnyErrorCode(error: unknown, codes: string[]): boolean {
  return codes.some((code) => hasErrorCode(error, code));
}

function toListingErrors(error: unknown): ListingErrors {
  const fieldErrors = error instanceof ApiError ? Object.entries(error.fieldErrors) : [];
  return Object.fromEntries(
    fieldErrors
      .map(([fieldPath, message]) => [fieldPath.split('.')[0], message])
      .filter(([fieldName]) => LISTING_FIELD_NAMES.some((name) => name === fieldName))
  );
}

export function storeServerListing(store: DraftStore, listing: EditableListing): void {
  store.updateDraft(listing.id, (draft) => mergeServerListing(draft, listing));
}

export async function refreshDraft(store: DraftStore, id: string): Promise<void> {
  if (!store.findDraft(id)?.serverListing) return;
  try {
    storeServerListing(store, await getEditableListing(id));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    store.updateDraft(id, detachFromServer);
  }
}

async function uploadPhoto(
  store: DraftStore,
  id: string,
  photoId: string,
  localUri: string
): Promise<void> {
  store.setUploadProgress(photoId, 0);
  try {
    const formPart = await store.photoFiles.createFormPart(localUri);
    const photo = await uploadListingPhoto(id, { id: photoId, formPart }, (fraction) =>
      store.setUploadProgress(photoId, fraction)
    );
    store.updateDraft(id, (draft) =>
      confirmPhotos(draft, [...(draft.serverListing?.photos ?? []), photo])
    );
  } catch (error) {
    if (hasAnyErrorCode(error, STALE_STATE_CODES)) throw error;
    const uploadError = {
      message: getErrorMessage(error),
      isPermanent: hasAnyErrorCode(error, PHOTO_REFUSAL_CODES),
    };
    store.updateDraft(id, (draft) => setUploadError(draft, photoId, uploadError));
  } finally {
    store.setUploadProgress(photoId, undefined);
  }
}

async function sendOperation(
  store: DraftStore,
  id: string,
  operation: SyncOperation
): Promise<void> {
  switch (operation.kind) {
    case 'refresh':
      return refreshDraft(store, id);
    case 'create':
      return storeServerListing(store, await createListing(operation.newListing));
    case 'update': {
      store.updateDraft(id, (draft) => ({ ...draft, unconfirmedChanges: operation.changes }));
      const listing = await updateListing(id, { ...operation.changes, version: operation.version });
      return store.updateDraft(id, (draft) => confirmChanges(draft, listing));
    }
    case 'uploadPhoto':
      // An upload changes the listing's version, and its response does not include the new one.
      store.updateDraft(id, (draft) => ({ ...draft, unconfirmedChanges: {} }));
      return uploadPhoto(store, id, operation.photoId, operation.localUri);
    case 'removePhoto':
      return storeServerListing(store, await removeListingPhoto(id, operation.photoId));
    case 'reorderPhotos': {
      const listing = await reorderListingPhotos(id, operation.photoIds);
      store.updateDraft(id, (draft) => confirmPhotos(draft, listing.photos));
      return storeServerListing(store, listing);
    }
  }
}

/** Records the outcome of `operation` in the draft, including a refusal. Any other failure is thrown. */
export async function runSyncOperation(
  store: DraftStore,
  id: string,
  operation: SyncOperation
): Promise<void> {
  const sentValues = store.findDraft(id)?.values;
  try {
    await sendOperation(store, id, operation);
  } catch (error) {
    if (hasAnyErrorCode(error, STALE_STATE_CODES) && operation.kind !== 'create') {
      return recoverFromStaleState(store, id, error);
    }
    const serverErrors = toListingErrors(error);
    if (Object.keys(serverErrors).length === 0) throw error;
    store.updateDraft(id, (draft) => ({
      ...draft,
      // An edit during the request may have fixed the errors, so the new values are sent instead.
      serverErrors: draft.values === sentValues ? serverErrors : {},
      unconfirmedChanges: null,
    }));
  }
}

/** Throws `refusal` if the server's listing is unchanged, since the same request would fail again. */
async function recoverFromStaleState(
  store: DraftStore,
  id: string,
  refusal: unknown
): Promise<void> {
  const serializeListing = (): string => JSON.stringify(store.findDraft(id)?.serverListing);
  const staleListing = serializeListing();
  await refreshDraft(store, id);
  if (serializeListing() === staleListing) throw refusal;
}
