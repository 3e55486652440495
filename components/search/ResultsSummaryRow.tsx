import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SEARCH_SORT_OPTIONS } from '../../constants/search';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SearchPage, SearchSort } from '../../types/api';
import { formatHomeCount } from '../../utils/searchFilters';
import { AppText, OptionSheet, Skeleton, TextLink } from '../common';

interface ResultsSummaryRowProps {
  /** Undefined while the first results load. */
  firstPage: SearchPage | undefined;
  isUpdating: boolean;
  sort: SearchSort;
  onSortChange: (sort: SearchSort) => void;
}

export function ResultsSummaryRow({
  firstPage,
  isUpdating,
  sort,
  onSortChange,
}: ResultsSummaryRowProps): ReactNode {
  const { colors } = useAppearance();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortLabel = SEARCH_SORT_OPTIONS.find(({ value }) => value === sort)?.label ?? 'Sort';
  useAnnouncement(firstPage && formatHomeCount(firstPage));

  return (
    <View className="min-h-11 flex-row items-center gap-3 px-gutter">
      <View className="flex-1 flex-row items-center gap-2">
        {firstPage ? (
          <AppText role="heading" variant="heading" className="shrink">
            {formatHomeCount(firstPage)}
          </AppText>
        ) : (
          <Skeleton className="h-[18px] w-24 rounded-full" />
        )}
        {isUpdating && (
          <ActivityIndicator aria-label="Updating results" size="small" color={colors.primary} />
        )}
      </View>
      <TextLink
        icon="swap-vertical-outline"
        label={sortLabel}
        accessibilityLabel={`Sort: ${sortLabel}`}
        onPress={() => setIsSortOpen(true)}
      />
      <OptionSheet
        isOpen={isSortOpen}
        onClose={() => setIsSortOpen(false)}
        title="Sort by"
        options={SEARCH_SORT_OPTIONS}
        value={sort}
        onChange={onSortChange}
      />
    </View>
  );
}
