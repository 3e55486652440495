import { subHours } from 'date-fns/subHours';
import type { UserRow } from '../../src/db/tables/users.js';
import { addDaysToDate, toBusinessDate } from '../../src/domain/dates.js';
import type { Furnishing, PgOccupants, PropertyType } from '../../src/domain/listings.js';
import { toPaise } from '../../src/domain/money.js';
import { CITY_NAMES, type CityName } from './cities.js';
import { generateHomeContent, generatePgContent } from './listingContent.js';
import { selectPhotos, type HomeLayout } from './listingPhotos.js';
import type { ListingValues } from './listings.js';
import { LOCALITIES } from './localities.js';
import { createRandom, createStableId, getCyclicItem, type Random } from './random.js';
import type { Seed } from './seed.js';

/** The length shares no factor with a city's locality count, so each locality gets a mix. */
export const LAYOUTS: (HomeLayout & { pgOccupants?: PgOccupants })[] = [
  { type: 'flat', bhk: 2, furnishing: 'semi' },
  { type: 'flat', bhk: 1, furnishing: 'full' },
  { type: 'house', bhk: 3, furnishing: 'semi' },
  { type: 'flat', bhk: 0, furnishing: 'full' },
  { type: 'pg', bhk: 0, furnishing: 'full', pgOccupants: 'men' },
  { type: 'flat', bhk: 3, furnishing: 'full' },
  { type: 'flat', bhk: 2, furnishing: 'full' },
  { type: 'flat', bhk: 2, furnishing: 'unfurnished' },
  { type: 'house', bhk: 2, furnishing: 'semi' },
  { type: 'flat', bhk: 1, furnishing: 'semi' },
  { type: 'flat', bhk: 2, furnishing: 'semi' },
  { type: 'pg', bhk: 0, furnishing: 'full', pgOccupants: 'women' },
  { type: 'house', bhk: 4, furnishing: 'full' },
  { type: 'flat', bhk: 3, furnishing: 'semi' },
  { type: 'house', bhk: 1, furnishing: 'unfurnished' },
  { type: 'pg', bhk: 0, furnishing: 'full', pgOccupants: 'anyone' },
  { type: 'flat', bhk: 2, furnishing: 'semi' },
  { type: 'pg', bhk: 0, furnishing: 'full', pgOccupants: 'women' },
  { type: 'flat', bhk: 2, furnishing: 'full' },
];

const TYPE_RENT_FACTORS: Record<PropertyType, number> = { flat: 1, house: 1.1, pg: 0.8 };
const FURNISHING_RENT_FACTORS: Record<Furnishing, number> = {
  unfurnished: 0.85,
  semi: 1,
  full: 1.12,
};

const BUILDING_NAMES = [
  'Ashoka',
  'Gulmohar',
  'Lakeview',
  'Nandi',
  'Palm Grove',
  'Shanti',
  'Silver Oak',
];
const BUILDING_SUFFIXES = ['Residency', 'Enclave', 'Nivas', 'Court'];

const HOURS_BETWEEN_LISTINGS = 7;

function roundToPaise(rupees: number, stepRupees: number): number {
  return toPaise(Math.round(rupees / stepRupees) * stepRupees);
}

export function generateAmounts(
  random: Random,
  { type, bhk, furnishing }: HomeLayout,
  typicalRent: number
): Pick<ListingValues, 'rentPaise' | 'depositPaise' | 'tokenPaise' | 'maintenancePaise'> {
  const sizeFactor = 0.4 + 0.3 * bhk;
  const variation = random.getInteger(88, 112) / 100;
  const rent =
    typicalRent *
    sizeFactor *
    TYPE_RENT_FACTORS[type] *
    FURNISHING_RENT_FACTORS[furnishing] *
    variation;
  const rentPaise = roundToPaise(rent, 500);

  return {
    rentPaise,
    depositPaise: rentPaise * (type === 'pg' ? 1 : random.getInteger(2, 4)),
    tokenPaise: roundToPaise(rent / 5, 1000),
    maintenancePaise: type === 'flat' ? roundToPaise(rent / 12, 500) : 0,
  };
}

/** Up to about 400 m in either direction, in degrees. */
function generateCoordinateOffset(random: Random): number {
  return random.getInteger(-35, 35) / 10_000;
}

/** PGs have few covers, so they count among themselves. Neighbours in a PG search then differ. */
function getPhotoIndex(listingIndex: number): number {
  const isPg = (index: number): boolean => getCyclicItem(LAYOUTS, index).type === 'pg';
  return isPg(listingIndex) ? [...Array(listingIndex).keys()].filter(isPg).length : listingIndex;
}

/** Returns `count` verified listings, newest first. Their content is the same on every run. */
export function generateListings(
  seed: Seed,
  cityName: CityName,
  owners: UserRow[],
  count: number
): ListingValues[] {
  const random = createRandom(CITY_NAMES.indexOf(cityName) + 1);
  const now = seed.context.clock.now();

  return Array.from({ length: count }, (_, index) => {
    const layout = getCyclicItem(LAYOUTS, index);
    const [locality, lat, lng, typicalRent, landmark] = getCyclicItem(LOCALITIES[cityName], index);
    const content = layout.pgOccupants
      ? generatePgContent(random, layout.pgOccupants, landmark)
      : generateHomeContent(random, layout, landmark);

    return {
      ...layout,
      ...content,
      ...generateAmounts(random, layout, typicalRent),
      // The id breaks ties in every sort order.
      id: createStableId(`${cityName} ${index}`),
      ownerId: random.pickItem(owners).id,
      cityId: seed.cities[cityName].id,
      address: `${random.getInteger(11, 98)}, ${random.pickItem(BUILDING_NAMES)} ${random.pickItem(BUILDING_SUFFIXES)}, ${random.getInteger(4, 19)}th Cross`,
      locality,
      lat: lat + generateCoordinateOffset(random),
      lng: lng + generateCoordinateOffset(random),
      availableFrom: addDaysToDate(toBusinessDate(now), random.pickItem([-7, -3, 0, 7, 14, 24])),
      photoNames: selectPhotos(layout, getPhotoIndex(index)),
      status: 'verified',
      createdAt: subHours(now, (index + 1) * HOURS_BETWEEN_LISTINGS),
    };
  });
}
