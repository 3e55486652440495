import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  EmptyView,
  Notice,
  QueryView,
  RemoteImage,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  Touchable,
} from '../../components/common';
import { ComparisonTable } from '../../components/saved/ComparisonTable';
import { useOpenListing } from '../../hooks/useOpenListing';
import { useComparison } from '../../hooks/useSavedHomes';
import { getToday } from '../../services/serverClock';
import type { ComparedHome } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';
import { listAmenityRows, listCostRows, listFactRows } from '../../utils/comparison';
import { formatQuantity } from '../../utils/text';

const SKELETON_ROW_COUNT = 6;

function ColumnHeaders({ homes }: { homes: ComparedHome[] }): ReactNode {
  const openListing = useOpenListing();

  return (
    <View className="flex-row gap-2 border-b border-border px-gutter pb-2.5 pt-1">
      {homes.map((home) => (
        <Touchable key={home.id} onPress={() => openListing(home)} className="flex-1 gap-1.5">
          <RemoteImage image={home.cover} className="h-[72px] rounded-input" />
          <AppText variant="caption" weight="extrabold" numberOfLines={2}>
            {home.title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function ColumnsSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <View className="flex-row gap-2 px-gutter pt-1">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-8">
          <Skeleton className="h-28 rounded-input" />
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
            <Skeleton key={rowIndex} className="h-9 rounded-input" />
          ))}
        </View>
      ))}
    </View>
  );
}

export function ComparisonScreen({ navigation, route }: AppScreenProps<'Comparison'>): ReactNode {
  const { propertyIds } = route.params;
  const query = useComparison(propertyIds);

  return (
    <Screen>
      <ScreenHeader title="Compare homes" />
      <QueryView query={query} skeleton={<ColumnsSkeleton columnCount={propertyIds.length} />}>
        {(homes) =>
          homes.length === 0 ? (
            <EmptyView
              illustration="noResults"
              title="These homes are not listed now"
              message="Choose other saved homes to compare."
              action={{ label: 'Choose homes', onPress: navigation.goBack }}
            />
          ) : (
            <>
              <ColumnHeaders homes={homes} />
              <ScrollContent onRefresh={query.refetch}>
                <View className="gap-3 pt-3">
                  {homes.length < propertyIds.length && (
                    <Notice
                      tone="warning"
                      message={`Not listed now: ${formatQuantity(propertyIds.length - homes.length, 'home')} that you chose.`}
                    />
                  )}
                  <ComparisonTable
                    hasAmounts
                    title="Costs"
                    homes={homes}
                    rows={listCostRows(homes)}
                  />
                  <Notice message="Green marks the best of these homes. Cash before move-in is the deposit plus the first rent, token included." />
                </View>
                <ComparisonTable
                  title="The home"
                  homes={homes}
                  rows={listFactRows(homes, getToday())}
                />
                <ComparisonTable title="Amenities" homes={homes} rows={listAmenityRows(homes)} />
              </ScrollContent>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
