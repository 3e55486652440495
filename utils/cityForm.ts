import type { City, CityInput } from '../types/api';

const DEFAULT_RADIUS_KM = 30;

/** A decimal number, optionally with the unit that a map or a search result shows after it. */
const MEASUREMENT_PATTERN = /^(\d+(?:[.,]\d+)?)\s*(?:°?\s*[NE]?|km)$/i;

interface CityFormValues {
  name: string;
  formerNames: string;
  state: string;
  lat: string;
  lng: string;
  radiusKm: string;
  active: boolean;
}

/** Unreadable text gives NaN, for which the server returns the field's error. */
function parseMeasurement(text: string): number {
  return Number(MEASUREMENT_PATTERN.exec(text.trim())?.[1]?.replace(',', '.'));
}

export function toCityFormValues(city: City | undefined): CityFormValues {
  return {
    name: city?.name ?? '',
    formerNames: city?.formerNames.join(', ') ?? '',
    state: city?.state ?? '',
    lat: String(city?.lat ?? ''),
    lng: String(city?.lng ?? ''),
    radiusKm: String(city?.radiusKm ?? DEFAULT_RADIUS_KM),
    active: city?.active ?? true,
  };
}

export function toCityInput(values: CityFormValues): CityInput {
  return {
    ...values,
    formerNames: values.formerNames
      .split(',')
      .map((name) => name.trim())
      .filter(Boolean),
    lat: parseMeasurement(values.lat),
    lng: parseMeasurement(values.lng),
    radiusKm: parseMeasurement(values.radiusKm),
  };
}
