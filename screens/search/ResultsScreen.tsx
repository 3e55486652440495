import type { ReactNode } from 'react';
import { EmptyView, QueryView, Screen, ScreenHeader } from '../../components/common';
import { ListingListSkeleton } from '../../components/listings/ListingCard';
import { CityResults } from '../../components/search/CityResults';
import { useCity } from '../../contexts/CityContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCities } from '../../hooks/useCities';
import type { HomeStackScreenProps } from '../../types/navigation';

/** A link can open the results before the app has a city. */
function CityPrompt(): ReactNode {
  const navigation = useAppNavigation();
  const cities = useCities();

  return (
    <>
      <ScreenHeader title="Search" />
      <QueryView query={cities} skeleton={<ListingListSkeleton />}>
        {() => (
          <EmptyView
            illustration="noResults"
            title="Where are you looking?"
            message="Choose a city to see its verified homes."
            action={{ label: 'Choose a city', onPress: () => navigation.navigate('CityPicker') }}
          />
        )}
      </QueryView>
    </>
  );
}

export function ResultsScreen({ route: { params } }: HomeStackScreenProps<'Results'>): ReactNode {
  const { city } = useCity();

  return (
    <Screen>
      {city ? (
        <CityResults key={JSON.stringify([city.id, params])} {...params} city={city} />
      ) : (
        <CityPrompt />
      )}
    </Screen>
  );
}
