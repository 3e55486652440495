import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useConnectivity } from '../../hooks/useConnectivity';
import { getToday } from '../../services/serverClock';
import type { Visit } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { formatVisitStart } from '../../utils/visits';
import { Button, ListRow, Notice, Sheet } from '../common';
import { GuideCandidateList } from './GuideCandidateList';

interface GuideAssignmentRowProps {
  visit: Visit;
}

/** Shows an admin the visit's guide, and opens a sheet that assigns one. */
export function GuideAssignmentRow({ visit }: GuideAssignmentRowProps): ReactNode {
  const { guide, property, startsAt } = visit;
  const { isOffline } = useConnectivity();
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);

  return (
    <>
      <View className="rounded-card bg-background px-3">
        <ListRow
          title={guide ? `Guide: ${guide.firstName}` : 'No guide yet'}
          subtitle={`For ${visit.tenantName}`}
          action={
            <Button
              requiresConnection
              size="small"
              variant={guide ? 'tonal' : 'primary'}
              label={guide ? 'Reassign' : 'Assign'}
              onPress={() => setIsChoosing(true)}
            />
          }
        />
      </View>
      {visit.isGuideOverdue && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={`Without a guide, this visit will be cancelled at ${formatTime(startsAt)}.`}
        />
      )}
      {isOffline && <Notice message="Reconnect to assign a guide." />}
      <Sheet isOpen={isChoosing} onClose={closeSheet} title="Choose a guide">
        <Notice
          tone="info"
          icon="calendar-clear-outline"
          message={`${formatVisitStart(startsAt, getToday())} · ${property.locality ?? property.title}`}
        />
        <GuideCandidateList visit={visit} onAssigned={closeSheet} />
      </Sheet>
    </>
  );
}
