import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listSearchableLocalities, parseLocality } from '../../src/domain/search/localities.js';
import { parseTypedSearch } from '../../src/domain/search/typedSearch.js';
import { searchQuerySchema } from '../../src/schemas/search.js';

const LOCALITY_NAMES = [
  'HSR Layout, Sector 1',
  'HSR Layout, Sector 2',
  'BTM Layout, 2nd Stage',
  'Koramangala, 4th Block',
  'Koramangala, 5th Block',
  'Indiranagar',
  'Jayanagar',
  'JP Nagar, 7th Phase',
  'Whitefield',
  'Marathahalli',
  'Electronic City, Phase 1',
  'Sarjapur Road',
  'Andheri East',
  'Andheri West',
  'Sector 56',
  'Sector 57',
  'DLF Phase 3',
  'East of Kailash',
  'T. Nagar',
  'South Extension',
  'Lake Gardens',
];

const VOCABULARY = {
  localities: listSearchableLocalities(LOCALITY_NAMES.map(parseLocality)),
  cityNames: ['Bengaluru', 'Bangalore'],
  today: '2027-01-08',
};

function parseFilters(text: string) {
  return parseTypedSearch(text, VOCABULARY).filters;
}

describe('whole searches', () => {
  it.each([
    ['2bhk hsr under 30k', { bhk: [2], localities: ['HSR Layout'], rentMax: 30_000_00 }],
    ['1rk btm', { bhk: [0], localities: ['BTM Layout'] }],
    ['ladies pg kormangala', { type: ['pg'], pgOccupants: ['women'], localities: ['Koramangala'] }],
    [
      '3 BHK furnished 30-45k',
      { bhk: [3], furnishing: ['full'], rentMin: 30_000_00, rentMax: 45_000_00 },
    ],
    [
      "I'm looking for a 2 bedroom flat for rent in Whitefield, Bangalore",
      { bhk: [2], type: ['flat'], localities: ['Whitefield'] },
    ],
    ['hsr sector 2, 3 bhk', { bhk: [3], localities: ['HSR Layout, Sector 2'] }],
    [
      'koramangala 4th block 2bhk 20-30k',
      { bhk: [2], localities: ['Koramangala, 4th Block'], rentMin: 20_000_00, rentMax: 30_000_00 },
    ],
    ['sector 56 - 30k', { localities: ['Sector 56'], rentMax: 30_000_00 }],
    ['btm mein 1bhk chahiye 15k tak', { bhk: [1], localities: ['BTM Layout'], rentMax: 15_000_00 }],
    [
      'boys hostel double sharing with food & wifi',
      { type: ['pg'], pgOccupants: ['men'], pgBedsPerRoom: [2], amenities: ['wifi', 'meals'] },
    ],
    ["women's single room pg", { type: ['pg'], pgOccupants: ['women'], pgBedsPerRoom: [1] }],
    ['2 bed sharing', { type: ['pg'], pgBedsPerRoom: [2] }],
    ['2bhk for girls', { bhk: [2] }],
    ['non-ac pg', { type: ['pg'] }],
    [
      'semi furnished villa, pet friendly',
      { type: ['house'], furnishing: ['semi'], amenities: ['pet_friendly'] },
    ],
    ['un-furnished, no brokerage', { furnishing: ['unfurnished'] }],
    ['cheap studio apartment', { bhk: [0], sort: 'rent_asc' }],
    [
      'flats near me ready to move',
      { type: ['flat'], sort: 'distance', availableFrom: '2027-01-08' },
    ],
    ['2bhk near metro indiranagar', { bhk: [2], localities: ['Indiranagar'], q: 'metro' }],
    ['2bhkhsr', { bhk: [2], localities: ['HSR Layout'] }],
    ['lake view', { q: 'lake view' }],
    ['?!', {}],
  ])('reads %j', (text, expected) => {
    expect(parseFilters(text)).toEqual(expected);
  });
});

describe('BHK', () => {
  it.each([
    ['2-BHK', [2]],
    ['2 b.h.k.', [2]],
    ['two bhk', [2]],
    ['२ bhk', [2]],
    ['2.5 bhk', [2]],
    ['2/3 bhk', [2, 3]],
    ['2 or 3bhk', [2, 3]],
    ['1-3 bhk', [1, 2, 3]],
    ['4+ bhk', [4, 5]],
    ['1 RK or 1 BHK', [0, 1]],
  ])('reads %j as %j', (text, bhk) => {
    expect(parseFilters(text)).toEqual({ bhk });
  });
});

describe('rent', () => {
  it.each([
    '25k',
    '25000',
    '₹ 25,000',
    'below Rs. 25000/-',
    'upto 25 thousand',
    '<25k',
    'under 25',
    'under25k',
    'budget 25k per month',
    '25k/month',
    'not more than 25k',
    '25k max',
    '0.25 lakh',
    '25000rs',
  ])('reads %j as at most ₹25,000', (text) => {
    expect(parseFilters(text)).toEqual({ rentMax: 25_000_00 });
  });

  it.each(['above 25k', '25k+', 'min 25,000', '25k and above'])(
    'reads %j as at least ₹25,000',
    (text) => {
      expect(parseFilters(text)).toEqual({ rentMin: 25_000_00 });
    }
  );

  it.each([
    ['20k to 30k', 20_000_00, 30_000_00],
    ['between 20 and 30k', 20_000_00, 30_000_00],
    ['₹20,000 – ₹30,000', 20_000_00, 30_000_00],
    ['30k-20k', 20_000_00, 30_000_00],
    ['above 20k under 30k', 20_000_00, 30_000_00],
    ['above 30k under 20k', 20_000_00, 30_000_00],
    ['around 25k', 20_000_00, 30_000_00],
    ['1-1.5 lakh', 1_00_000_00, 1_50_000_00],
    ['80-1.2l', 80_000_00, 1_20_000_00],
  ])('reads %j as a range', (text, rentMin, rentMax) => {
    expect(parseFilters(text)).toEqual({ rentMin, rentMax });
  });

  it.each([
    '1200 sqft',
    '560102',
    'within 2 km',
    '1000-1200 sq ft',
    'under 10 min walk',
    '24-7 water',
  ])('reads no rent in %j', (text) => {
    expect(parseFilters(text).rentMax).toBeUndefined();
  });

  it('does not take a deposit for the rent', () => {
    expect(parseFilters('rent 20k deposit 1 lakh')).toEqual({ rentMax: 20_000_00 });
  });
});

describe('localities', () => {
  it.each([
    ['H.S.R. Layout', ['HSR Layout']],
    ['h s r', ['HSR Layout']],
    ['hsrlayout', ['HSR Layout']],
    ['hsr layot', ['HSR Layout']],
    ['hsr sec-2', ['HSR Layout, Sector 2']],
    ['sector 1 hsr', ['HSR Layout, Sector 1']],
    ['HSR Layout, Sector 2', ['HSR Layout, Sector 2']],
    ['koramangla block 5', ['Koramangala, 5th Block']],
    ['koram', ['Koramangala']],
    ['indira nagar', ['Indiranagar']],
    ['indranagar', ['Indiranagar']],
    ['j.p.nagar', ['JP Nagar']],
    ['white feild', ['Whitefield']],
    ['marathalli', ['Marathahalli']],
    ['sarjapur', ['Sarjapur Road']],
    ['hsr or btm', ['HSR Layout', 'BTM Layout']],
    ['hsr btm', ['HSR Layout', 'BTM Layout']],
    ['andheri', ['Andheri East', 'Andheri West']],
    ['andheri west', ['Andheri West']],
    ['andheri (w)', ['Andheri West']],
    ['sector56', ['Sector 56']],
    ['dlf ph 3', ['DLF Phase 3']],
    ['east of kailash', ['East of Kailash']],
    ['t nagar', ['T. Nagar']],
    ['south extension', ['South Extension']],
  ])('reads %j as %j', (text, localities) => {
    expect(parseFilters(text)).toEqual({ localities });
  });

  it.each(['sector 58', 'sector 5', 'hbr layout', 'vijayanagar'])(
    'takes no other locality for %j',
    (text) => {
      expect(parseFilters(text)).toEqual({ q: text });
    }
  );

  it.each([
    ['hsr sector 9', 'sector 9'],
    ['hsr 4th block', '4th block'],
  ])('keeps the unknown part of %j as text', (text, q) => {
    expect(parseFilters(text)).toEqual({ localities: ['HSR Layout'], q });
  });
});

it('gives filters that the search accepts, for any text', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom(
      'under',
      'above',
      'around',
      'bhk',
      'k',
      'lakh',
      '-',
      'sector',
      'hsr',
      'pg',
      'sharing'
    ),
    fc.bigInt({ min: 0n, max: 10n ** 14n }).map(String),
    fc.nat(99).map(String),
    fc.string({ unit: 'grapheme', maxLength: 5 })
  );

  const property = fc.property(fc.array(wordArbitrary), (words) => {
    const query = { ...parseFilters(words.join(' ')), cityId: crypto.randomUUID() };

    expect(searchQuerySchema.safeParse(query).error).toBeUndefined();
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
