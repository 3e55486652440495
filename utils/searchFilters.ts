import { AMENITIES, FURNISHINGS, PG_OCCUPANTS, PROPERTY_TYPES } from '../constants/listings';
import type { PropertyType, SearchFilters, SearchPage } from '../types/api';
import { toggleValue } from './arrays';
import { formatDate } from './dates';
import { formatBhk, formatSharing } from './listings';
import { formatCount, formatRupees } from './money';
import { formatQuantity } from './text';

/** Filters that describe one thing, so that a typed search replaces them together. */
const FILTER_GROUPS: (keyof SearchFilters)[][] = [
  ['localities', 'q'],
  ['type', 'bhk', 'pgOccupants', 'pgBedsPerRoom'],
  ['rentMin', 'rentMax'],
  ['furnishing'],
  ['amenities'],
  ['availableFrom'],
  ['sort'],
];

interface FilterChip {
  label: string;
  /** The change to the filters that removes this chip. */
  removal: SearchFilters;
}

/** An empty list becomes undefined, so that equal searches have equal query keys. */
export function toggleFilterValue<Value>(
  values: Value[] | undefined,
  value: Value
): Value[] | undefined {
  const newValues = toggleValue(values ?? [], value);
  return newValues.length > 0 ? newValues : undefined;
}

export function isPgSearch({ type }: SearchFilters): boolean {
  return type?.length === 1 && type[0] === 'pg';
}

/** A search for PGs alone has the PG filters in place of BHK. */
export function togglePropertyType(filters: SearchFilters, value: PropertyType): SearchFilters {
  const type = toggleFilterValue(filters.type, value);
  return isPgSearch({ type })
    ? { type, bhk: undefined }
    : { type, pgOccupants: undefined, pgBedsPerRoom: undefined };
}

export function formatRentRange({ rentMin, rentMax }: SearchFilters): string | undefined {
  if (rentMax === undefined)
    return rentMin === undefined ? undefined : `From ${formatRupees(rentMin)}`;
  if (rentMin === undefined) return `Up to ${formatRupees(rentMax)}`;
  return `${formatRupees(rentMin)} – ${formatRupees(rentMax)}`;
}

export function formatHomeCount({ totalCount, isCountCapped }: SearchPage): string {
  const count = totalCount ?? 0;
  return isCountCapped ? `${formatCount(count)}+ homes` : formatQuantity(count, 'home');
}

function listValueChips<Value>(
  name: keyof SearchFilters,
  values: Value[] | undefined,
  getLabel: (value: Value) => string
): FilterChip[] {
  return (values ?? []).map((value) => ({
    label: getLabel(value),
    removal: { [name]: toggleFilterValue(values, value) },
  }));
}

function listSingleChip(label: string | undefined, removal: SearchFilters): FilterChip[] {
  return label ? [{ label, removal }] : [];
}

export function listFilterChips(filters: SearchFilters): FilterChip[] {
  const { q, type = [], availableFrom } = filters;
  return [
    ...listValueChips('localities', filters.localities, (name) => name),
    ...listSingleChip(q && `“${q}”`, { q: undefined }),
    ...listValueChips('bhk', filters.bhk, formatBhk),
    ...listSingleChip(formatRentRange(filters), { rentMin: undefined, rentMax: undefined }),
    ...type.map((value) => ({
      label: PROPERTY_TYPES[value].label,
      removal: togglePropertyType(filters, value),
    })),
    ...listValueChips('pgOccupants', filters.pgOccupants, (value) => PG_OCCUPANTS[value].label),
    ...listValueChips('pgBedsPerRoom', filters.pgBedsPerRoom, formatSharing),
    ...listValueChips('furnishing', filters.furnishing, (value) => FURNISHINGS[value].label),
    ...listValueChips('amenities', filters.amenities, (value) => AMENITIES[value].label),
    ...listSingleChip(availableFrom && `Available by ${formatDate(availableFrom, 'd MMM')}`, {
      availableFrom: undefined,
    }),
  ];
}

/** Text that names one thing, such as "hsr", refines the search. Text that names more is a new one. */
export function applyTypedSearch(filters: SearchFilters, typed: SearchFilters): SearchFilters {
  const [group = [], ...otherGroups] = FILTER_GROUPS.filter((names) =>
    names.some((name) => typed[name] !== undefined)
  );
  if (otherGroups.length > 0) return { sort: filters.sort, ...typed };
  return { ...filters, ...Object.fromEntries(group.map((name) => [name, typed[name]])) };
}
