import type { UserRow } from '../../src/db/tables/users.js';
import { toBusinessDate } from '../../src/domain/dates.js';
import { DEFAULT_ROLES } from '../../src/domain/users.js';
import { seedAccount, toExampleEmail } from './accounts.js';
import { CITY_NAMES } from './cities.js';
import { generateListings } from './listingGenerator.js';
import { insertListings, seedListing } from './listings.js';
import { SUNLIT_FLAT_COVER } from './photoFiles.js';
import { createStableId } from './random.js';
import type { Seed } from './seed.js';

const BENGALURU_LISTING_COUNT = 114;
const OTHER_CITY_LISTING_COUNT = 12;

const OWNER_NAMES = [
  'Arvind Kulkarni',
  'Farah Siddiqui',
  'Harpreet Singh',
  'Joseph Mathew',
  'Lakshmi Narayan',
  'Nandini Reddy',
  'Rakesh Agarwal',
  'Sharmila Bose',
  'Tanvi Deshpande',
  'Venkat Subramanian',
];

function seedOwners({ context }: Seed): Promise<UserRow[]> {
  return Promise.all(
    OWNER_NAMES.map((name, index) =>
      seedAccount(context, {
        name,
        email: toExampleEmail(name),
        phone: `+91${9_876_500_100 + index}`,
        roles: DEFAULT_ROLES,
      })
    )
  );
}

/** The newest listing in Bengaluru. The end-to-end tests book it, so no seed step does. */
async function seedSunlitFlat(seed: Seed): Promise<void> {
  const now = seed.context.clock.now();
  await seedListing(seed, {
    id: createStableId('Sunlit flat'),
    title: 'Sunlit 2 BHK with balcony',
    description:
      'A corner flat on the third floor, with morning sun in the living room and a balcony that looks over the trees. It comes with a sofa, a dining table, two queen beds and a modular kitchen.\n\nThe cafés of 27th Main are a five-minute walk away, and Agara Lake and Outer Ring Road are close by.',
    furnishing: 'full',
    areaSqft: 1150,
    floor: 3,
    address: '302, Kaveri Residency, 24th Main',
    locality: 'HSR Layout, Sector 2',
    lat: 12.9116,
    lng: 77.6474,
    rentPaise: 20_000_00,
    depositPaise: 60_000_00,
    tokenPaise: 5_000_00,
    maintenancePaise: 1_500_00,
    amenities: ['lift', 'parking', 'power_backup', 'wifi', 'water_24x7', 'security', 'balcony'],
    houseRules: [
      'No smoking indoors',
      'Quiet hours after 10 PM',
      'Ask before drilling or painting',
    ],
    availableFrom: toBusinessDate(now),
    photoNames: [
      SUNLIT_FLAT_COVER,
      'bedroom-02',
      'bedroom-01',
      'kitchen-03',
      'living-room-08',
      'exterior-01',
    ],
    createdAt: now,
  });
}

async function seedOtherOwnerAccountListings(seed: Seed): Promise<void> {
  await seedListing(seed, {
    title: 'Airy 1 BHK near the lake',
    bhk: 1,
    areaSqft: 680,
    bathroomCount: 1,
    address: '201, Lakeview Court, 14th Main',
    locality: 'HSR Layout, Sector 4',
    lat: 12.9146,
    lng: 77.6402,
    rentPaise: 16_500_00,
    depositPaise: 50_000_00,
    tokenPaise: 3_000_00,
    maintenancePaise: 1_000_00,
    photoNames: ['living-room-04', 'bedroom-04', 'kitchen-02', 'exterior-01'],
  });
  await seedListing(seed, {
    title: 'Garden house with a roof terrace',
    type: 'house',
    bhk: 5,
    areaSqft: 3200,
    bathroomCount: 4,
    floor: 0,
    address: '48, 11th Main',
    locality: 'Jayanagar, 4th Block',
    lat: 12.9262,
    lng: 77.5861,
    rentPaise: 1_10_000_00,
    depositPaise: 5_50_000_00,
    tokenPaise: 25_000_00,
    maintenancePaise: 0,
    amenities: ['parking', 'power_backup', 'water_24x7', 'balcony', 'pet_friendly'],
    photoNames: ['exterior-02', 'living-room-07', 'bedroom-03', 'bedroom-06', 'kitchen-01'],
  });
}

/** The verified listings of every city. */
export async function seedCatalog(seed: Seed): Promise<void> {
  const owners = await seedOwners(seed);
  const listings = CITY_NAMES.flatMap((cityName) => {
    const count = cityName === 'Bengaluru' ? BENGALURU_LISTING_COUNT : OTHER_CITY_LISTING_COUNT;
    return generateListings(seed, cityName, owners, count);
  });

  await insertListings(seed, listings);
  await seedOtherOwnerAccountListings(seed);
  await seedSunlitFlat(seed);
}
