import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getToday } from '../../services/serverClock';
import type { Visit } from '../../types/api';
import { formatVisitStart, getVisitAppearance } from '../../utils/visits';
import { AppText, StatusBadge } from '../common';

interface VisitHeadingProps {
  visit: Visit;
  /** Defaults to the visit's day and time. */
  title?: string;
}

export function VisitHeading({
  visit,
  title = formatVisitStart(visit.startsAt, getToday()),
}: VisitHeadingProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <AppText variant="subheading" className="shrink">
        {title}
      </AppText>
      <StatusBadge {...getVisitAppearance(visit)} />
    </View>
  );
}
