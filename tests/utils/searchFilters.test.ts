import {
  applyTypedSearch,
  formatHomeCount,
  listFilterChips,
  togglePropertyType,
} from '../../utils/searchFilters';

describe('applyTypedSearch', () => {
  it('keeps the other filters when the text names one thing', () => {
    const filters = applyTypedSearch({ bhk: [2], q: 'metro' }, { localities: ['Hebbal'] });

    expect(filters).toEqual({ bhk: [2], localities: ['Hebbal'] });
  });

  it('replaces both ends of the rent range', () => {
    expect(applyTypedSearch({ rentMin: 40_000_00 }, { rentMax: 30_000_00 })).toEqual({
      rentMax: 30_000_00,
    });
  });

  it('keeps only the sort when the text names several things', () => {
    const filters = applyTypedSearch(
      { amenities: ['gym'], sort: 'rent_asc' },
      { bhk: [0], localities: ['Hebbal'] }
    );

    expect(filters).toEqual({ bhk: [0], localities: ['Hebbal'], sort: 'rent_asc' });
  });
});

describe('togglePropertyType', () => {
  it('clears BHK when only PG is selected', () => {
    expect(togglePropertyType({ bhk: [2] }, 'pg')).toStrictEqual({ type: ['pg'], bhk: undefined });
  });

  it('clears the PG filters when another type is added', () => {
    expect(togglePropertyType({ type: ['pg'], pgOccupants: ['men'] }, 'flat')).toStrictEqual({
      type: ['pg', 'flat'],
      pgOccupants: undefined,
      pgBedsPerRoom: undefined,
    });
  });
});

it.each([
  [{ rentMin: 15_000_00 }, 'From ₹15,000'],
  [{ rentMax: 25_000_00 }, 'Up to ₹25,000'],
  [{ rentMin: 15_000_00, rentMax: 25_000_00 }, '₹15,000 – ₹25,000'],
  [{ bhk: [0] }, 'Studio'],
  [{ pgBedsPerRoom: [1] }, 'Private room'],
  [{ availableFrom: '2027-02-01' }, 'Available by 1\u00A0Feb'],
])('labels %j as %s', (filters, label) => {
  expect(listFilterChips(filters)).toMatchObject([{ label }]);
});

it('marks a capped count', () => {
  expect(
    formatHomeCount({ items: [], nextCursor: null, totalCount: 1000, isCountCapped: true })
  ).toBe('1,000+ homes');
});
