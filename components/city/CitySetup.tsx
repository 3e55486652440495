import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCities } from '../../hooks/useCities';
import { useCityDetection } from '../../hooks/useCityDetection';
import { AppText, EmptyView, HeroHeader, ScrollContent } from '../common';
import { CityPicker } from './CityPicker';

function SetupHero({ title }: { title: string }): ReactNode {
  return (
    <View className="pb-3">
      <HeroHeader>
        <View className="gap-1 pr-20 pt-6">
          <AppText role="heading" variant="title" color="onBrand">
            {title}
          </AppText>
          <AppText variant="label" color="onBrand">
            Verified homes, no brokerage.
          </AppText>
        </View>
      </HeroHeader>
    </View>
  );
}

/** Home's content until there is a city: it tries the phone's location, then shows the picker. */
export function CitySetup(): ReactNode {
  const isFocused = useIsFocused();
  const detection = useCityDetection();
  const citiesQuery = useCities();
  const [isSkipped, setIsSkipped] = useState(false);

  const detectOnce = useEffectEvent(() => {
    if (!detection.isDetecting && !detection.failure) void detection.detectCity();
  });

  // Home also mounts under a linked screen, which the permission dialog must not interrupt.
  useEffect(() => {
    if (isFocused) detectOnce();
  }, [isFocused]);

  if (isSkipped || detection.failure || citiesQuery.errorUpdateCount > 0 || citiesQuery.isPaused) {
    return <CityPicker detection={detection} hero={<SetupHero title="Choose your city" />} />;
  }

  return (
    <ScrollContent hero={<SetupHero title="Let’s find your home" />}>
      <EmptyView
        illustration="noResults"
        title="Finding your city…"
        message="Your location is used only to show homes near you."
        action={{
          variant: 'tonal',
          label: 'Choose a city instead',
          onPress: () => setIsSkipped(true),
        }}
      />
    </ScrollContent>
  );
}
