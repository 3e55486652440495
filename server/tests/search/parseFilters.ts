import { listSearchableLocalities, parseLocality } from '../../src/domain/search/localities.js';
import { parseTypedSearch } from '../../src/domain/search/typedSearch.js';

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
  'Malad West',
  'Salt Lake, Sector 2',
  'Salt Lake, Sector III',
  'Saket, D Block',
];

const VOCABULARY = {
  localities: listSearchableLocalities(LOCALITY_NAMES.map(parseLocality)),
  cityNames: ['Bengaluru', 'Bangalore'],
};

export function parseFilters(text: string, today = '2027-01-08') {
  return parseTypedSearch(text, { ...VOCABULARY, today }).filters;
}
