import { useEffect, useRef, type RefObject } from 'react';
import type { ListingQuery } from '../services/search';
import type { City } from '../types/api';
import type { MapHandle, MapRegion } from '../types/map';
import { getEnclosingRegion, getPointBounds } from '../utils/mapBounds';
import { createRegion } from '../utils/mapRegions';
import type { ListingResults } from './useListingResults';

const CITY_SPAN_METERS = 20_000;

/**
 * Returns the region around the loaded `results`, and moves the map there when the search names
 * another area. Other filters leave the map where the user put it.
 */
export function useResultsRegion(
  mapRef: RefObject<MapHandle | null>,
  city: City,
  query: ListingQuery,
  results: ListingResults
): MapRegion {
  const homes = results.data?.items ?? [];
  const region =
    homes.length > 0
      ? getEnclosingRegion(getPointBounds(homes))
      : createRegion(city, CITY_SPAN_METERS);

  const areaKey = JSON.stringify([query.localities, query.q]);
  const hasCurrentHomes = homes.length > 0 && !results.isPlaceholderData;
  const shownAreaKeyRef = useRef(hasCurrentHomes ? areaKey : undefined);

  useEffect(() => {
    if (!hasCurrentHomes || shownAreaKeyRef.current === areaKey) return;
    shownAreaKeyRef.current = areaKey;
    mapRef.current?.moveTo(region);
  }, [hasCurrentHomes, areaKey, region, mapRef]);

  return region;
}
