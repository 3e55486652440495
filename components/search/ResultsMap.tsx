import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useMapClusters, type ListingResults } from '../../hooks/useListingResults';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { useMapHomes } from '../../hooks/useMapHomes';
import { useResultsRegion } from '../../hooks/useResultsRegion';
import type { ListingQuery } from '../../services/search';
import type { City, GeoPoint, MapBounds, MapCluster } from '../../types/api';
import type { MapHandle, MapRegion } from '../../types/map';
import { playSelectionHaptic } from '../../utils/haptics';
import {
  containsPoint,
  getCloserRegion,
  getRegionBounds,
  isSinglePoint,
} from '../../utils/mapBounds';
import { createApproximateCircle, createRegion } from '../../utils/mapRegions';
import { formatHomeCount } from '../../utils/searchFilters';
import { IconButton } from '../common';
import { AppMap } from '../map/AppMap';
import { createClusterPin } from './ClusterMarkers';
import { MapFooter, type MapMessageProps } from './MapFooter';
import { VIEW_TOGGLE_HEIGHT, ViewToggle } from './ViewToggle';

const NEARBY_SPAN_METERS = 4000;
/** The height of the card strip at the default text size. */
const DEFAULT_FOOTER_HEIGHT = 128;
/** A constant, because the measured height depends on the viewport that this padding changes. */
const MAP_BOTTOM_PADDING = DEFAULT_FOOTER_HEIGHT + VIEW_TOGGLE_HEIGHT;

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

export function ResultsMap({
  city,
  query,
  results,
  headerHeight,
  onReset,
  onShowList,
}: ResultsMapProps): ReactNode {
  const { background } = useAppearance().colors;
  const mapRef = useRef<MapHandle>(null);
  const { locateDevice, isLocating } = useLocateDevice();
  const [viewport, setViewport] = useState<MapBounds>();
  const [selectedPoint, setSelectedPoint] = useState<GeoPoint>();
  const [selectionCount, setSelectionCount] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  const resultsRegion = useResultsRegion(mapRef, city, query, results);
  const clusters = useMapClusters(query, viewport);
  const strip = useMapHomes(query, viewport, selectedPoint);

  const activeHome = strip.homes?.[activeIndex];
  const activeCluster =
    activeHome && clusters.data?.find(({ bounds }) => containsPoint(bounds, activeHome));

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
          subtitle: 'Try fewer filters.',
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
        padding={{ top: headerHeight, bottom: MAP_BOTTOM_PADDING }}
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
        <LinearGradient
          colors={[background, `${background}CC`, `${background}00`]}
          style={{ height: headerHeight, pointerEvents: 'none' }}
        />
        <View style={{ bottom: footerHeight }} className="absolute right-gutter">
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
        isUpdating={clusters.isFetching}
        onPress={onShowList}
        className="self-center"
      />
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        <MapFooter
          resetKey={JSON.stringify([query, selectedPoint ?? viewport, selectionCount])}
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
