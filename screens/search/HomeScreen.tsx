import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NextStepCard } from '../../components/booking/NextStepCard';
import { CitySetup } from '../../components/city/CitySetup';
import { UnsupportedAreaNotice } from '../../components/city/UnsupportedAreaNotice';
import { Screen, ScrollContent } from '../../components/common';
import { CollectionsSection } from '../../components/home/CollectionsSection';
import { HomeHero } from '../../components/home/HomeHero';
import { SuggestedHomesSection } from '../../components/home/SuggestedHomesSection';
import { TypeShortcuts } from '../../components/home/TypeShortcuts';
import { useCity } from '../../contexts/CityContext';

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  const { city } = useCity();

  return (
    <Screen>
      {city ? (
        <ScrollContent
          key={city.id}
          hero={<HomeHero cityName={city.name} />}
          onRefresh={() => queryClient.invalidateQueries()}>
          <View className="gap-3">
            <UnsupportedAreaNotice />
            <TypeShortcuts />
            <NextStepCard />
          </View>
          <CollectionsSection cityId={city.id} />
          <SuggestedHomesSection city={city} />
        </ScrollContent>
      ) : (
        <CitySetup />
      )}
    </Screen>
  );
}
