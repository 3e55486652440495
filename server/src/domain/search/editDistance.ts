/** The optimal string alignment distance: insertions, deletions, substitutions and transpositions. */
export function getEditDistance(source: string, target: string): number {
  const columnCount = target.length + 1;
  const distances: number[] = [];
  const getDistance = (row: number, column: number): number =>
    row === 0 || column === 0 ? row + column : (distances[row * columnCount + column] ?? Infinity);

  for (let row = 1; row <= source.length; row++) {
    for (let column = 1; column <= target.length; column++) {
      const isEqual = source[row - 1] === target[column - 1];
      const isTransposed =
        source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      distances[row * columnCount + column] = Math.min(
        getDistance(row - 1, column) + 1,
        getDistance(row, column - 1) + 1,
        getDistance(row - 1, column - 1) + (isEqual ? 0 : 1),
        isTransposed ? getDistance(row - 2, column - 2) + 1 : Infinity
      );
    }
  }
  return getDistance(source.length, target.length);
}
