import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  EmptyView,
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
import { formatVisitDay } from '../../utils/visits';

function describeVisit({ startsAt, property }: Visit): string {
  return `${formatVisitDay(startsAt, getToday())} · ${property.title}`;
}

export function OwnerVisitsScreen(): ReactNode {
  const [view, setView] = useState<'upcoming' | 'past'>('upcoming');
  const visitsQuery = useVisitList({ role: 'owner', view });

  return (
    <Screen>
      <ScreenHeader title="Visits to your homes" />
      <View className="px-gutter pb-3">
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
        renderItem={(visit) => (
          <RowGroup>
            <VisitRow visit={visit} subtitle={describeVisit(visit)} />
          </RowGroup>
        )}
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
