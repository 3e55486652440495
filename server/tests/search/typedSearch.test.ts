import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchQuerySchema } from '../../src/schemas/search.js';
import { parseFilters } from './parseFilters.js';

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
    ['pg 2/3 sharing', { type: ['pg'], pgBedsPerRoom: [2, 3] }],
    ['single or double sharing', { type: ['pg'], pgBedsPerRoom: [1, 2] }],
    ['pg for 2 girls', { type: ['pg'], pgOccupants: ['women'] }],
    ['co-living', { type: ['pg'] }],
    ['with 2 car parking', { amenities: ['parking'] }],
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
    ['1bhk to 3bhk', [1, 2, 3]],
    ['4+ bhk', [4, 5]],
    ['4bhk+', [4, 5]],
    ['4 bhk and above', [4, 5]],
    ['at least 4 bhk', [4, 5]],
    ['upto 2 bhk', [1, 2]],
    ['double bedroom', [2]],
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
    '25 hazar',
    '25k below',
    'less then 25k',
    'not exceeding 25k',
    'budget 25',
    '25000 month',
    '25000 bachelors',
    '25k + maintenance',
    '25k+2k maintenance',
    'under 25k maintenance included',
    'no deposit 25k',
    '50k deposit 25k rent',
  ])('reads %j as at most ₹25,000', (text) => {
    expect(parseFilters(text)).toEqual({ rentMax: 25_000_00 });
  });

  it.each([
    'above 25k',
    '25k+',
    'min 25,000',
    '25k and above',
    '25k above',
    '25k minimum',
    '25k se upar',
    'greater than 25k',
    'more then 25k',
    'not less than 25k',
  ])('reads %j as at least ₹25,000', (text) => {
    expect(parseFilters(text)).toEqual({ rentMin: 25_000_00 });
  });

  it.each([
    ['20k to 30k', 20_000_00, 30_000_00],
    ['between 20 and 30k', 20_000_00, 30_000_00],
    ['₹20,000 – ₹30,000', 20_000_00, 30_000_00],
    ['20 30k', 20_000_00, 30_000_00],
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
    '1000-1200 sq ft',
    'within 2 km',
    'within 100 meters',
    'under 10 min walk',
    'within 10 days',
    'move in 1-2 weeks',
    'for 2-3 people',
    'for 3 to 4 bachelors',
    'for 4+ members',
    '2 bathrooms',
    'above 3rd floor',
    'deposit 50-60k',
    'deposit: 50000',
    'security amount 1 lakh',
  ])('sets no filter for %j', (text) => {
    expect(parseFilters(text)).toEqual({});
  });

  it.each(['560102', '560100'])('keeps the PIN code %j as text', (text) => {
    expect(parseFilters(text)).toEqual({ q: text });
  });

  it('does not take "24-7" for a range', () => {
    expect(parseFilters('24-7 water')).toEqual({ amenities: ['water_24x7'] });
  });

  it('does not take a deposit for the rent', () => {
    expect(parseFilters('rent 20k deposit 1 lakh')).toEqual({ rentMax: 20_000_00 });
  });
});

describe('dates', () => {
  it.each([
    ['from 1 feb', '2027-02-01'],
    ['available from 15th january', '2027-01-15'],
    ['by march 10', '2027-03-10'],
    ['from feb 2027', '2027-02-01'],
    ['from 01/02/2027', '2027-02-01'],
    ['from 3 jan', '2027-01-08'],
  ])('reads %j as %s', (text, availableFrom) => {
    expect(parseFilters(text)).toEqual({ availableFrom });
  });

  it('reads a month that has passed as that of next year', () => {
    expect(parseFilters('from 1 feb', '2027-12-20')).toEqual({ availableFrom: '2028-02-01' });
  });

  it('sets no filter for an impossible date', () => {
    expect(parseFilters('from 31 feb')).toEqual({});
  });
});

describe('negation', () => {
  it.each([
    ['pg food not required', { type: ['pg'] }],
    ['ac non ac pg', { type: ['pg'] }],
    ['pets not allowed', {}],
    ['no lift or parking', {}],
    ['no pg or hostel, only flat', { type: ['flat'] }],
    ["don't want a pg", {}],
    ['not fully furnished', { furnishing: ['unfurnished', 'semi'] }],
    ['2bhk not in hsr', { bhk: [2] }],
    ['2bhk not ground floor in hsr', { bhk: [2], localities: ['HSR Layout'] }],
    ['not btm but hsr', { localities: ['HSR Layout'] }],
    ['not far from hsr', { localities: ['HSR Layout'] }],
  ])('reads %j', (text, expected) => {
    expect(parseFilters(text)).toEqual(expected);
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
