import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  EmptyView,
  ListSkeleton,
  PagedList,
  RowGroup,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import { VisitRow } from '../../components/visits/VisitRow';
import { useVisitList } from '../../hooks/useVisits';
import { getToday } from '../../services/serverClock';
import type { Visit } from '../../types/api';
import { toBusinessDate } from '../../utils/dates';
import { formatVisitDay } from '../../utils/visits';

export function OwnerVisitsScreen(): ReactNode {
  const [view, setView] = useState<'upcoming' | 'past'>('upcoming');
  const visitsQuery = useVisitList({ role: 'owner', view });

  function renderVisit(visit: Visit, index: number): ReactElement {
    const previousVisit = visitsQuery.data?.items[index - 1];
    const isFirstOfDay =
      !previousVisit || toBusinessDate(previousVisit.startsAt) !== toBusinessDate(visit.startsAt);
    return (
      <View className="gap-2.5">
        {isFirstOfDay && (
          <AppText role="heading" variant="subheading" className="pt-2">
            {formatVisitDay(visit.startsAt, getToday())}
          </AppText>
        )}
        <RowGroup>
          <VisitRow visit={visit} />
        </RowGroup>
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Visits to your homes" />
      <View className="px-gutter pb-3 pt-1">
        <SegmentedControl
          options={[
            { value: 'upcoming', label: 'Upcoming' },
            { value: 'past', label: 'Past' },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      <PagedList
        key={view}
        query={visitsQuery}
        skeleton={<ListSkeleton leading="icon" />}
        renderItem={renderVisit}
        emptyView={
          <EmptyView
            illustration="noVisits"
            title={`No ${view} visits`}
            message="Tenants can book a guided visit to each of your verified homes."
          />
        }
      />
    </Screen>
  );
}
