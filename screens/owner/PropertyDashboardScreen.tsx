import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CoverSkeleton,
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { LocalChangesNotice } from '../../components/owner/LocalChangesNotice';
import { DashboardSummaryCard } from '../../components/owner/dashboard/DashboardSummaryCard';
import { ListingMenu } from '../../components/owner/dashboard/ListingMenu';
import { ListingTaskCard } from '../../components/owner/dashboard/ListingTaskCard';
import { PropertyActivity } from '../../components/owner/dashboard/PropertyActivity';
import { useLocalDrafts } from '../../hooks/useLocalDrafts';
import { usePropertyDashboard } from '../../hooks/useOwner';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';
import type { PropertyDashboard } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

export function PropertyDashboardScreen({
  navigation,
  route,
}: AppScreenProps<'PropertyDashboard'>): ReactNode {
  const { propertyId } = route.params;
  const dashboardQuery = usePropertyDashboard(propertyId);
  const refreshQueries = useRefreshPrivateQueries();
  const localDraft = useLocalDrafts().find(({ id }) => id === propertyId);

  function renderDashboard(dashboard: PropertyDashboard): ReactNode {
    // A draft that was never submitted has no visits, bookings or rent.
    const hasActivity = !dashboard.listing.canDiscard;

    return (
      <ScrollContent onRefresh={refreshQueries}>
        <View className="gap-3">
          <DashboardSummaryCard dashboard={dashboard} hasActivity={hasActivity} />
          {localDraft && <LocalChangesNotice draft={localDraft} />}
          <ListingTaskCard dashboard={dashboard} />
          {hasActivity && <PropertyActivity propertyId={propertyId} />}
        </View>
        <ListingMenu listing={dashboard.listing} />
      </ScrollContent>
    );
  }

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
        {renderDashboard}
      </QueryView>
    </Screen>
  );
}
