import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Visit } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { getVisitAppearance } from '../../utils/visits';
import { AppText, ListRow, StatusBadge } from '../common';

interface VisitRowProps {
  visit: Visit;
  /** Defaults to the home's title. */
  subtitle?: string;
}

/** A visit in a `RowGroup`, for its owner or its guide. */
export function VisitRow({ visit, subtitle = visit.property.title }: VisitRowProps): ReactNode {
  const navigation = useAppNavigation();
  const [time, meridiem] = formatTime(visit.startsAt).split(/\s/);

  return (
    <ListRow
      leading={
        <View className="min-w-[52px] items-center rounded-input bg-surface-muted px-1.5 py-1">
          <AppText weight="extrabold">{time}</AppText>
          <AppText variant="micro" color="textSecondary">
            {meridiem}
          </AppText>
        </View>
      }
      title={visit.tenantName}
      subtitle={subtitle}
      badge={<StatusBadge {...getVisitAppearance(visit)} />}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}
