import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCityFilterOptions } from '../../hooks/useManagedCities';
import { AppText, BackButton, HeroHeader, Icon, OptionSheet, Touchable } from '../common';

interface ConsoleHeroProps {
  /** Undefined for all cities. */
  cityId: string | undefined;
  onCityChange: (cityId: string | undefined) => void;
}

export function ConsoleHero({ cityId, onCityChange }: ConsoleHeroProps): ReactNode {
  const cityOptions = useCityFilterOptions();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const cityName = cityOptions.find(({ value }) => value === cityId)?.label ?? 'Inactive city';

  return (
    <View className="pb-4">
      <HeroHeader>
        <View className="flex-row items-center gap-3 pb-4">
          <BackButton />
          <View className="flex-1 items-start">
            <AppText role="heading" variant="title" color="onBrand">
              Admin console
            </AppText>
            <Touchable
              aria-label={`City: ${cityName}`}
              onPress={() => setIsChoosingCity(true)}
              className="-my-3 min-w-11 flex-row items-center gap-1 py-3">
              <AppText variant="label" color="onBrand">
                {cityName}
              </AppText>
              <Icon name="chevron-down" size={14} color="onBrand" />
            </Touchable>
          </View>
        </View>
      </HeroHeader>
      <OptionSheet
        isOpen={isChoosingCity}
        onClose={() => setIsChoosingCity(false)}
        title="City"
        options={cityOptions}
        value={cityId}
        onChange={onCityChange}
      />
    </View>
  );
}
