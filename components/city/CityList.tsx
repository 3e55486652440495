import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCity } from '../../contexts/CityContext';
import type { City } from '../../types/api';
import { filterCities } from '../../utils/cities';
import { Avatar, EmptyView, Icon, ListRow, RowGroup } from '../common';

interface CityListProps {
  cities: City[];
  searchText: string;
  onClearSearch: () => void;
  onSelect: (city: City) => void;
}

function describeCity({ state, formerNames }: City): string {
  return formerNames.length === 0 ? state : `${state} · formerly ${formerNames.join(', ')}`;
}

export function CityList({
  cities,
  searchText,
  onClearSearch,
  onSelect,
}: CityListProps): ReactNode {
  const currentCityId = useCity().city?.id;
  const matchingCities = filterCities(cities, searchText);

  if (cities.length === 0) {
    return (
      <EmptyView
        illustration="noListings"
        title="No cities yet"
        message="Chaabi is opening soon. Check again in a few days."
      />
    );
  }
  if (matchingCities.length === 0) {
    return (
      <EmptyView
        illustration="noResults"
        title="No city matches"
        message={`Chaabi is not in “${searchText.trim()}” yet.`}
        action={{ label: 'Show all cities', onPress: onClearSearch }}
      />
    );
  }

  return (
    <RowGroup>
      {matchingCities.map((city) => (
        <ListRow
          key={city.id}
          title={city.name}
          subtitle={describeCity(city)}
          leading={
            <Avatar name={city.name} tone={city.id === currentCityId ? 'success' : 'info'} />
          }
          trailing={
            city.id === currentCityId && (
              <View aria-label="Current city">
                <Icon name="checkmark-circle" size={22} color="success" />
              </View>
            )
          }
          onPress={() => onSelect(city)}
        />
      ))}
    </RowGroup>
  );
}
