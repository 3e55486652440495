import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Visit } from '../../types/api';
import { openDirections } from '../../utils/links';
import { Divider, MenuRow } from '../common';
import { MeetingPointRow } from './MeetingPointRow';

interface StaffVisitLinksProps {
  visit: Visit;
}

/** Directions and the meeting point, for the guide of an active visit or an admin. */
export function StaffVisitLinks({ visit }: StaffVisitLinksProps): ReactNode {
  const { location, canSetMeetingPoint } = visit;
  if (!location || !canSetMeetingPoint) return null;

  return (
    <View className="rounded-card bg-background px-3">
      <MenuRow
        icon="navigate-outline"
        label="Open in Maps"
        onPress={() => openDirections(location)}
      />
      <Divider />
      <MeetingPointRow visit={visit} />
    </View>
  );
}
