import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCities } from '../../hooks/useCities';
import type { City } from '../../types/api';
import { toCityOptions } from '../../utils/options';
import { ChipTabs, EmptyView, QueryView } from '../common';

interface CityScopeProps {
  /** Without it, or if that city is inactive, the first active city is selected. */
  initialCityId: string | undefined;
  children: (cityId: string) => ReactNode;
}

/** City chips above content that belongs to exactly one city. */
export function CityScope({ initialCityId, children }: CityScopeProps): ReactNode {
  const navigation = useAppNavigation();
  const citiesQuery = useCities();
  const [selectedId, setSelectedId] = useState(initialCityId);

  function renderCities(cities: City[]): ReactNode {
    const city = cities.find(({ id }) => id === selectedId) ?? cities[0];
    if (!city) {
      return (
        <EmptyView
          illustration="noListings"
          title="No active city"
          message="Add or activate a city first."
          action={{ label: 'Manage cities', onPress: () => navigation.navigate('ManagedCities') }}
        />
      );
    }
    return (
      <>
        <View className="px-gutter pb-2">
          <ChipTabs options={toCityOptions(cities)} value={city.id} onChange={setSelectedId} />
        </View>
        <Fragment key={city.id}>{children(city.id)}</Fragment>
      </>
    );
  }

  return <QueryView query={citiesQuery}>{renderCities}</QueryView>;
}
