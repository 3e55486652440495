import type { ListingDraft } from '../../types/listingDrafts';
import { createUserStorage } from '../userStorage';

/** Increase it when `ListingDraft` changes shape, and convert the older entries. */
const FORMAT_VERSION = 1;

export const {
  readDrafts: readStoredDrafts,
  writeDraft: writeStoredDraft,
  removeDraft: removeStoredDraft,
} = createUserStorage<ListingDraft>('listingDraft', FORMAT_VERSION);
