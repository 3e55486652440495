import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCity } from '../../contexts/CityContext';
import { useCities } from '../../hooks/useCities';
import type { CityDetection } from '../../hooks/useCityDetection';
import type { City } from '../../types/api';
import { Button, ListSkeleton, QueryView, ScrollContent, SearchField } from '../common';
import { CityList } from './CityList';
import { DetectionNotice } from './DetectionNotice';

interface CityPickerProps {
  detection: CityDetection;
  hero?: ReactNode;
  onSelected?: () => void;
}

export function CityPicker({ detection, hero, onSelected }: CityPickerProps): ReactNode {
  const { selectCity } = useCity();
  const citiesQuery = useCities();
  const [searchText, setSearchText] = useState('');

  function handleSelect(city: City): void {
    selectCity(city);
    onSelected?.();
  }

  return (
    <ScrollContent hero={hero} onRefresh={citiesQuery.refetch}>
      <View className="grow gap-3">
        <SearchField
          placeholder="Search for a city"
          value={searchText}
          onChangeText={setSearchText}
        />
        {searchText === '' && (
          <>
            <Button
              variant="tonal"
              icon="locate-outline"
              label="Use my location"
              isLoading={detection.isDetecting}
              onPress={detection.detectCity}
            />
            {detection.failure && <DetectionNotice failure={detection.failure} />}
          </>
        )}
        <QueryView query={citiesQuery} skeleton={<ListSkeleton className="" />}>
          {(cities) => (
            <CityList
              cities={cities}
              searchText={searchText}
              onClearSearch={() => setSearchText('')}
              onSelect={handleSelect}
            />
          )}
        </QueryView>
      </View>
    </ScrollContent>
  );
}
