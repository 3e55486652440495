import { subHours } from 'date-fns/subHours';
import type { CompletePropertyRow } from '../../src/db/tables/properties.js';
import { addDaysToDate, toBusinessDate } from '../../src/domain/dates.js';
import { DEFAULT_ROLES } from '../../src/domain/users.js';
import { updateProperty } from '../../src/repositories/properties.js';
import { approveListing, rejectListing } from '../../src/services/admin/listingDecisions.js';
import { seedAccount, toCaller } from './accounts.js';
import { seedListing, type ListingValues } from './listings.js';
import type { Seed } from './seed.js';

const PG_OWNER = {
  email: 'lakshmi@example.com',
  name: 'Lakshmi Narayan',
  phone: '+919845012345',
  roles: DEFAULT_ROLES,
};

function seedSubmission(
  seed: Seed,
  ageHours: number,
  fields: Partial<ListingValues>
): Promise<CompletePropertyRow> {
  const now = seed.context.clock.now();
  const submittedAt = subHours(now, ageHours);
  const availableFrom = addDaysToDate(toBusinessDate(now), 7);
  return seedListing(seed, {
    status: 'pending',
    submittedAt,
    createdAt: submittedAt,
    availableFrom,
    ...fields,
  });
}

async function seedFirstSubmissions(seed: Seed): Promise<void> {
  await seedSubmission(seed, 18, {
    title: 'Bright 2 BHK near ITPL',
    furnishing: 'full',
    address: 'B-704, Palm Court, ECC Road',
    locality: 'Whitefield',
    lat: 12.9789,
    lng: 77.7402,
    rentPaise: 28_000_00,
    depositPaise: 1_12_000_00,
    tokenPaise: 7_000_00,
    maintenancePaise: 2_500_00,
  });
  await seedSubmission(seed, 11, {
    ownerId: (await seedAccount(seed.context, PG_OWNER)).id,
    type: 'pg',
    bhk: 0,
    pgOccupants: 'women',
    pgBedsPerRoom: 2,
    areaSqft: null,
    bathroomCount: 1,
    furnishing: 'full',
    title: 'PG room with home-cooked meals',
    address: '41, 16th Main, 2nd Stage',
    locality: 'BTM Layout',
    lat: 12.9139,
    lng: 77.6103,
    rentPaise: 9_500_00,
    depositPaise: 19_000_00,
    tokenPaise: 2_000_00,
    maintenancePaise: 0,
    amenities: ['meals', 'wifi', 'housekeeping', 'geyser'],
  });
}

async function seedResubmission(seed: Seed): Promise<void> {
  const { db, clock } = seed.context;
  const { id, version } = await seedSubmission(seed, 96, {
    title: 'Corner 2 BHK by the lake',
    address: '12, Lakeview Apartments, Kensington Road',
    locality: 'Ulsoor',
    lat: 12.9817,
    lng: 77.6229,
  });
  await approveListing(seed.context, toCaller(seed.accounts.admin), id, { version });
  await updateProperty(db, id, {
    status: 'pending',
    version: version + 1,
    submittedAt: subHours(clock.now(), 2),
    rentPaise: 26_000_00,
    depositPaise: 80_000_00,
  });
}

async function seedRejection(seed: Seed): Promise<void> {
  const { id, version } = await seedSubmission(seed, 40, {
    bhk: 0,
    areaSqft: 420,
    bathroomCount: 1,
    title: 'Studio off CMH Road',
    address: '7, 2nd Cross, CMH Road',
    locality: 'Indiranagar',
    rentPaise: 15_000_00,
    depositPaise: 45_000_00,
  });
  await rejectListing(seed.context, toCaller(seed.accounts.admin), id, {
    version,
    reason: 'The address and map pin don’t match.',
  });
}

/** Fills the verification queue, and gives the `owner` account a listing in each unpublished status. */
export async function seedVerification(seed: Seed): Promise<void> {
  await seedFirstSubmissions(seed);
  await seedResubmission(seed);
  await seedRejection(seed);
  await seedListing(seed, {
    status: 'draft',
    title: '2 BHK in JP Nagar',
    address: '58, 15th Cross, 6th Phase',
    locality: 'JP Nagar',
    lat: 12.9063,
    lng: 77.5857,
    photoNames: [],
    rentPaise: null,
    depositPaise: null,
    tokenPaise: null,
    availableFrom: null,
    createdAt: subHours(seed.context.clock.now(), 50),
  });
  await seedSubmission(seed, 24 * 400, {
    status: 'archived',
    title: 'Terrace flat near the market',
    address: '23, 8th Cross, Sampige Road',
    locality: 'Malleshwaram',
    lat: 13.0003,
    lng: 77.5712,
  });
}
