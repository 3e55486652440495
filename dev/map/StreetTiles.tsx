import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { projectPoint, type Camera, type Frame } from './camera';

const TILE_SIZE = 600;

/** A rounded rectangle, centred on `x` and `y` in the tile. */
type Shape = [
  color: ColorName,
  x: number,
  y: number,
  width: number,
  height: number,
  degrees?: number,
  radius?: number,
];

const STREET_OFFSETS = [18, 52, 96, 128, 170, 214, 246, 292, 330, 366, 412, 446, 492, 528, 570];

const SHAPES: Shape[] = [
  ...STREET_OFFSETS.flatMap((offset): Shape[] => [
    ['mapRoad', offset, 150, 2, 304, 9],
    ['mapRoad', offset, 450, 2, 302, -4],
    ['mapRoad', 150, offset, 304, 2, 8],
    ['mapRoad', 450, offset, 302, 2, -3],
  ]),
  ['mapPark', 190, 215, 116, 88, -24, 44],
  ['mapWater', 190, 215, 92, 64, -24, 32],
  ['mapPark', 480, 70, 120, 92, -8, 22],
  ['mapWater', 500, 84, 62, 46, 10, 23],
  ['mapPark', 60, 90, 38, 34, 20, 8],
  ['mapPark', 410, 470, 54, 38, -3, 8],
  ['mapPark', 110, 520, 40, 52, 4, 8],
  ['mapRoad', 300, 300, 8, 600],
  ['mapRoad', 4, 300, 8, 600],
  ['mapRoad', 300, 140, 600, 7],
  ['mapRoad', 300, 430, 600, 8],
  ['mapHighway', 150, 320, 324, 12, -15, 6],
  ['mapHighway', 450, 320, 324, 12, 15, 6],
];

function toShapeStyle([, x, y, width, height, degrees = 0, radius = 0]: Shape): ViewStyle {
  return {
    position: 'absolute',
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
    borderRadius: radius,
    transform: [{ rotate: `${degrees}deg` }],
  };
}

const TileShapes = memo(function TileShapes(): ReactNode {
  const { colors } = useAppearance();
  return SHAPES.map((shape, index) => (
    <View key={index} style={[toShapeStyle(shape), { backgroundColor: colors[shape[0]] }]} />
  ));
});

function listTileIndexes(start: number, end: number): number[] {
  const firstIndex = Math.floor(start);
  return Array.from({ length: Math.ceil(end) - firstIndex }, (_, index) => firstIndex + index);
}

interface StreetTilesProps {
  camera: Camera;
  frame: Frame;
  /** The height of the whole map, with its covered parts. */
  height: number;
}

/** One invented neighbourhood, repeated. It moves and scales with the camera as real tiles do. */
export function StreetTiles({ camera, frame, height }: StreetTilesProps): ReactNode {
  const scale = camera.scale / 2 ** Math.round(Math.log2(camera.scale));
  const size = TILE_SIZE * scale;
  const anchor = { lat: Math.floor(camera.lat / 5) * 5, lng: Math.floor(camera.lng / 5) * 5 };
  const origin = projectPoint(anchor, camera, frame);
  const rows = listTileIndexes(-origin.top / size, (height - origin.top) / size);
  const columns = listTileIndexes(-origin.left / size, (frame.width - origin.left) / size);

  return rows.flatMap((row, rowIndex) =>
    columns.map((column, columnIndex) => (
      <View
        key={`${rowIndex}:${columnIndex}`}
        style={{
          position: 'absolute',
          left: origin.left + (column + 0.5) * size - TILE_SIZE / 2,
          top: origin.top + (row + 0.5) * size - TILE_SIZE / 2,
          width: TILE_SIZE,
          height: TILE_SIZE,
          transform: [{ scale }],
        }}>
        <TileShapes />
      </View>
    ))
  );
}
