import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMapClusters, type ListingResults } from '../../hooks/useListingResults';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { useMapHomes } from '../../hooks/useMapHomes';
import type { ListingQuery } from '../../services/search';
import type { City, GeoPoint, MapBounds, MapCluster } from '../../types/api';
import type { MapHandle, MapRegion } from '../../types/map';
import { playSelectionHaptic } from '../../utils/haptics';
import {
  containsPoint,
  getCloserRegion,
  getEnclosingRegion,
  getPointBounds,
  getRegionBounds,
  isSinglePoint,
} from '../../utils/mapBounds';
import { createApproximateCircle, createRegion } from '../../utils/mapRegions';
import { formatHomeCount } from '../../utils/searchFilters';
import { IconButton } from '../common';
import { AppMap } from '../map/AppMap';
import { createClusterPin } from './ClusterMarkers';
import { MapFooter, type MapMessageProps } from './MapFooter';
import { ViewToggle } from './ViewToggle';

const CITY_SPAN_METERS = 20_000;
const NEARBY_SPAN_METERS = 4000;
/** The height of the card strip at the default text size. */
const FOOTER_HEIGHT = 128;

interface ResultsMapProps {
  city: City;
  query: ListingQuery;
  /** The results of `query` in the whole city. */
  results: ListingResults;
  /** The height of the header that floats over the map. */
  headerHeight: number;
  onReset: () => void;
  onShowList: () => void;
}

function getResultsRegion(homes: GeoPoint[] | undefined, city: City): MapRegion {
  return homes?.length
    ? getEnclosingRegion(getPointBounds(homes))
    : createRegion(city, CITY_SPAN_METERS);
}

export function ResultsMap({
  city,
  query,
  results,
  headerHeight,
  onReset,
  onShowList,
}: ResultsMapProps): ReactNode {
  const mapRef = useRef<MapHandle>(null);
  const { locateDevice, isLocating } = useLocateDevice();
  const [viewport, setViewport] = useState<MapBounds>();
  const [selectedPoint, setSelectedPoint] = useState<GeoPoint>();
  const [selectionCount, setSelectionCount] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const clusters = useMapClusters(query, viewport);
  const strip = useMapHomes(query, viewport, selectedPoint);

  // The strip remounts at its first card whenever it is asked for other homes, or a marker is pressed.
  const stripKey = JSON.stringify([query, selectedPoint ?? viewport, selectionCount]);
  const activeHome = strip.homes?.[activeIndex];
  const activeCluster =
    activeHome && clusters.data?.find(({ bounds }) => containsPoint(bounds, activeHome));

  // The map moves when the search names another area. Other filters leave it where the user put it.
  const resultsRegion = getResultsRegion(results.data?.items, city);
  const areaKey = JSON.stringify([query.localities, query.q]);
  const hasCurrentResults = results.isSuccess && !results.isPlaceholderData;
  const shownAreaKeyRef = useRef(hasCurrentResults ? areaKey : undefined);
  useEffect(() => {
    if (!hasCurrentResults || shownAreaKeyRef.current === areaKey) return;
    shownAreaKeyRef.current = areaKey;
    mapRef.current?.moveTo(resultsRegion);
  }, [hasCurrentResults, areaKey, resultsRegion]);

  function changeViewport(region: MapRegion): void {
    const bounds = getRegionBounds(region);
    setViewport(bounds);
    if (selectedPoint && !containsPoint(bounds, selectedPoint)) setSelectedPoint(undefined);
  }

  function openCluster({ bounds }: MapCluster): void {
    playSelectionHaptic();
    if (isSinglePoint(bounds)) {
      setSelectedPoint({ lat: bounds.south, lng: bounds.west });
      setSelectionCount(selectionCount + 1);
    } else if (viewport) {
      mapRef.current?.moveTo(getCloserRegion(bounds, viewport));
    }
  }

  function retryFailedQueries(): void {
    if (clusters.isError) void clusters.refetch();
    if (strip.results.isError) void strip.results.refetch();
  }

  async function moveToDevice(): Promise<void> {
    const position = await locateDevice();
    if (position) mapRef.current?.moveTo(createRegion(position, NEARBY_SPAN_METERS));
  }

  const firstPage = results.data?.firstPage;
  const emptyMessage: MapMessageProps =
    firstPage?.totalCount === 0
      ? {
          title: 'No homes match these filters',
          subtitle: 'Remove a filter to see more.',
          action: { label: 'Reset', onPress: onReset },
        }
      : {
          title: 'No homes here',
          subtitle: 'Move the map or zoom out.',
          action: { label: 'Show all', onPress: () => mapRef.current?.moveTo(resultsRegion) },
        };

  return (
    <View className="absolute inset-0 justify-end">
      <AppMap
        ref={mapRef}
        initialRegion={resultsRegion}
        padding={{ top: headerHeight, bottom: FOOTER_HEIGHT }}
        pins={clusters.data?.map((cluster) => ({
          ...createClusterPin(cluster, cluster === activeCluster ? activeHome : undefined),
          onPress: () => openCluster(cluster),
        }))}
        circle={
          activeCluster && isSinglePoint(activeCluster.bounds)
            ? createApproximateCircle(activeCluster.center)
            : undefined
        }
        onRegionChange={changeViewport}
        placeholderText={activeHome ? `${activeHome.locality}, ${city.name}` : city.name}
        className="absolute inset-0">
        <View style={{ bottom: FOOTER_HEIGHT }} className="absolute right-gutter">
          <IconButton
            icon="locate-outline"
            label="Show homes near me"
            disabled={isLocating}
            onPress={moveToDevice}
          />
        </View>
      </AppMap>
      <ViewToggle
        icon="list-outline"
        label={firstPage ? `List · ${formatHomeCount(firstPage)}` : 'List'}
        onPress={onShowList}
        className="self-center"
      />
      <View>
        <MapFooter
          key={stripKey}
          {...strip}
          hasFailed={clusters.isLoadingError || strip.results.isLoadingError}
          emptyMessage={emptyMessage}
          onRetry={retryFailedQueries}
          onActiveChange={setActiveIndex}
        />
      </View>
    </View>
  );
}
