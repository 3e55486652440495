/** Appends the locality and the city, unless the owner typed them as part of `address`. */
export function formatFullAddress(address: string, locality: string, cityName: string): string {
  const addressParts = address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter((part) => part !== '');
  const typedNames = addressParts.map((part) => part.replace(/[\s-]*\d{6}$/, '').toLowerCase());
  const isTyped = (name: string): boolean => typedNames.includes(name.toLowerCase());
  if (isTyped(cityName)) return addressParts.join(', ');

  const missingLocalityParts = locality.split(', ').filter((name) => !isTyped(name));
  return [...addressParts, ...missingLocalityParts, cityName].join(', ');
}
