import type { EditableListing, ListingChanges } from './api';

export type ListingFields = Required<Omit<ListingChanges, 'version'>>;
export type ListingFieldName = keyof ListingFields;

/** Anything that an owner can edit. */
export type ListingPart = ListingFieldName | 'photos';
export type ListingErrors = Partial<Record<ListingPart, string>>;

type AmountFieldName = 'rentPaise' | 'depositPaise' | 'tokenPaise' | 'maintenancePaise';

export type TextFieldName =
  | AmountFieldName
  | 'title'
  | 'description'
  | 'areaSqft'
  | 'bathroomCount'
  | 'floor'
  | 'pgBedsPerRoom'
  | 'address'
  | 'locality';

/** The API's fields, with each text field as it was typed: `rentPaise` can be `25k`. */
export type ListingFormValues = Omit<ListingFields, TextFieldName> & Record<TextFieldName, string>;

export interface DraftPhoto {
  /** Also the photo's id on the server, which makes a repeated upload harmless. */
  id: string;
  /** Null for a photo that only the server has. */
  localUri: string | null;
  /** A permanent failure is the server's refusal. Only the user retries it. */
  uploadError: { message: string; isPermanent: boolean } | null;
}

/** The owner's input for one listing. It is stored on the phone until the server has all of it. */
export interface ListingDraft {
  /** Also the listing's id on the server. */
  id: string;
  /** The last known state on the server. Null until the listing has been created there. */
  serverListing: EditableListing | null;
  values: ListingFormValues;
  photos: DraftPhoto[];
  removedPhotoIds: string[];
  /** The fields of a sent request whose effect is unknown. While it is set, `serverListing` is stale. */
  unconfirmedChanges: Partial<ListingFields> | null;
  serverErrors: ListingErrors;
  /** Fields that were edited both here and on another device. The user chooses which to keep. */
  conflictingFields: ListingFieldName[];
}
