import { useEffect, useState, type ReactNode } from 'react';
import {
  clearRecentSearches,
  loadRecentSearches,
  type RecentSearch,
} from '../../services/recentSearches';
import type { SearchFilters } from '../../types/api';
import { listFilterChips } from '../../utils/searchFilters';
import { IconTile, ListRow, RowGroup, Section, TextLink } from '../common';

interface RecentSearchListProps {
  cityId: string;
  onSelect: (filters: SearchFilters) => void;
}

function describeSearch(filters: SearchFilters): { title: string; subtitle?: string } {
  const [title = '', ...details] = listFilterChips(filters).map(({ label }) => label);
  return { title, subtitle: details.length > 0 ? details.join(' · ') : undefined };
}

export function RecentSearchList({ cityId, onSelect }: RecentSearchListProps): ReactNode {
  const [searches, setSearches] = useState<RecentSearch[]>([]);

  useEffect(() => {
    void loadRecentSearches(cityId).then(setSearches);
  }, [cityId]);

  function clearSearches(): void {
    setSearches([]);
    void clearRecentSearches(cityId);
  }

  if (searches.length === 0) return null;

  return (
    <Section
      title="Recent searches"
      trailing={
        <TextLink
          label="Clear"
          accessibilityLabel="Clear recent searches"
          onPress={clearSearches}
        />
      }>
      <RowGroup>
        {searches.map(({ label, filters }) => (
          <ListRow
            key={label}
            {...describeSearch(filters)}
            leading={<IconTile icon="time-outline" tone="muted" size={36} />}
            onPress={() => onSelect(filters)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
