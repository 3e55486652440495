import type { ReactNode } from 'react';
import {
  EmptyView,
  MenuRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { SlotScheduleForm } from '../../components/visits/SlotScheduleForm';
import { useCities } from '../../hooks/useCities';
import { useSlotSchedule } from '../../hooks/useVisitAdmin';
import type { AppScreenProps } from '../../types/navigation';

interface CityScheduleProps {
  cityId: string;
}

function CitySchedule({ cityId }: CityScheduleProps): ReactNode {
  const scheduleQuery = useSlotSchedule(cityId);
  return (
    <QueryView query={scheduleQuery}>
      {(schedule) => <SlotScheduleForm cityId={cityId} schedule={schedule} />}
    </QueryView>
  );
}

/** Without `cityId` it lists the cities to choose from. */
export function SlotTemplatesScreen({
  navigation,
  route,
}: AppScreenProps<'SlotTemplates'>): ReactNode {
  const cityId = route.params?.cityId;
  const citiesQuery = useCities();
  const cityName = citiesQuery.data?.find((city) => city.id === cityId)?.name;

  return (
    <Screen>
      <ScreenHeader title={cityName ? `Slots in ${cityName}` : 'Slot templates'} />
      {cityId ? (
        <CitySchedule key={cityId} cityId={cityId} />
      ) : (
        <QueryView query={citiesQuery}>
          {(cities) =>
            cities.length === 0 ? (
              <EmptyView
                illustration="noResults"
                title="No active cities"
                message="Add a city in the admin console, then set its slots here."
              />
            ) : (
              <ScrollContent onRefresh={citiesQuery.refetch}>
                <RowGroup>
                  {cities.map((city) => (
                    <MenuRow
                      key={city.id}
                      icon="business-outline"
                      label={city.name}
                      onPress={() => navigation.push('SlotTemplates', { cityId: city.id })}
                    />
                  ))}
                </RowGroup>
              </ScrollContent>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
