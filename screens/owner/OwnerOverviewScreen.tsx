import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  QueryView,
  RowGroupSkeleton,
  Screen,
  ScrollContent,
  Skeleton,
} from '../../components/common';
import { FirstListingInvitation } from '../../components/owner/FirstListingInvitation';
import {
  ListingCountsSection,
  OverdueSection,
  ToSignSection,
} from '../../components/owner/OverviewSections';
import { OwnerHero } from '../../components/owner/OwnerHero';
import { OwnerStepsSection } from '../../components/owner/OwnerStepsSection';
import { RentChartCard } from '../../components/owner/RentChartCard';
import { VisitsTodaySection } from '../../components/visits/VisitsTodaySection';
import { useOwnerOverview } from '../../hooks/useOwner';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';
import type { OwnerOverview } from '../../types/api';

function ChartSkeleton(): ReactNode {
  return (
    <View className="gap-3 p-4">
      <Skeleton className="h-4 w-1/2 rounded-full" />
      <Skeleton className="h-8 w-2/5 rounded-full" />
      <Skeleton className="h-32 rounded-input" />
    </View>
  );
}

function SectionSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="h-5 w-28 rounded-full" />
      <RowGroupSkeleton rowCount={4} className="" />
    </View>
  );
}

function renderOverview(overview: OwnerOverview): ReactNode {
  const hasListings = Object.values(overview.listingCounts).some(
    (listingCount) => listingCount > 0
  );
  if (!hasListings) return <FirstListingInvitation />;

  return (
    <>
      <RentChartCard months={overview.months} />
      <ToSignSection overview={overview} />
      <OwnerStepsSection />
      <OverdueSection overview={overview} />
      <VisitsTodaySection />
      <ListingCountsSection overview={overview} />
    </>
  );
}

export function OwnerOverviewScreen(): ReactNode {
  const overviewQuery = useOwnerOverview();
  const refreshQueries = useRefreshPrivateQueries();
  const content = (
    <QueryView query={overviewQuery} skeleton={<ChartSkeleton />}>
      {renderOverview}
    </QueryView>
  );

  return (
    <Screen>
      <ScrollContent
        hero={<OwnerHero firstName={overviewQuery.data?.firstName} />}
        onRefresh={refreshQueries}>
        {/* The loading and error states overlap the hero, so they need a card behind them. */}
        {overviewQuery.data ? (
          content
        ) : (
          <Card size="large" className="">
            {content}
          </Card>
        )}
        {overviewQuery.isLoading && <SectionSkeleton />}
      </ScrollContent>
    </Screen>
  );
}
