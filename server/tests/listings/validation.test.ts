import { describe, expect, it } from 'vitest';
import { createCity } from '../support/factories/cities.js';
import { createDraft, createOwnedListing } from '../support/factories/ownedListings.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const PHONE_MESSAGE = 'Remove the phone number. Tenants get it once they book.';
const PG_FIELDS = { type: 'pg', pgOccupants: 'women', pgBedsPerRoom: 2 } as const;

function createRules(ruleCount: number) {
  return Array.from({ length: ruleCount }, (_, index) => `Rule ${index}`);
}

/** The listing's rent is ₹20,000, and today is 8 January 2027. */
const BOUNDARIES = [
  { field: 'rentPaise', limit: 'minimum', valid: 1_000_00, invalid: 999_00 },
  { field: 'rentPaise', limit: 'maximum', valid: 5_00_000_00, invalid: 5_00_001_00 },
  { field: 'rentPaise', limit: 'precision', valid: 20_001_00, invalid: 20_000_50 },
  { field: 'depositPaise', limit: 'minimum', valid: 0, invalid: -1_00 },
  { field: 'depositPaise', limit: 'maximum', valid: 2_40_000_00, invalid: 2_40_001_00 },
  { field: 'tokenPaise', limit: 'minimum', valid: 500_00, invalid: 499_00 },
  { field: 'tokenPaise', limit: 'maximum', valid: 20_000_00, invalid: 20_001_00 },
  { field: 'maintenancePaise', limit: 'minimum', valid: 0, invalid: -1_00 },
  { field: 'maintenancePaise', limit: 'maximum', valid: 1_00_000_00, invalid: 1_00_001_00 },
  { field: 'bhk', limit: 'minimum', valid: 0, invalid: -1 },
  { field: 'bhk', limit: 'maximum', valid: 5, invalid: 6 },
  { field: 'title', limit: 'minimum', valid: 'Villa', invalid: ' Flat ' },
  { field: 'title', limit: 'maximum', valid: 'a'.repeat(100), invalid: 'a'.repeat(101) },
  { field: 'description', limit: 'maximum', valid: 'a'.repeat(2000), invalid: 'a'.repeat(2001) },
  { field: 'address', limit: 'minimum', valid: 'B-204', invalid: 'B204' },
  { field: 'address', limit: 'maximum', valid: 'a'.repeat(300), invalid: 'a'.repeat(301) },
  { field: 'locality', limit: 'minimum', valid: 'GK', invalid: 'G' },
  { field: 'locality', limit: 'maximum', valid: 'a'.repeat(80), invalid: 'a'.repeat(81) },
  { field: 'areaSqft', limit: 'minimum', valid: 20, invalid: 19 },
  { field: 'areaSqft', limit: 'maximum', valid: 50_000, invalid: 50_001 },
  { field: 'bathroomCount', limit: 'minimum', valid: 1, invalid: 0 },
  { field: 'bathroomCount', limit: 'maximum', valid: 10, invalid: 11 },
  { field: 'floor', limit: 'minimum', valid: -2, invalid: -3 },
  { field: 'floor', limit: 'maximum', valid: 150, invalid: 151 },
  { field: 'pgBedsPerRoom', limit: 'minimum', valid: 1, invalid: 0 },
  { field: 'pgBedsPerRoom', limit: 'maximum', valid: 12, invalid: 13 },
  { field: 'houseRules', limit: 'count', valid: createRules(15), invalid: createRules(16) },
  { field: 'houseRules', limit: 'length', valid: ['a'.repeat(150)], invalid: ['a'.repeat(151)] },
  { field: 'availableFrom', limit: 'maximum', valid: '2028-01-08', invalid: '2028-01-09' },
  { field: 'lat', limit: 'city radius', valid: 13.286, invalid: 13.287 },
];

describe.each(BOUNDARIES)('$field at its $limit', ({ field, valid, invalid }) => {
  const fields = { ...PG_FIELDS, depositPaise: 1_000_00, tokenPaise: 1_000_00, lng: 77.5946 };

  it('stores the last valid value', async () => {
    const { editListing } = await createOwnedListing(fields);

    const response = await editListing({ [field]: valid });

    expect(response.body).toMatchObject({ [field]: valid });
  });

  it('rejects the first invalid value', async () => {
    const { editListing } = await createOwnedListing(fields);

    const response = await editListing({ [field]: invalid });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([expect.stringContaining(field)]);
  });
});

it('checks the stored deposit and token against a lowered rent', async () => {
  const { editListing } = await createOwnedListing();

  const response = await editListing({ rentPaise: 4_000_00 });

  expect(response.body.fieldErrors).toEqual({
    depositPaise: "The deposit can be at most 12 months' rent, ₹48,000.",
    tokenPaise: "The token can be at most one month's rent, ₹4,000.",
  });
});

it('refuses to empty a required field of a submitted listing', async () => {
  const { editListing } = await createOwnedListing();

  const response = await editListing({ address: null });

  expect(response.body.fieldErrors).toEqual({ address: 'Enter the full address.' });
});

describe('phone numbers', () => {
  it.each([
    ['title', { title: 'Flat, call 98765 43210' }],
    ['description', { description: 'Call 9 8 7 6 5 4 3 2 1 0' }],
    ['locality', { locality: 'HSR 9876543210' }],
    ['houseRules.1', { houseRules: ['No smoking', 'Ring +91 98765-43210 first'] }],
  ])('rejects one in %s', async (fieldPath, changes) => {
    const { editListing } = await createOwnedListing();

    const response = await editListing(changes);

    expect(response.body.fieldErrors).toEqual({ [fieldPath]: PHONE_MESSAGE });
  });

  it('accepts one in the address, which is not public', async () => {
    const { editListing } = await createOwnedListing();

    const response = await editListing({ address: '302, Kaveri (watchman 9876543210)' });

    expect(response.status).toBe(200);
  });
});

describe('location', () => {
  it('rejects a city that does not contain the stored pin', async () => {
    const { editListing } = await createOwnedListing();
    const pune = await createCity({ name: 'Pune', lat: 18.52, lng: 73.86 });

    const response = await editListing({ cityId: pune.id });

    expect(response.body.fieldErrors).toEqual({
      lat: 'This pin is outside Pune. Move it, or choose another city.',
    });
  });

  it('rejects an inactive city', async () => {
    const { editListing } = await createDraft();
    const city = await createCity({ name: 'Mysuru', active: false });

    const response = await editListing({ cityId: city.id });

    expect(response.body.fieldErrors).toEqual({ cityId: 'Chaabi is not available in this city.' });
  });

  it('rejects a pin without a city', async () => {
    const { editListing } = await createDraft();

    const response = await editListing({ lat: 12.9, lng: 77.6 });

    expect(response.body.fieldErrors).toEqual({
      cityId: 'Choose the city before you place the pin.',
    });
  });

  it('rejects a latitude without a longitude', async () => {
    const { editListing } = await createDraft();

    const response = await editListing({ cityId: (await createCity()).id, lat: 12.9 });

    expect(response.body.fieldErrors).toEqual({ lat: 'A pin needs a latitude and a longitude.' });
  });
});

describe('PG fields', () => {
  it('requires them when a submitted listing becomes a PG', async () => {
    const { editListing } = await createOwnedListing();

    const response = await editListing({ type: 'pg' });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['pgOccupants', 'pgBedsPerRoom']);
  });

  it('clears them when a PG becomes a flat', async () => {
    const { editListing } = await createOwnedListing(PG_FIELDS);

    const response = await editListing({ type: 'flat' });

    expect(response.body).toMatchObject({ pgOccupants: null, pgBedsPerRoom: null });
  });
});
