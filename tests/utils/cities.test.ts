import { filterCities, findCityAt, resolveCityChoice } from '../../utils/cities';
import { buildCity } from '../support/records/cities';

const bengaluru = buildCity();
const delhi = buildCity({
  id: 'delhi',
  name: 'Delhi',
  formerNames: [],
  state: 'Delhi',
  lat: 28.6139,
  lng: 77.209,
  radiusKm: 30,
});
const gurugram = buildCity({
  id: 'gurugram',
  name: 'Gurugram',
  formerNames: ['Gurgaon'],
  state: 'Haryana',
  lat: 28.4595,
  lng: 77.0266,
  radiusKm: 20,
});
const cities = [bengaluru, delhi, gurugram];

describe('findCityAt', () => {
  it.each([
    { area: 'Cyber City', lat: 28.495, lng: 77.089, expected: gurugram },
    { area: 'Saket', lat: 28.5235, lng: 77.2075, expected: delhi },
  ])('picks the nearest centre at $area, where two radii overlap', ({ lat, lng, expected }) => {
    expect(findCityAt(cities, { lat, lng })).toBe(expected);
  });

  it.each([
    { distanceKm: 34.9, lat: 13.2855, expected: bengaluru },
    { distanceKm: 35.1, lat: 13.2873, expected: undefined },
  ])('applies a 35 km radius at $distanceKm km', ({ lat, expected }) => {
    expect(findCityAt(cities, { lat, lng: 77.5946 })).toBe(expected);
  });
});

describe('resolveCityChoice', () => {
  const noSources = { savedChoice: null, position: null, profileCityId: null };

  it("uses the profile's city on a phone that has none", () => {
    expect(resolveCityChoice(cities, { ...noSources, profileCityId: 'delhi' })?.city).toBe(delhi);
  });

  it('discards a saved city that is no longer active', () => {
    const savedChoice = { city: delhi, isManual: true };

    expect(resolveCityChoice([bengaluru], { ...noSources, savedChoice })).toBeNull();
  });
});

describe('filterCities', () => {
  it.each(['bangalore', ' BENGA ', 'Karnataka', 'Bangalore, Karnataka'])(
    'finds Bengaluru by "%s"',
    (searchText) => {
      expect(filterCities(cities, searchText)).toEqual([bengaluru]);
    }
  );
});
