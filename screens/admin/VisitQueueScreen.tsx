import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  EmptyView,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import { GuideAssignmentRow } from '../../components/visits/GuideAssignmentRow';
import { OutcomeButtons } from '../../components/visits/OutcomeButtons';
import { VisitCard } from '../../components/visits/VisitCard';
import { VisitListSkeleton } from '../../components/visits/VisitListSkeleton';
import { useVisitQueue } from '../../hooks/useVisitAdmin';
import type { AppScreenProps } from '../../types/navigation';

const EMPTY_VIEWS = {
  unassigned: {
    illustration: 'success',
    title: 'Every visit has a guide',
    message: 'New requests appear here, earliest first.',
  },
  assigned: {
    illustration: 'noVisits',
    title: 'No scheduled visits',
    message: 'A visit stays here from its assignment until its guide marks it.',
  },
} as const;

export function VisitQueueScreen({ route }: AppScreenProps<'VisitQueue'>): ReactNode {
  const cityId = route.params?.cityId;
  const [view, setView] = useState<keyof typeof EMPTY_VIEWS>('unassigned');
  const visitsQuery = useVisitQueue({ cityId, view });
  const unassignedCount = useVisitQueue({ cityId, view: 'unassigned' }).data?.firstPage?.totalCount;

  return (
    <Screen>
      <ScreenHeader title="Guide assignment" />
      <View className="px-gutter pb-3 pt-1">
        <SegmentedControl
          options={[
            { value: 'unassigned', label: 'To assign', count: unassignedCount },
            { value: 'assigned', label: 'Assigned' },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      <PagedList
        key={view}
        query={visitsQuery}
        skeleton={<VisitListSkeleton />}
        renderItem={(visit) => (
          <VisitCard visit={visit}>
            {visit.canAssignGuide ? (
              <GuideAssignmentRow visit={visit} />
            ) : (
              <OutcomeButtons visit={visit} />
            )}
          </VisitCard>
        )}
        emptyView={<EmptyView {...EMPTY_VIEWS[view]} />}
      />
    </Screen>
  );
}
