import type { SearchSort } from '../types/api';
import type { Option } from '../types/display';
import { PAISE_PER_RUPEE } from '../utils/money';

export const DEFAULT_SORT: SearchSort = 'newest';

export const SEARCH_SORT_OPTIONS: Option<SearchSort>[] = [
  { value: 'newest', label: 'Newest first', icon: 'sparkles-outline' },
  { value: 'rent_asc', label: 'Lowest rent', icon: 'arrow-down-outline' },
  { value: 'rent_desc', label: 'Highest rent', icon: 'arrow-up-outline' },
  { value: 'distance', label: 'Nearest first', icon: 'navigate-outline' },
];

/** The positions of the rent slider. They are closest together where most rents are. */
export const RENT_STOPS_PAISE = [
  0, 5, 6, 7, 8, 9, 10, 12, 14, 15, 16, 18, 20, 22, 25, 28, 30, 32, 35, 40, 45, 50, 55, 60, 70, 80,
  90, 100, 150,
].map((thousands) => thousands * 1000 * PAISE_PER_RUPEE);

export const PG_BED_COUNTS = [1, 2, 3, 4];
