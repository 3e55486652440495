import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AdminSummary } from '../../types/api';
import { Notice } from '../common';

interface SetupNoticesProps {
  summary: AdminSummary;
}

/** What an admin has to add before tenants can visit a home. */
export function SetupNotices({ summary }: SetupNoticesProps): ReactNode {
  const navigation = useAppNavigation();
  const { activeCityCount, cityWithoutSlots, cityWithoutGuides } = summary;

  if (activeCityCount === 0) {
    return (
      <Notice
        tone="warning"
        icon="map-outline"
        message="No one can list or search until a city is active."
        action={{ label: 'Add city', onPress: () => navigation.navigate('CityEditor') }}
      />
    );
  }
  if (!cityWithoutSlots && !cityWithoutGuides) return null;

  return (
    <View className="gap-2">
      {cityWithoutSlots && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={`${cityWithoutSlots.name} has no slots, so no one can book a visit.`}
          action={{
            label: 'Add slots',
            onPress: () => navigation.navigate('SlotTemplates', { cityId: cityWithoutSlots.id }),
          }}
        />
      )}
      {cityWithoutGuides && (
        <Notice
          tone="warning"
          icon="walk-outline"
          message={`${cityWithoutGuides.name} has no guide to show its homes.`}
          action={{ label: 'Add guide', onPress: () => navigation.navigate('UserRoles') }}
        />
      )}
    </View>
  );
}
