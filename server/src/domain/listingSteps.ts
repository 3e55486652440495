import type { FieldErrors } from './errors.js';
import type { ListingFields, ListingPart } from './listingFields.js';

export const LISTING_STEPS = [1, 2, 3, 4, 5, 6] as const;
export type ListingStep = (typeof LISTING_STEPS)[number];

const SUBMISSION_STEP = 6;

type ListingContent = ListingFields & { coverFileKey: string | null };

interface Requirement {
  step: ListingStep;
  part: ListingPart;
  message: string;
  isForPgOnly?: true;
}

/** What a listing needs before it is submitted, in the order of the wizard. */
const REQUIREMENTS: Requirement[] = [
  { step: 1, part: 'pgOccupants', message: 'Choose who this PG is for.', isForPgOnly: true },
  { step: 1, part: 'pgBedsPerRoom', message: 'Enter the beds per room.', isForPgOnly: true },
  { step: 2, part: 'cityId', message: 'Choose the city.' },
  { step: 2, part: 'locality', message: 'Enter the locality.' },
  { step: 2, part: 'address', message: 'Enter the full address.' },
  { step: 2, part: 'lat', message: 'Place the pin on your home.' },
  { step: 3, part: 'photos', message: 'Add at least one photo.' },
  { step: 4, part: 'rentPaise', message: 'Enter the monthly rent.' },
  { step: 4, part: 'depositPaise', message: 'Enter the deposit, or 0 for none.' },
  { step: 4, part: 'tokenPaise', message: 'Enter the booking token.' },
  { step: 6, part: 'availableFrom', message: 'Choose when the home is available.' },
];

function getUnmetRequirements(listing: ListingContent): Requirement[] {
  return REQUIREMENTS.filter(({ isForPgOnly }) => !isForPgOnly || listing.type === 'pg').filter(
    ({ part }) => listing[part === 'photos' ? 'coverFileKey' : part] === null
  );
}

export function getMissingFieldErrors(listing: ListingContent): FieldErrors {
  return Object.fromEntries(
    getUnmetRequirements(listing).map(({ part, message }) => [part, message])
  );
}

/** For a complete listing this is the last step, which submits it. */
export function getNextIncompleteStep(listing: ListingContent): ListingStep {
  return getUnmetRequirements(listing)[0]?.step ?? SUBMISSION_STEP;
}
