import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  AMENITIES,
  BHK_VALUES,
  FURNISHING_OPTIONS,
  PG_OCCUPANTS,
  PROPERTY_TYPES,
} from '../../constants/listings';
import { DEFAULT_SORT, PG_BED_COUNTS, SEARCH_SORT_OPTIONS } from '../../constants/search';
import type { ListingResults } from '../../hooks/useListingResults';
import type { ListingQuery } from '../../services/search';
import { getToday } from '../../services/serverClock';
import type { SearchFilters } from '../../types/api';
import { getKeys } from '../../utils/arrays';
import { formatBhk } from '../../utils/listings';
import { toOptions } from '../../utils/options';
import {
  formatHomeCount,
  isPgSearch,
  toggleFilterValue,
  togglePropertyType,
} from '../../utils/searchFilters';
import { Button, DateField, SelectField, Sheet, TextLink } from '../common';
import { FilterGroup } from './FilterGroup';
import { RentRangeField } from './RentRangeField';

const COMMON_AMENITY_COUNT = 6;

const TYPE_OPTIONS = getKeys(PROPERTY_TYPES).map((value) => ({ value, ...PROPERTY_TYPES[value] }));
const AMENITY_OPTIONS = getKeys(AMENITIES).map((value) => ({ value, ...AMENITIES[value] }));
const OCCUPANT_OPTIONS = toOptions(PG_OCCUPANTS);
const BHK_OPTIONS = BHK_VALUES.map((value) => ({
  value,
  label: value === 0 ? formatBhk(value) : String(value),
}));
const BED_OPTIONS = PG_BED_COUNTS.map((value) => ({
  value,
  label: value === 1 ? 'Private' : String(value),
}));

interface FilterFieldsProps {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

interface ListingFilterSheetProps extends FilterFieldsProps {
  isOpen: boolean;
  /** The debounced form of `filters`, and its results. */
  query: ListingQuery;
  results: ListingResults;
  onReset: () => void;
  onClose: () => void;
}

function RoomFilters({ filters, onChange }: FilterFieldsProps): ReactNode {
  const { bhk, pgOccupants, pgBedsPerRoom } = filters;
  if (!isPgSearch(filters)) {
    return (
      <FilterGroup
        isDense
        title="BHK"
        options={BHK_OPTIONS}
        selectedValues={bhk}
        onToggle={(value) => onChange({ bhk: toggleFilterValue(bhk, value) })}
      />
    );
  }

  return (
    <>
      <FilterGroup
        title="Who it is for"
        options={OCCUPANT_OPTIONS}
        selectedValues={pgOccupants}
        onToggle={(value) => onChange({ pgOccupants: toggleFilterValue(pgOccupants, value) })}
      />
      <FilterGroup
        title="Beds per room"
        options={BED_OPTIONS}
        selectedValues={pgBedsPerRoom}
        onToggle={(value) => onChange({ pgBedsPerRoom: toggleFilterValue(pgBedsPerRoom, value) })}
      />
    </>
  );
}

function AmenityFilter({ filters: { amenities }, onChange }: FilterFieldsProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const options = AMENITY_OPTIONS.filter(
    ({ value }, index) => showsAll || index < COMMON_AMENITY_COUNT || amenities?.includes(value)
  );

  return (
    <FilterGroup
      title="Amenities"
      options={options.map((option) =>
        amenities?.includes(option.value) ? { ...option, icon: 'checkmark' } : option
      )}
      selectedValues={amenities}
      onToggle={(value) => onChange({ amenities: toggleFilterValue(amenities, value) })}
      trailing={
        <TextLink
          label={showsAll ? 'Show fewer' : `All ${AMENITY_OPTIONS.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      }
    />
  );
}

function getShowLabel({ data, isPlaceholderData }: ListingResults): string {
  if (!data?.firstPage || isPlaceholderData) return 'Show homes';
  return data.firstPage.totalCount === 0
    ? 'No matching homes'
    : `Show ${formatHomeCount(data.firstPage)}`;
}

/** Each change applies at once, and the main button shows how many homes remain. */
export function ListingFilterSheet({
  isOpen,
  filters,
  query,
  results,
  onChange,
  onReset,
  onClose,
}: ListingFilterSheetProps): ReactNode {
  const { type, furnishing, availableFrom, sort = DEFAULT_SORT } = filters;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Filters"
      footer={
        <>
          <Button variant="neutral" label="Reset" onPress={onReset} className="min-w-[88px]" />
          <Button label={getShowLabel(results)} onPress={onClose} className="flex-1" />
        </>
      }>
      <FilterGroup
        title="Property type"
        options={TYPE_OPTIONS}
        selectedValues={type}
        onToggle={(value) => onChange(togglePropertyType(filters, value))}
      />
      <RoomFilters filters={filters} onChange={onChange} />
      <RentRangeField query={query} filters={filters} onChange={onChange} />
      <AmenityFilter filters={filters} onChange={onChange} />
      <FilterGroup
        title="Furnishing"
        options={FURNISHING_OPTIONS}
        selectedValues={furnishing}
        onToggle={(value) => onChange({ furnishing: toggleFilterValue(furnishing, value) })}
      />
      <View className="flex-row gap-3">
        <View className="flex-1 gap-3">
          <DateField
            label="Available from"
            placeholder="Any date"
            pattern="d MMM"
            minimumDate={getToday()}
            value={availableFrom ?? null}
            onChange={(date) => onChange({ availableFrom: date })}
          />
          {availableFrom !== undefined && (
            <TextLink
              icon="close"
              label="Clear date"
              onPress={() => onChange({ availableFrom: undefined })}
            />
          )}
        </View>
        <SelectField
          label="Sort by"
          options={SEARCH_SORT_OPTIONS}
          value={sort}
          onChange={(value) => onChange({ sort: value })}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
