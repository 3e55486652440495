export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

const GAP = 10;
const COLUMN_COUNT = 3;
const COVER_ASPECT_RATIO = 5 / 3;

/** Index 0 is the full-width cover. The other photos follow in rows of square cells. */
export function getPhotoCell(index: number, gridWidth: number): Rectangle {
  const coverHeight = gridWidth / COVER_ASPECT_RATIO;
  if (index === 0) return { x: 0, y: 0, width: gridWidth, height: coverHeight };

  const size = (gridWidth - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const column = (index - 1) % COLUMN_COUNT;
  const row = Math.floor((index - 1) / COLUMN_COUNT);
  return {
    x: column * (size + GAP),
    y: coverHeight + GAP + row * (size + GAP),
    width: size,
    height: size,
  };
}

/** The add button takes the rest of the row after the last photo. */
export function getAddButtonCell(photoCount: number, gridWidth: number): Rectangle {
  const cell = getPhotoCell(photoCount, gridWidth);
  return { ...cell, width: gridWidth - cell.x };
}

function getDistanceToCell({ x, y }: Point, cell: Rectangle): number {
  return Math.hypot(
    Math.max(cell.x - x, 0, x - cell.x - cell.width),
    Math.max(cell.y - y, 0, y - cell.y - cell.height)
  );
}

export function findNearestPhotoIndex(point: Point, photoCount: number, gridWidth: number): number {
  const distances = Array.from({ length: photoCount }, (_, index) =>
    getDistanceToCell(point, getPhotoCell(index, gridWidth))
  );
  return distances.indexOf(Math.min(...distances));
}
