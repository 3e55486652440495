import { AMENITIES, MAX_BHK, type Amenity } from '../listings.js';
import type { SearchFilters } from './filters.js';
import { defineRule, type PhraseRule } from './phraseRules.js';

const BHK = String.raw`[ -]?(?:b\.? ?h\.? ?k\.?s?|bkh|bed ?rooms?|beds?|br)`;
const BHK_COUNT = `[1-${MAX_BHK}]`;
const SHARING = '[ -]?(?:sharing|share|seater|occupancy)';
const FURNISHED = '(?:furnished|furnish|furnishd|furnised|furnishing|furniture)';

const AMENITY_PHRASES: Record<Amenity, string> = {
  lift: 'lifts?|elevator',
  parking: '(?:(?:car|bike|covered) )?parking',
  power_backup: '(?:power )?back[ -]?up|generator|inverter',
  wifi: 'wi[ -]?fi|internet',
  water_24x7: '24(?:[x×*/-]7| ?hours?| ?hrs?) water(?: supply)?',
  gym: 'gym',
  security: 'security(?! deposit)|gated(?: community| society)?',
  air_conditioning: String.raw`a[/.]?c|air[ -]?condition(?:ing|ed|er)`,
  balcony: 'balcony|balconies',
  geyser: 'geyser|hot water',
  washing_machine: 'washing machine',
  fridge: 'fridge|refrigerator',
  piped_gas: 'piped gas|gas pipeline',
  swimming_pool: '(?:swimming )?pool',
  play_area: 'play ?(?:area|ground)',
  pet_friendly: '(?:pets?|dogs?)(?:[ -]friendly| allowed)?',
  meals: 'meals?|food',
  housekeeping: 'house ?keeping',
};

function toBhkRange(first: number, last: number): SearchFilters {
  const lowest = Math.min(first, last);
  return { bhk: Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => lowest + index) };
}

const BHK_RULES = [
  defineRule(
    String.raw`(?:1[ -]?)?r\.?k|studio(?: apartment| flat)?s?|(?:1|single) room(?: kitchen| set)?`,
    { bhk: [0] }
  ),
  defineRule(`(${BHK_COUNT}) ?(?:-|to) ?(${BHK_COUNT})${BHK}`, ([first, last]) =>
    toBhkRange(Number(first), Number(last))
  ),
  defineRule(String.raw`(${BHK_COUNT}) ?\+${BHK}`, ([first]) => toBhkRange(Number(first), MAX_BHK)),
  defineRule(
    String.raw`(${BHK_COUNT}(?: ?(?:,|/|&|or|and) ?${BHK_COUNT})*)(?:\.5)?${BHK}`,
    ([counts = '']) => ({
      bhk: counts.split(/\D+/).map(Number),
    })
  ),
];

const PG_RULES = [
  defineRule(`([1-6])(?: beds?)?${SHARING}`, ([count]) => ({ pgBedsPerRoom: [Number(count)] })),
  defineRule(`single${SHARING}|private room`, { pgBedsPerRoom: [1] }),
  defineRule(`(?:double|twin)${SHARING}`, { pgBedsPerRoom: [2] }),
  defineRule(`triple${SHARING}`, { pgBedsPerRoom: [3] }),
  defineRule('ladies|lady|girls?|wom[ae]ns?|females?', { pgOccupants: ['women'] }),
  defineRule('gents?|boys?|mens?|males?', { pgOccupants: ['men'] }),
  defineRule('co[ -]?living|co[ -]?ed|unisex', { pgOccupants: ['anyone'] }),
];

const AMENITY_RULES = [
  // There is no filter for the absence of an amenity, and "non AC" must not ask for one.
  defineRule(`(?:non|no|without)[ -]?(?:${Object.values(AMENITY_PHRASES).join('|')})`, {}),
  ...AMENITIES.map((amenity) => defineRule(AMENITY_PHRASES[amenity], { amenities: [amenity] })),
];

const FURNISHING_RULES = [
  defineRule(`(?:un|non|not|no|without)[ -]?${FURNISHED}`, { furnishing: ['unfurnished'] }),
  defineRule(`(?:semi|partly|partially)[ -]?${FURNISHED}|semi`, { furnishing: ['semi'] }),
  defineRule(`(?:(?:fully|full)[ -]?)?${FURNISHED}`, { furnishing: ['full'] }),
];

const TYPE_RULES = [
  defineRule('flats?|app?artments?|apts?', { type: ['flat'] }),
  defineRule('(?:independent )?(?:houses?|villas?|bungalows?)|independent|kothi', {
    type: ['house'],
  }),
  defineRule(String.raw`p\.?g\.?s?|paying guests?|hostels?`, { type: ['pg'] }),
];

const SORT_RULES = [
  defineRule('cheap(?:est)?|affordable|low(?:est)? (?:budget|rent|price|cost)', {
    sort: 'rent_asc',
  }),
  defineRule('(?:near|around|close to) me|near ?by|nearest', { sort: 'distance' }),
];

/** Order matters: a longer phrase goes before one that it contains. */
export const HOME_RULES: PhraseRule[] = [
  ...PG_RULES,
  ...BHK_RULES,
  ...AMENITY_RULES,
  ...FURNISHING_RULES,
  ...TYPE_RULES,
  ...SORT_RULES,
];
