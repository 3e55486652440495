import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useParseSearchText, useSearchSuggestions } from '../../hooks/useTypedSearch';
import { addRecentSearch } from '../../services/recentSearches';
import type { City, SearchFilters } from '../../types/api';
import { applyTypedSearch, listFilterChips } from '../../utils/searchFilters';
import {
  IconButton,
  IconTile,
  ListRow,
  ListSkeleton,
  Notice,
  OfflineNotice,
  RowGroup,
  ScrollContent,
  SearchField,
} from '../common';
import { RecentSearchList } from './RecentSearchList';
import { SuggestionList } from './SuggestionList';

interface TypedSearchPanelProps {
  city: City;
  filters: SearchFilters;
  /** Receives all the filters of the new search. */
  onSearch: (filters: SearchFilters) => void;
  onCancel: () => void;
}

function describeFilters(filters: SearchFilters): string {
  return listFilterChips(filters)
    .map(({ label }) => label)
    .join(' · ');
}

/** Text that names no filter is already in the row's title. */
function describePreview({ q, ...otherFilters }: SearchFilters): string {
  return q && describeFilters(otherFilters) === ''
    ? 'In titles and localities'
    : describeFilters({ q, ...otherFilters });
}

/** Covers the results while the user types. */
export function TypedSearchPanel({
  city,
  filters,
  onSearch,
  onCancel,
}: TypedSearchPanelProps): ReactNode {
  const insets = useScreenInsets();
  const { isOffline } = useConnectivity();
  const [input, setInput] = useState('');
  const text = input.trim();
  const suggestions = useSearchSuggestions(city.id, text);
  const parseText = useParseSearchText(city.id);

  function startSearch(newFilters: SearchFilters): void {
    const label = describeFilters(newFilters);
    if (label !== '') void addRecentSearch(city.id, { label, filters: newFilters });
    onSearch(newFilters);
  }

  /** @param overrides Replaces a part of what the text says. */
  function submitText(overrides: SearchFilters = {}): void {
    const applyFilters = (typed: SearchFilters): void =>
      startSearch(applyTypedSearch(filters, { ...typed, ...overrides }));

    if (text === '') applyFilters({});
    else if (!isOffline)
      parseText.mutate(text, { onSuccess: (parsed) => applyFilters(parsed.filters) });
  }

  const preview = suggestions.data && describePreview(suggestions.data.filters);

  return (
    <View style={{ paddingTop: insets.top }} className="absolute inset-0 bg-background">
      <View className="flex-row items-center gap-3 px-gutter pb-3">
        <IconButton icon="chevron-back" label="Close search" onPress={onCancel} />
        <SearchField
          autoFocus
          placeholder="Locality, BHK or budget"
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => submitText()}
          className="flex-1"
        />
      </View>
      <ScrollContent>
        <OfflineNotice message="Reconnect to start a new search." />
        {!isOffline && text === '' && (
          <Notice
            tone="info"
            icon="bulb-outline"
            message="Type it as you would say it, like “2bhk under 30k” or “ladies pg with food”."
          />
        )}
        {!isOffline && text !== '' && (
          <RowGroup>
            <ListRow
              title={`Search for “${text}”`}
              subtitle={parseText.isPending ? 'Searching…' : preview || `Homes in ${city.name}`}
              leading={<IconTile icon="search-outline" size={36} />}
              onPress={submitText}
            />
          </RowGroup>
        )}
        {(text === '' || isOffline) && <RecentSearchList cityId={city.id} onSelect={startSearch} />}
        {suggestions.isLoading && <ListSkeleton rowCount={3} className="" />}
        {!isOffline && suggestions.isLoadingError && (
          <Notice
            tone="warning"
            message="Suggestions did not load."
            action={{ label: 'Try again', onPress: suggestions.refetch }}
          />
        )}
        {!isOffline && suggestions.data && (
          <SuggestionList
            title={text === '' ? `Popular in ${city.name}` : 'Localities'}
            localities={suggestions.data.localities}
            onSelect={(name) => submitText({ localities: [name], q: undefined })}
          />
        )}
      </ScrollContent>
    </View>
  );
}
