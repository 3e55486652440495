import { APPROXIMATE_GRID_DEGREES, type GeoPoint } from '../geo.js';

/** The most cells along the longer side of a viewport. It bounds the rows of a viewport query. */
const MAX_CELLS_PER_SIDE = 32;

/** The room that a price marker needs, as fractions of the width of a phone's map. */
const MARKER_WIDTH_FRACTION = 0.18;
const MARKER_HEIGHT_FRACTION = 0.13;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** `lat` and `lng` are the mean of the homes' approximate points, and `bounds` encloses them. */
export interface Cluster extends GeoPoint {
  homeCount: number;
  minRentPaise: number;
  bounds: Bounds;
}

/** A power of two times the approximate grid, so that cells stay the same while the map pans. */
export function getCellDegrees({ south, west, north, east }: Bounds): number {
  const gridStepCount = Math.max(north - south, east - west) / APPROXIMATE_GRID_DEGREES;
  const exponent = Math.ceil(Math.log2(Math.max(1, gridStepCount / MAX_CELLS_PER_SIDE)));
  return APPROXIMATE_GRID_DEGREES * 2 ** exponent;
}

function combineClusters(first: Cluster, second: Cluster): Cluster {
  const homeCount = first.homeCount + second.homeCount;
  return {
    lat: (first.lat * first.homeCount + second.lat * second.homeCount) / homeCount,
    lng: (first.lng * first.homeCount + second.lng * second.homeCount) / homeCount,
    homeCount,
    minRentPaise: Math.min(first.minRentPaise, second.minRentPaise),
    bounds: {
      south: Math.min(first.bounds.south, second.bounds.south),
      west: Math.min(first.bounds.west, second.bounds.west),
      north: Math.max(first.bounds.north, second.bounds.north),
      east: Math.max(first.bounds.east, second.bounds.east),
    },
  };
}

function addCluster(clusters: Cluster[], added: Cluster, viewportWidth: number): Cluster[] {
  const overlapping = clusters.find(
    ({ lat, lng }) =>
      Math.abs(lng - added.lng) < viewportWidth * MARKER_WIDTH_FRACTION &&
      Math.abs(lat - added.lat) < viewportWidth * MARKER_HEIGHT_FRACTION
  );
  if (!overlapping) return [...clusters, added];

  // The combined cluster has a new centre, which can overlap another one.
  const others = clusters.filter((cluster) => cluster !== overlapping);
  return addCluster(others, combineClusters(overlapping, added), viewportWidth);
}

/** Combines `cells` until no two markers overlap in `viewport`. Every home stays in one cluster. */
export function mergeOverlappingCells(cells: Cluster[], viewport: Bounds): Cluster[] {
  return cells.reduce<Cluster[]>(
    (clusters, cell) => addCluster(clusters, cell, viewport.east - viewport.west),
    []
  );
}
