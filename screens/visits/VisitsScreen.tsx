import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  EmptyView,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import { TenantVisitCard } from '../../components/visits/TenantVisitCard';
import { VisitListSkeleton } from '../../components/visits/VisitListSkeleton';
import { useVisitList } from '../../hooks/useVisits';
import type { TabScreenProps } from '../../types/navigation';

const EMPTY_TEXTS = {
  upcoming: {
    title: 'No visits planned',
    message: 'Pick a home, and a guide will show you around for free.',
  },
  past: { title: 'No past visits', message: 'Homes you have visited appear here.' },
};

export function VisitsScreen({ navigation, route }: TabScreenProps<'Visits'>): ReactNode {
  const view = route.params?.view === 'past' ? 'past' : 'upcoming';
  const visitsQuery = useVisitList({ view });
  const upcomingCount = useVisitList({ view: 'upcoming' }).data?.firstPage?.totalCount;

  return (
    <Screen>
      <ScreenHeader variant="tab" title="My visits" />
      <View className="px-gutter pb-3 pt-1">
        <SegmentedControl
          options={[
            { value: 'upcoming', label: 'Upcoming', count: upcomingCount },
            { value: 'past', label: 'Past' },
          ]}
          value={view}
          onChange={(value: typeof view) => navigation.setParams({ view: value })}
        />
      </View>
      <PagedList
        key={view}
        query={visitsQuery}
        skeleton={<VisitListSkeleton />}
        renderItem={(visit) => <TenantVisitCard visit={visit} />}
        emptyView={
          <EmptyView
            illustration="noVisits"
            {...EMPTY_TEXTS[view]}
            action={{ label: 'Find a home', onPress: () => navigation.navigate('HomeTab') }}
          />
        }
      />
    </Screen>
  );
}
