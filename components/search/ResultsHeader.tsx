import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import type { SearchFilters } from '../../types/api';
import { listFilterChips } from '../../utils/searchFilters';
import { AppText, BackButton, Chip, Icon, IconButton, Touchable } from '../common';

interface ResultsHeaderProps {
  cityName: string;
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
  onOpenSearch: () => void;
  onOpenFilters: () => void;
}

export function ResultsHeader({
  cityName,
  filters,
  onChange,
  onOpenSearch,
  onOpenFilters,
}: ResultsHeaderProps): ReactNode {
  const insets = useScreenInsets();
  const { shadows } = useAppearance();
  const chips = listFilterChips(filters);
  const searchLabel = filters.localities?.join(' · ') ?? filters.q ?? `All of ${cityName}`;

  return (
    <View style={{ paddingTop: insets.top }} className="gap-2 pb-1">
      <View className="flex-row items-center gap-3 px-gutter">
        <BackButton />
        <Touchable
          aria-label={`Search: ${searchLabel}`}
          onPress={onOpenSearch}
          style={{ boxShadow: shadows.card }}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-full bg-surface px-4">
          <Icon name="search-outline" color="textSecondary" />
          <AppText weight="bold" numberOfLines={1} className="flex-1">
            {searchLabel}
          </AppText>
        </Touchable>
        <IconButton
          icon="options-outline"
          label={`Filters, ${chips.length} applied`}
          badgeCount={chips.length}
          onPress={onOpenFilters}
        />
      </View>
      {chips.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-gutter py-1">
          {chips.map(({ label, removal }) => (
            <Chip key={label} isRemovable label={label} onPress={() => onChange(removal)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
