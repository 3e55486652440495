import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, EmptyView, PagedList, Screen, ScreenHeader } from '../../components/common';
import { CompactListingListSkeleton } from '../../components/listings/CompactListingCard';
import { SavedHomeCard } from '../../components/saved/SavedHomeCard';
import { SelectableHomeCard } from '../../components/saved/SelectableHomeCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackButton } from '../../hooks/useBackButton';
import { useOpenResults } from '../../hooks/useOpenResults';
import { useSavedHomes } from '../../hooks/useSavedHomes';
import type { SavedHome } from '../../types/api';
import { toggleValue } from '../../utils/arrays';
import { showToast } from '../../utils/toast';

const MIN_COMPARED_COUNT = 2;
const MAX_COMPARED_COUNT = 3;

export function SavedHomesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const openResults = useOpenResults();
  const query = useSavedHomes();
  const [isSelecting, setIsSelecting] = useState(false);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  const homes = query.data?.items ?? [];
  const availableIds = homes
    .filter((home) => home.listing?.status === 'verified')
    .map((home) => home.id);
  const selectedIds = checkedIds.filter((id) => availableIds.includes(id));
  const canCompare = selectedIds.length >= MIN_COMPARED_COUNT;

  useBackButton(useIsFocused() && isSelecting, () => setIsSelecting(false));

  function toggleHome(propertyId: string): void {
    const newIds = toggleValue(selectedIds, propertyId);
    if (newIds.length <= MAX_COMPARED_COUNT) setCheckedIds(newIds);
    else showToast('error', `Compare up to ${MAX_COMPARED_COUNT} homes at a time.`);
  }

  function renderHome(home: SavedHome): ReactElement {
    if (!isSelecting || home.listing?.status !== 'verified') return <SavedHomeCard home={home} />;
    return (
      <SelectableHomeCard
        listing={home.listing}
        isSelected={selectedIds.includes(home.id)}
        onToggle={() => toggleHome(home.id)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="Saved"
        trailing={
          (isSelecting || availableIds.length >= MIN_COMPARED_COUNT) && (
            <Button
              variant="tonal"
              size="small"
              icon={isSelecting ? undefined : 'git-compare-outline'}
              label={isSelecting ? 'Cancel' : 'Compare'}
              onPress={() => setIsSelecting(!isSelecting)}
            />
          )
        }
      />
      <PagedList
        query={query}
        renderItem={renderHome}
        skeleton={<CompactListingListSkeleton className="px-gutter pt-1" />}
        emptyView={
          <EmptyView
            illustration="noSavedHomes"
            title="No saved homes yet"
            message="Tap the heart on homes you like, then compare them here side by side."
            action={{ label: 'Browse homes', onPress: openResults }}
          />
        }
      />
      {isSelecting && (
        <View className="border-t border-border bg-surface px-gutter py-3">
          <Button
            label={canCompare ? `Compare ${selectedIds.length} homes` : 'Select 2 or 3 homes'}
            disabled={!canCompare}
            onPress={() => navigation.navigate('Comparison', { propertyIds: selectedIds })}
          />
        </View>
      )}
    </Screen>
  );
}
