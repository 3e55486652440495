import type { Amenity, Furnishing, PgOccupants } from '../../src/domain/listings.js';
import type { HomeLayout } from './listingPhotos.js';
import type { ListingValues } from './listings.js';
import type { Random } from './random.js';

type ListingContent = Pick<
  ListingValues,
  | 'title'
  | 'description'
  | 'amenities'
  | 'houseRules'
  | 'areaSqft'
  | 'bathroomCount'
  | 'floor'
  | 'pgOccupants'
  | 'pgBedsPerRoom'
>;

const ADJECTIVES = [
  'Airy',
  'Bright',
  'Modern',
  'Peaceful',
  'Breezy',
  'Elegant',
  'Well-kept',
  'Renovated',
  'East-facing',
];

/** The end of a title, and the amenity that it implies. */
const HIGHLIGHTS: [phrase: string, amenity: Amenity][] = [
  ['with a green view', 'balcony'],
  ['with covered parking', 'parking'],
  ['in a gated society', 'security'],
  ['on a quiet street', 'water_24x7'],
  ['near the park', 'play_area'],
  ['with power backup', 'power_backup'],
];

const FURNISHING_DESCRIPTIONS: Record<Furnishing, string> = {
  unfurnished:
    'It is freshly painted and ready for your own furniture, with fans and lights fitted.',
  semi: 'Wardrobes, a modular kitchen, fans and lights are fitted. Loose furniture in the photos can stay on request.',
  full: 'It comes with all the furniture and appliances in the photos, so you can move in with a suitcase.',
};

const FURNISHING_AMENITIES: Record<Furnishing, Amenity[]> = {
  unfurnished: [],
  semi: ['geyser'],
  full: ['wifi', 'air_conditioning', 'geyser', 'washing_machine', 'fridge'],
};

const NEIGHBOURHOOD_DESCRIPTIONS = [
  'Groceries, a pharmacy and the bus stop are within a five-minute walk.',
  'The street is residential and well lit, with a park at the corner.',
  'Schools, clinics and plenty of places to eat are close by.',
  'Autos are easy to find, and a vegetable market sets up every morning.',
];

const HOUSE_AMENITIES: Amenity[] = [
  'parking',
  'power_backup',
  'water_24x7',
  'balcony',
  'pet_friendly',
];
const FLAT_AMENITIES: Amenity[] = [
  ...HOUSE_AMENITIES,
  'gym',
  'security',
  'piped_gas',
  'swimming_pool',
];
const PG_AMENITIES: Amenity[] = [
  'power_backup',
  'water_24x7',
  'security',
  'geyser',
  'washing_machine',
];

const HOUSE_RULES = [
  'No smoking indoors',
  'Quiet hours after 10 PM',
  'Separate wet and dry waste',
  'Ask before drilling or painting',
  'No commercial use',
];
const PG_RULES = [
  'Gate closes at 11 PM',
  'No smoking or alcohol',
  'Visitors in common areas only',
  'Quiet hours after 10 PM',
];

const PG_NAMES: Record<PgOccupants, string> = {
  women: 'PG for women',
  men: 'PG for men',
  anyone: 'co-living PG',
};

function describeLocation(random: Random, landmark: string): string {
  return `About ${random.getInteger(5, 12)} minutes from ${landmark}. ${random.pickItem(NEIGHBOURHOOD_DESCRIPTIONS)}`;
}

export function generatePgContent(
  random: Random,
  pgOccupants: PgOccupants,
  landmark: string
): ListingContent {
  return {
    title: `${random.pickItem(ADJECTIVES)} ${PG_NAMES[pgOccupants]} with ${random.pickItem(['meals', 'Wi-Fi', 'study desks'])}`,
    description: `One bed in a shared room, with your own desk and cupboard. Breakfast, dinner and daily cleaning are part of the rent.\n\n${describeLocation(random, landmark)}`,
    amenities: ['wifi', 'meals', 'housekeeping', ...random.pickItems(PG_AMENITIES, 3)],
    houseRules: random.pickItems(PG_RULES, 3),
    bathroomCount: 1,
    floor: random.getInteger(1, 3),
    pgOccupants,
    pgBedsPerRoom: random.pickItem([2, 2, 3]),
  };
}

export function generateHomeContent(
  random: Random,
  { type, bhk, furnishing }: HomeLayout,
  landmark: string
): ListingContent {
  const isHouse = type === 'house';
  const size = bhk === 0 ? 'studio' : `${bhk} BHK`;
  const homeName = isHouse ? `${size} house` : size;
  const [highlight, highlightedAmenity] = random.pickItem(HIGHLIGHTS);
  const buildingAmenities: Amenity[] = isHouse
    ? random.pickItems(HOUSE_AMENITIES, 3)
    : ['lift', ...random.pickItems(FLAT_AMENITIES, random.getInteger(3, 6))];

  return {
    title: `${random.pickItem(ADJECTIVES)} ${homeName} ${highlight}`,
    description: `A ${homeName} ${highlight}. Every room gets daylight. ${FURNISHING_DESCRIPTIONS[furnishing]}\n\n${describeLocation(random, landmark)}`,
    amenities: [
      ...new Set([...buildingAmenities, highlightedAmenity, ...FURNISHING_AMENITIES[furnishing]]),
    ],
    houseRules: random.pickItems(HOUSE_RULES, random.getInteger(2, 4)),
    areaSqft: 300 + bhk * 360 + random.getInteger(0, 15) * 10,
    bathroomCount: Math.min(Math.max(bhk, 1), 4),
    floor: isHouse ? 0 : random.getInteger(1, 4),
  };
}
