import type { ReactNode } from 'react';
import {
  EmptyView,
  MenuRow,
  QueryView,
  RowGroup,
  RowGroupSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { SlotScheduleForm } from '../../components/visits/SlotScheduleForm';
import { useManagedCities } from '../../hooks/useManagedCities';
import { useSlotSchedule } from '../../hooks/useVisitAdmin';
import type { ManagedCities } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

interface CityScheduleProps {
  cityId: string;
}

function CitySchedule({ cityId }: CityScheduleProps): ReactNode {
  const scheduleQuery = useSlotSchedule(cityId);
  return (
    <QueryView query={scheduleQuery} skeleton={<RowGroupSkeleton />}>
      {(schedule) => <SlotScheduleForm cityId={cityId} schedule={schedule} />}
    </QueryView>
  );
}

/** Without `cityId` it lists the cities, inactive ones too, so that slots can precede a launch. */
export function SlotTemplatesScreen({
  navigation,
  route,
}: AppScreenProps<'SlotTemplates'>): ReactNode {
  const cityId = route.params?.cityId;
  const citiesQuery = useManagedCities();
  const cityName = citiesQuery.data?.items.find((city) => city.id === cityId)?.name;

  function renderCities({ items: cities }: ManagedCities): ReactNode {
    if (cities.length === 0) {
      return (
        <EmptyView
          illustration="noVisits"
          title="No cities yet"
          message="Each city has its own visit slots."
          action={{ label: 'Add city', onPress: () => navigation.navigate('CityEditor') }}
        />
      );
    }
    return (
      <ScrollContent onRefresh={citiesQuery.refetch}>
        <RowGroup>
          {cities.map((city) => (
            <MenuRow
              key={city.id}
              icon="business-outline"
              label={city.name}
              value={city.active ? undefined : 'Inactive'}
              onPress={() => navigation.push('SlotTemplates', { cityId: city.id })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={cityName ? `Slots in ${cityName}` : 'Slot templates'} />
      {cityId ? (
        <CitySchedule key={cityId} cityId={cityId} />
      ) : (
        <QueryView query={citiesQuery} skeleton={<RowGroupSkeleton />}>
          {renderCities}
        </QueryView>
      )}
    </Screen>
  );
}
