import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAssignGuide, useGuideCandidates } from '../../hooks/useVisitAdmin';
import type { GuideCandidate, Visit } from '../../types/api';
import { formatQuantity } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { Avatar, Button, ListRow, ListSkeleton, Notice, QueryView, StatusBadge } from '../common';

interface GuideCandidateListProps {
  visit: Visit;
  onAssigned: () => void;
}

function describeCandidate({ isLocal, cityName, upcomingVisitCount }: GuideCandidate): string {
  return [!isLocal && cityName, formatQuantity(upcomingVisitCount, 'upcoming visit')]
    .filter(Boolean)
    .join('\n');
}

export function GuideCandidateList({ visit, onAssigned }: GuideCandidateListProps): ReactNode {
  const candidatesQuery = useGuideCandidates(visit.id);
  const assignment = useAssignGuide(visit.id);
  const [showsOtherCities, setShowsOtherCities] = useState(false);

  function assignGuide(guide: GuideCandidate): void {
    assignment.mutate(guide.id, {
      onSuccess() {
        showToast('success', `${guide.name} will guide this visit`);
        onAssigned();
      },
    });
  }

  function renderAction(guide: GuideCandidate): ReactNode {
    if (guide.id === visit.guide?.id) return <StatusBadge label="Assigned" tone="success" />;
    if (!guide.isFree) return <StatusBadge label="Busy" tone="muted" />;

    const isChosen = assignment.variables === guide.id;
    return (
      <Button
        requiresConnection
        variant="tonal"
        size="small"
        label="Assign"
        accessibilityLabel={`Assign ${guide.name}`}
        disabled={assignment.isPending && !isChosen}
        isLoading={assignment.isPending && isChosen}
        onPress={() => assignGuide(guide)}
      />
    );
  }

  function renderGuides(guides: GuideCandidate[]): ReactNode {
    const visibleGuides = guides.filter((guide) => guide.isLocal || showsOtherCities);
    return (
      <View>
        {visibleGuides.length === 0 && (
          <Notice
            tone="warning"
            message="This city has no guides yet. Add one under Guides and roles."
          />
        )}
        {visibleGuides.map((guide) => (
          <ListRow
            key={guide.id}
            leading={<Avatar name={guide.name} tone={guide.isFree ? 'success' : 'muted'} />}
            title={guide.name}
            subtitle={describeCandidate(guide)}
            action={renderAction(guide)}
          />
        ))}
        {visibleGuides.length < guides.length && (
          <Button
            variant="text"
            label="Show guides in other cities"
            onPress={() => setShowsOtherCities(true)}
          />
        )}
      </View>
    );
  }

  return (
    <QueryView
      isSection
      query={candidatesQuery}
      skeleton={<ListSkeleton leading="icon" rowCount={3} className="" />}>
      {renderGuides}
    </QueryView>
  );
}
