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
  Touchable,
} from '../../components/common';
import { ComparisonTable } from '../../components/saved/ComparisonTable';
import { useOpenListing } from '../../hooks/useOpenListing';
import { useComparison } from '../../hooks/useSavedHomes';
import { getToday } from '../../services/serverClock';
import type { ComparedHome } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';
import { listAmenityRows, listCostRows, listFactRows } from '../../utils/comparison';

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

export function ComparisonScreen({ navigation, route }: AppScreenProps<'Comparison'>): ReactNode {
  const query = useComparison(route.params.propertyIds);

  return (
    <Screen>
      <ScreenHeader title="Compare homes" />
      <QueryView query={query}>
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
                  <ComparisonTable title="Costs" homes={homes} rows={listCostRows(homes)} />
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
