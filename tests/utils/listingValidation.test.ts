import { setDraftValues } from '../../services/drafts/draftEdits';
import { createDraftFromListing } from '../../services/drafts/draftState';
import type { ListingFormValues, TextFieldName } from '../../types/listingDrafts';
import { EMPTY_FORM_VALUES, parseFormValues } from '../../utils/listingForm';
import { getDraftErrors } from '../../utils/listingValidation';
import { buildCity } from '../support/records/cities';
import { buildEditableListing } from '../support/records/editableListings';

/** The other fields are valid, and the rent is ₹20,000. */
function getErrors(values: Partial<ListingFormValues>) {
  const draft = setDraftValues(createDraftFromListing(buildEditableListing()), values);
  return getDraftErrors(draft, [buildCity()]);
}

it.each<[TextFieldName, string]>([
  ['rentPaise', '1,000'],
  ['rentPaise', '5 lakh'],
  ['depositPaise', '0'],
  ['depositPaise', '2.4 lakh'],
  ['tokenPaise', '500'],
  ['tokenPaise', '20k'],
  ['maintenancePaise', ''],
  ['title', 'Villa'],
  ['description', 'Rent 65000-70000, Chennai 600028'],
])('accepts %s as %j', (name, text) => {
  expect(getErrors({ [name]: text })[name]).toBeUndefined();
});

it.each<[TextFieldName, string, string]>([
  ['rentPaise', '', 'Enter the monthly rent.'],
  ['rentPaise', '999', 'Enter at least ₹1,000.'],
  ['rentPaise', '5,00,001', 'Enter at most ₹5,00,000.'],
  ['rentPaise', '20000.50', 'Use whole rupees.'],
  ['rentPaise', '20-25k', 'Enter one amount, not a range.'],
  ['depositPaise', '240001', "Enter at most ₹2,40,000, which is 12 months' rent."],
  ['tokenPaise', '499', 'Enter at least ₹500.'],
  ['tokenPaise', '20001', "Enter at most ₹20,000, which is one month's rent."],
  ['title', ' Flat ', 'Use at least 5 characters.'],
  [
    'description',
    'Call +91 98765 43210',
    'Remove the phone number. Tenants get it once they book.',
  ],
  ['areaSqft', '19', 'Enter 20 to 50,000.'],
  ['areaSqft', '1100.5', 'Enter a whole number.'],
])('rejects %s as %j', (name, text, expectedMessage) => {
  expect(getErrors({ [name]: text })[name]).toBe(expectedMessage);
});

it('rejects a pin outside the city', () => {
  expect(getErrors({ lat: 18.52, lng: 73.86 }).lat).toBe(
    'This pin is outside Bengaluru. Move it, or choose another city.'
  );
});

it.each<[TextFieldName, string, number]>([
  ['areaSqft', '1,200 sq ft', 1200],
  ['areaSqft', '१२००', 1200],
  ['floor', 'Ground', 0],
  ['floor', '3rd floor', 3],
  ['floor', '-1', -1],
])('reads %s from %j', (name, text, expectedValue) => {
  expect(parseFormValues({ ...EMPTY_FORM_VALUES, [name]: text })[name]).toBe(expectedValue);
});
