import {
  LISTING_LIMITS as LIMITS,
  PHOTOS_STEP,
  STEP_NUMBERS,
  WIZARD_STEPS,
} from '../constants/listingWizard';
import type { City, ListingStep } from '../types/api';
import type {
  DraftPhoto,
  ListingDraft,
  ListingErrors,
  ListingFields,
  ListingFormValues,
  ListingPart,
} from '../types/listingDrafts';
import { parseAmount } from './amounts';
import { isWithinCity } from './cities';
import { parseFormValues } from './listingForm';
import { formatCount, formatRupees, PAISE_PER_RUPEE } from './money';

// These checks give immediate feedback, also offline. The server has the final say.

type Message = string | undefined;

/** A plainly written mobile number. `65000 70000` is two amounts. The server also finds disguised numbers. */
const PHONE_PATTERN = /(?:^|\D)(?:91|0)?(?![6-9]\d\d00[ -]\d{3}00)[6-9]\d{4}[ -]?\d{5}(?!\d)/;

function checkPresence(value: unknown, message: string): Message {
  return value === null || value === '' ? message : undefined;
}

function checkLength(text: string | null, minLength: number, maxLength: number): Message {
  if (text === null) return undefined;
  if (text.length < minLength) return `Use at least ${minLength} characters.`;
  return text.length > maxLength ? `Use at most ${formatCount(maxLength)} characters.` : undefined;
}

function checkPublicText(text: string | null, minLength: number, maxLength: number): Message {
  return PHONE_PATTERN.test(text ?? '')
    ? 'Remove the phone number. Tenants get it once they book.'
    : checkLength(text, minLength, maxLength);
}

function checkRange(value: number | null, min: number, max: number): Message {
  if (Number.isNaN(value)) return 'Enter a whole number.';
  const isValid = value === null || (value >= min && value <= max);
  return isValid ? undefined : `Enter ${min} to ${formatCount(max)}.`;
}

function checkAmount(text: string, minPaise: number, maxPaise: number, maxReason = ''): Message {
  const amount = parseAmount(text);
  if (!amount.isValid) return amount.message;
  if (amount.paise < minPaise) return `Enter at least ${formatRupees(minPaise)}.`;
  if (amount.paise > maxPaise) return `Enter at most ${formatRupees(maxPaise)}${maxReason}.`;
  return amount.paise % PAISE_PER_RUPEE === 0 ? undefined : 'Use whole rupees.';
}

function getBasicsErrors(fields: ListingFields): ListingErrors {
  return {
    title:
      checkPresence(fields.title, 'Give your listing a title.') ??
      checkPublicText(fields.title, LIMITS.minTitleLength, LIMITS.maxTitleLength),
    areaSqft: checkRange(fields.areaSqft, LIMITS.minAreaSqft, LIMITS.maxAreaSqft),
    bathroomCount: checkRange(fields.bathroomCount, 1, LIMITS.maxBathroomCount),
    floor: checkRange(fields.floor, LIMITS.minFloor, LIMITS.maxFloor),
    description: checkPublicText(fields.description, 0, LIMITS.maxDescriptionLength),
    ...(fields.type === 'pg' && {
      pgOccupants: checkPresence(fields.pgOccupants, 'Choose who this PG is for.'),
      pgBedsPerRoom:
        checkPresence(fields.pgBedsPerRoom, 'Enter the beds per room.') ??
        checkRange(fields.pgBedsPerRoom, 1, LIMITS.maxPgBedsPerRoom),
    }),
  };
}

function checkPin({ lat, lng }: ListingFields, city: City | undefined): Message {
  if (lat === null || lng === null) return 'Place the pin on your home.';
  return city && !isWithinCity({ lat, lng }, city)
    ? `This pin is outside ${city.name}. Move it, or choose another city.`
    : undefined;
}

function getAddressErrors(fields: ListingFields, cities: City[]): ListingErrors {
  const city = cities.find(({ id }) => id === fields.cityId);
  return {
    cityId: checkPresence(fields.cityId, 'Choose the city.'),
    locality:
      checkPresence(fields.locality, 'Enter the locality.') ??
      checkPublicText(fields.locality, LIMITS.minLocalityLength, LIMITS.maxLocalityLength),
    address:
      checkPresence(fields.address, 'Enter the full address.') ??
      checkLength(fields.address, LIMITS.minAddressLength, LIMITS.maxAddressLength),
    lat: checkPin(fields, city),
  };
}

function getAmountErrors(values: ListingFormValues, fields: ListingFields): ListingErrors {
  const rentError =
    checkPresence(fields.rentPaise, 'Enter the monthly rent.') ??
    checkAmount(values.rentPaise, LIMITS.minRentPaise, LIMITS.maxRentPaise);
  // An invalid rent sets no limit for the deposit and the token.
  const rentPaise = rentError === undefined ? Number(fields.rentPaise) : Infinity;
  const { maxDepositMonths } = LIMITS;

  return {
    rentPaise: rentError,
    depositPaise:
      checkPresence(fields.depositPaise, 'Enter the deposit, or 0 for none.') ??
      checkAmount(
        values.depositPaise,
        0,
        maxDepositMonths * rentPaise,
        `, which is ${maxDepositMonths} months' rent`
      ),
    tokenPaise:
      checkPresence(fields.tokenPaise, 'Enter the booking token.') ??
      checkAmount(
        values.tokenPaise,
        LIMITS.minTokenPaise,
        rentPaise,
        ", which is one month's rent"
      ),
    maintenancePaise: checkAmount(
      values.maintenancePaise.trim() || '0',
      0,
      LIMITS.maxMaintenancePaise
    ),
  };
}

function checkPhotos(photos: DraftPhoto[]): Message {
  if (photos.length === 0) return 'Add at least one photo.';
  if (photos.length > LIMITS.maxPhotoCount) return `Maximum ${LIMITS.maxPhotoCount} photos`;
  return photos.find(({ uploadError }) => uploadError?.isPermanent)?.uploadError?.message;
}

export function checkHouseRule(rule: string): Message {
  return checkPublicText(rule, 0, LIMITS.maxHouseRuleLength);
}

/** @param cities Without the draft's city among them, only the server checks the pin's distance. */
export function getDraftErrors(draft: ListingDraft, cities: City[] = []): ListingErrors {
  const fields = parseFormValues(draft.values);
  return {
    ...getBasicsErrors(fields),
    ...getAddressErrors(fields, cities),
    photos: checkPhotos(draft.photos),
    ...getAmountErrors(draft.values, fields),
    houseRules: fields.houseRules.map(checkHouseRule).find(Boolean),
    availableFrom: checkPresence(fields.availableFrom, 'Choose when the home is available.'),
    ...draft.serverErrors,
  };
}

export function getStepParts(step: ListingStep): ListingPart[] {
  return step === PHOTOS_STEP ? ['photos'] : WIZARD_STEPS[step].fields;
}

export function findInvalidPart(errors: ListingErrors, step: ListingStep): ListingPart | undefined {
  return getStepParts(step).find((part) => errors[part] !== undefined);
}

export function findInvalidStep(errors: ListingErrors): ListingStep | undefined {
  return STEP_NUMBERS.find((step) => findInvalidPart(errors, step) !== undefined);
}
