import {
  AMENITIES,
  FURNISHINGS,
  MAX_BHK,
  PROPERTY_TYPES,
  type Amenity,
  type Furnishing,
  type PropertyType,
} from '../listings.js';
import type { SearchFilters } from './filters.js';
import { defineRule, type PhraseRule } from './phraseRules.js';

const BHK = String.raw`[ -]?(?:b\.? ?h\.? ?k\.?s?|bkh|bed ?rooms?|beds?|br)`;
const BHK_COUNT = `[1-${MAX_BHK}]`;
const SHARING = '[ -]?(?:sharing|share|seater|occupancy)';
const FURNISHED = '(?:furnish[a-z]*|furnised|furniture)';
const LIST_SEPARATOR = ' ?(?:,|/|&|or|and) ?';

const SHARING_COUNTS: Record<string, number> = { single: 1, double: 2, twin: 2, triple: 3 };
const SHARING_COUNT = `(?:[1-6]|${Object.keys(SHARING_COUNTS).join('|')})`;

const TYPE_PHRASES: Record<PropertyType, string> = {
  flat: 'flats?|app?artments?|apts?',
  house: '(?:independent )?(?:houses?|villas?|bungalows?)|independent|kothi',
  pg: String.raw`p\.?g\.?s?|paying guests?|hostels?|co[ -]?living`,
};

const FURNISHING_PHRASES: Record<Furnishing, string> = {
  unfurnished: `(?:un|non|not|no|without)[ -]?${FURNISHED}`,
  semi: `(?:semi|partly|partially)[ -]?${FURNISHED}|semi`,
  full: `(?:(?:fully|full)[ -]?)?${FURNISHED}`,
};

const AMENITY_PHRASES: Record<Amenity, string> = {
  lift: 'lifts?|elevator',
  parking: '(?:(?:car|bike|covered) )?parking',
  power_backup: '(?:power )?back[ -]?up|generator|inverter',
  wifi: 'wi[ -]?fi|internet',
  water_24x7: '24(?:[x×*/-]7| ?hours?| ?hrs?) water(?: supply)?',
  gym: 'gym',
  security: 'security(?! (?:deposit|amount|money))|gated(?: community| society)?',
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

/** The pattern of "no lift", "dont want a pg" and "food not required", for the pattern `phrase`. */
function negatePhrase(phrase: string): string {
  const prefix = '(?:non|no|not|without|except|(?:dont|do not) (?:want|need))[ -]?(?:an? )?';
  const suffix = '(?:not (?:required|needed|allowed)|nahin?)';
  return `${prefix}(?:${phrase})(?: or (?:${phrase}))*|(?:${phrase}) ${suffix}`;
}

function toBhkRange(first: number, last: number): SearchFilters {
  const lowest = Math.min(first, last);
  return { bhk: Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => lowest + index) };
}

const BHK_RULES = [
  defineRule(
    String.raw`(?:1[ -]?)?r\.?k|studio(?: apartment| flat)?s?|(?:1|single) room(?: kitchen| set)?`,
    { bhk: [0] }
  ),
  defineRule(`(${BHK_COUNT})(?:${BHK})? ?(?:-|to) ?(${BHK_COUNT})${BHK}`, ([first, last]) =>
    toBhkRange(Number(first), Number(last))
  ),
  ...[
    String.raw`(${BHK_COUNT}) ?\+${BHK}`,
    String.raw`(${BHK_COUNT})${BHK}(?:\+| (?:or|and|&) (?:more|above|bigger)(?! ?(?:than|₹|rs|\d)))`,
    `(?:min(?:imum)?|at ?least) (${BHK_COUNT})${BHK}`,
  ].map((source) => defineRule(source, ([first]) => toBhkRange(Number(first), MAX_BHK))),
  defineRule(`up ?to (${BHK_COUNT})${BHK}`, ([last]) => toBhkRange(1, Number(last))),
  defineRule(
    String.raw`(${BHK_COUNT}(?:${LIST_SEPARATOR}${BHK_COUNT})*)(?:\.5)?${BHK}`,
    ([counts = '']) => ({ bhk: counts.split(/\D+/).map(Number) })
  ),
  defineRule('single bed ?room', { bhk: [1] }),
  defineRule('double bed ?room', { bhk: [2] }),
];

const PG_RULES = [
  defineRule(
    `(${SHARING_COUNT}(?:${LIST_SEPARATOR}${SHARING_COUNT})*)(?: beds?)?${SHARING}`,
    ([counts = '']) => ({
      pgBedsPerRoom: counts
        .match(new RegExp(SHARING_COUNT, 'g'))
        ?.map((count) => SHARING_COUNTS[count] ?? Number(count)),
    })
  ),
  defineRule('private room|(?:no|non|without)[ -]?sharing', { pgBedsPerRoom: [1] }),
  defineRule('(?:for [1-9] )?(?:ladies|lady|girls?|wom[ae]ns?|females?)', {
    pgOccupants: ['women'],
  }),
  defineRule('(?:for [1-9] )?(?:gents?|boys?|mens?|males?)', { pgOccupants: ['men'] }),
  defineRule('co[ -]?ed|unisex', { pgOccupants: ['anyone'] }),
];

const AMENITY_RULES = [
  // There is no filter for the absence of an amenity, and "non AC" must not ask for one.
  defineRule(`ac(?:${LIST_SEPARATOR}| )non[ -]?ac`, {}),
  defineRule(negatePhrase(Object.values(AMENITY_PHRASES).join('|')), {}),
  ...AMENITIES.map((amenity) =>
    defineRule(`(?:with [1-4] )?(?:${AMENITY_PHRASES[amenity]})`, { amenities: [amenity] })
  ),
];

const FURNISHING_RULES = FURNISHINGS.flatMap((furnishing) => [
  defineRule(negatePhrase(FURNISHING_PHRASES[furnishing]), {
    furnishing: FURNISHINGS.filter((other) => other !== furnishing),
  }),
  defineRule(FURNISHING_PHRASES[furnishing], { furnishing: [furnishing] }),
]);

const TYPE_RULES = [
  defineRule(negatePhrase(Object.values(TYPE_PHRASES).join('|')), {}),
  ...PROPERTY_TYPES.map((type) => defineRule(TYPE_PHRASES[type], { type: [type] })),
];

const SORT_RULES = [
  defineRule('cheap(?:est)?|affordable|low(?:est)? (?:budget|rent|price|cost)', {
    sort: 'rent_asc',
  }),
  defineRule('(?:near|around|close to) me|near ?by|nearest', { sort: 'distance' }),
];

/** There is no filter for the floor, and as `q` it would hide the homes whose title omits it. */
const FLOOR_RULE = defineRule(
  '(?:not? (?:on )?)?(?:ground|first|second|top|high(?:er)?|low(?:er)?) floor',
  {}
);

/** Order matters: a longer phrase goes before one that it contains. */
export const HOME_RULES: PhraseRule[] = [
  ...PG_RULES,
  ...BHK_RULES,
  ...AMENITY_RULES,
  ...FURNISHING_RULES,
  ...TYPE_RULES,
  ...SORT_RULES,
  FLOOR_RULE,
];
