import { formatAvailability, formatFloor, listKeyFacts } from '../../utils/listingFacts';
import { buildListing } from '../support/records/listings';

it.each([
  [0, 'Ground'],
  [1, '1st'],
  [3, '3rd'],
  [4, '4th'],
  [12, '12th'],
  [22, '22nd'],
  [111, '111th'],
])('formats floor %i as %s', (floor, expected) => {
  expect(formatFloor(floor)).toBe(expected);
});

it.each([
  ['2027-01-08', 'Now'],
  ['2027-01-09', '9\u00A0Jan'],
])('on 8 January, formats availability from %s as %s', (availableFrom, expected) => {
  expect(formatAvailability({ status: 'verified', availableFrom }, '2027-01-08')).toBe(expected);
});

it('states the sharing and the residents of a PG', () => {
  const listing = buildListing({ type: 'pg', pgOccupants: 'women', pgBedsPerRoom: 2 });

  const values = listKeyFacts(listing, '2027-01-08').map((fact) => fact.value);

  expect(values).toEqual(['2 sharing', 'Women', 'Now']);
});
