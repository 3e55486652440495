import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { CoverSkeleton } from '../../components/listings/CoverSkeleton';
import { DashboardSummaryCard } from '../../components/owner/dashboard/DashboardSummaryCard';
import { ListingMenu } from '../../components/owner/dashboard/ListingMenu';
import { ListingTaskCard } from '../../components/owner/dashboard/ListingTaskCard';
import { PropertyActivity } from '../../components/owner/dashboard/PropertyActivity';
import { usePropertyDashboard } from '../../hooks/useOwner';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';
import type { AppScreenProps } from '../../types/navigation';

export function PropertyDashboardScreen({
  navigation,
  route,
}: AppScreenProps<'PropertyDashboard'>): ReactNode {
  const { propertyId } = route.params;
  const dashboardQuery = usePropertyDashboard(propertyId);
  const refreshQueries = useRefreshPrivateQueries();

  return (
    <Screen>
      <ScreenHeader
        title="Your property"
        trailing={
          dashboardQuery.data?.listing.canEdit && (
            <IconButton
              icon="create-outline"
              label="Edit listing"
              onPress={() => navigation.navigate('ListingWizard', { propertyId, step: 1 })}
            />
          )
        }
      />
      <QueryView query={dashboardQuery} skeleton={<CoverSkeleton />}>
        {(dashboard) => (
          <ScrollContent onRefresh={refreshQueries}>
            <View className="gap-3">
              <DashboardSummaryCard dashboard={dashboard} />
              <ListingTaskCard dashboard={dashboard} />
              <PropertyActivity propertyId={propertyId} />
            </View>
            <ListingMenu listing={dashboard.listing} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
