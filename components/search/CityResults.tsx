import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DEFAULT_SORT } from '../../constants/search';
import { useCity } from '../../contexts/CityContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackButton } from '../../hooks/useBackButton';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useListingResults } from '../../hooks/useListingResults';
import type { ListingQuery } from '../../services/search';
import type { City, GeoPoint, SearchFilters } from '../../types/api';
import type { ResultsParams } from '../../types/navigation';
import { isWithinCity } from '../../utils/cities';
import { ListingFilterSheet } from './ListingFilterSheet';
import { ResultsHeader } from './ResultsHeader';
import { ResultsList } from './ResultsList';
import { ResultsMap } from './ResultsMap';
import { TypedSearchPanel } from './TypedSearchPanel';

interface CityResultsProps extends ResultsParams {
  city: City;
}

/** One search, which the list, the map, the filter sheet and the typed search share. */
export function CityResults({ city, type, sort, open }: CityResultsProps): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { position: devicePosition } = useCity();
  const { isOffline } = useConnectivity();
  const [restoredOrigin, setRestoredOrigin] = useState<Partial<GeoPoint>>();
  const [filters, setFilters] = useState<SearchFilters>({ type: type && [type], sort });
  const [overlay, setOverlay] = useState(open);
  const [hasShownResults, setHasShownResults] = useState(open !== 'search');
  const [isMapShown, setIsMapShown] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);

  const position =
    devicePosition && isWithinCity(devicePosition, city) ? devicePosition : undefined;
  // A search by distance is cached under the position that the phone had then.
  const origin = isOffline && restoredOrigin ? restoredOrigin : position;
  const debouncedFilters = useDebouncedValue(filters);
  const query: ListingQuery = {
    ...debouncedFilters,
    ...(debouncedFilters.sort === 'distance' && origin),
    cityId: city.id,
  };
  const results = useListingResults(query);

  const changeFilters = (changes: SearchFilters): void =>
    setFilters((current) => ({ ...current, ...changes }));
  const resetFilters = (): void => setFilters({});
  const closeOverlay = (): void => setOverlay(undefined);
  const cancelSearch = hasShownResults ? closeOverlay : navigation.goBack;

  function startSearch(newFilters: SearchFilters): void {
    setFilters(newFilters);
    setHasShownResults(true);
    closeOverlay();
  }

  function restoreSearch({ cityId: _cityId, lat, lng, ...cachedFilters }: ListingQuery): void {
    setFilters(cachedFilters);
    setRestoredOrigin({ lat, lng });
  }

  useBackButton(isFocused && isMapShown && !overlay, () => setIsMapShown(false));
  useBackButton(isFocused && overlay === 'search', cancelSearch);

  return (
    <>
      <View
        // Otherwise `aria-hidden` would unflatten the view, which detaches the native map.
        collapsable={false}
        testID="results"
        aria-hidden={overlay === 'search'}
        className="flex-1">
        {isMapShown && (
          <ResultsMap
            city={city}
            query={query}
            results={results}
            headerHeight={headerHeight}
            onReset={resetFilters}
            onShowList={() => setIsMapShown(false)}
          />
        )}
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          <ResultsHeader
            cityName={city.name}
            filters={filters}
            onChange={changeFilters}
            onOpenSearch={() => setOverlay('search')}
            onOpenFilters={() => setOverlay('filters')}
          />
        </View>
        {!isMapShown && (
          <ResultsList
            cityName={city.name}
            query={query}
            results={results}
            position={position}
            sort={filters.sort ?? DEFAULT_SORT}
            onSortChange={(newSort) => changeFilters({ sort: newSort })}
            onReset={resetFilters}
            onRestoreSearch={restoreSearch}
            onShowMap={() => setIsMapShown(true)}
          />
        )}
      </View>
      {overlay === 'search' && (
        <TypedSearchPanel
          city={city}
          filters={filters}
          onSearch={startSearch}
          onCancel={cancelSearch}
        />
      )}
      <ListingFilterSheet
        isOpen={overlay === 'filters'}
        filters={filters}
        query={query}
        results={results}
        onChange={changeFilters}
        onReset={resetFilters}
        onClose={closeOverlay}
      />
    </>
  );
}
