export function formatBhk(bhk: number): string {
  return bhk === 0 ? 'Studio' : `${bhk} BHK`;
}

export function formatSharing(bedsPerRoom: number): string {
  return bedsPerRoom === 1 ? 'Private room' : `${bedsPerRoom} sharing`;
}
