export function formatBhk(bhk: number): string {
  return bhk === 0 ? 'Studio' : `${bhk} BHK`;
}
