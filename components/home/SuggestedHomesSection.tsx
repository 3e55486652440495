import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCity } from '../../contexts/CityContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHomeNavigation } from '../../hooks/useHomeNavigation';
import { useSuggestedHomes } from '../../hooks/useSuggestedHomes';
import type { City } from '../../types/api';
import { isWithinCity } from '../../utils/cities';
import { getDistanceKm } from '../../utils/geo';
import { Button, EmptyView, QueryView, Section, TextLink } from '../common';
import { CompactListingCard, CompactListingListSkeleton } from '../listings/CompactListingCard';
import { SaveButton } from '../saved/SaveButton';

interface SuggestedHomesSectionProps {
  city: City;
}

function NoHomesView({ city }: SuggestedHomesSectionProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <EmptyView
      title={`No homes in ${city.name} yet`}
      message="New homes appear here as soon as we verify them."
      action={{ label: 'Choose another city', onPress: () => navigation.navigate('CityPicker') }}
    />
  );
}

export function SuggestedHomesSection({ city }: SuggestedHomesSectionProps): ReactNode {
  const navigation = useHomeNavigation();
  const { position } = useCity();
  const origin = position && isWithinCity(position, city) ? position : null;
  const query = useSuggestedHomes(city.id, origin);
  if (query.data?.length === 0) return <NoHomesView city={city} />;

  function openResults(): void {
    navigation.navigate('Results', { sort: origin ? 'distance' : 'newest' });
  }

  return (
    <Section
      title={origin ? 'Near you' : `New in ${city.name}`}
      trailing={
        <TextLink label="See all" accessibilityLabel="See all homes" onPress={openResults} />
      }>
      <QueryView isSection query={query} skeleton={<CompactListingListSkeleton />}>
        {(listings) => (
          <View className="gap-3">
            {listings.map((listing) => (
              <CompactListingCard
                key={listing.id}
                listing={listing}
                distanceKm={origin ? getDistanceKm(origin, listing) : undefined}
                accessory={<SaveButton listing={listing} variant="plain" />}
              />
            ))}
            <Button variant="tonal" label={`More homes in ${city.name}`} onPress={openResults} />
          </View>
        )}
      </QueryView>
    </Section>
  );
}
