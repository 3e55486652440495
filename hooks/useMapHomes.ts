import type { ListingQuery } from '../services/search';
import type { GeoPoint, ListingSummary, MapBounds } from '../types/api';
import { containsPoint, getPointBounds } from '../utils/mapBounds';
import { useConnectivity } from './useConnectivity';
import { useListingResults, type ListingResults } from './useListingResults';

interface MapHomes {
  /** Undefined until there is something to show. */
  homes: ListingSummary[] | undefined;
  /** The query that supplies the next homes. */
  results: ListingResults;
}

/** The homes of the card strip: all of those on `selectedPoint`, then the others in `viewport`. */
export function useMapHomes(
  query: ListingQuery,
  viewport: MapBounds | undefined,
  selectedPoint: GeoPoint | undefined
): MapHomes {
  const pointBounds = selectedPoint && getPointBounds([selectedPoint]);
  // Offline, the strip falls back to the cached homes of the list.
  const { isOffline } = useConnectivity();
  const viewportResults = useListingResults(isOffline ? query : { ...query, ...viewport });
  const pointResults = useListingResults({ ...query, ...pointBounds }, pointBounds !== undefined);
  if (!pointBounds) return { homes: viewportResults.data?.items, results: viewportResults };

  const viewportHomes = viewportResults.data?.items ?? [];
  if (!pointResults.data || pointResults.isPlaceholderData) {
    const knownHomes = viewportHomes.filter((home) => containsPoint(pointBounds, home));
    return knownHomes.length > 0
      ? { homes: knownHomes, results: viewportResults }
      : { homes: undefined, results: pointResults };
  }
  if (pointResults.hasNextPage) return { homes: pointResults.data.items, results: pointResults };

  const otherHomes = viewportHomes.filter((home) => !containsPoint(pointBounds, home));
  return { homes: [...pointResults.data.items, ...otherHomes], results: viewportResults };
}
