import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { CITIES_QUERY } from '../services/cities';
import { loadCityPreference, storeCityPreference } from '../services/cityStorage';
import { readPositionIfPermitted } from '../services/deviceLocation';
import type { City, GeoPoint } from '../types/api';
import { resolveCityChoice, type CityChoice } from '../utils/cities';
import { useProfileCitySync } from './useProfileCitySync';
import { useRequiredContext } from './useRequiredContext';

interface CityValue {
  /** Null until a city has been detected or picked. */
  city: City | null;
  /** The user picked `city`, so it holds wherever the phone is. */
  isManual: boolean;
  selectCity: (city: City, source?: 'manual' | 'detected') => void;
  /** The phone's last known position, rounded to about 100 m. It can be outside `city`. */
  position: GeoPoint | null;
  setPosition: (position: GeoPoint) => void;
}

const CityContext = createContext<CityValue | null>(null);

/** Keeps GPS jitter out of query keys, and the exact position out of requests and storage. */
function roundPosition({ lat, lng }: GeoPoint): GeoPoint {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function CityProvider({ children }: PropsWithChildren): ReactNode {
  const { data: cities } = useQuery(CITIES_QUERY);
  const [isRestored, setIsRestored] = useState(false);
  const [choice, setChoice] = useState<CityChoice | null>(null);
  const [position, setRoundedPosition] = useState<GeoPoint | null>(null);
  const profileCityId = useProfileCitySync(choice?.isManual ? choice.city.id : null);

  const setPosition = useCallback(
    (point: GeoPoint) => setRoundedPosition(roundPosition(point)),
    []
  );
  const selectCity = useCallback<CityValue['selectCity']>(
    (city, source = 'manual') => setChoice({ city, isManual: source === 'manual' }),
    []
  );

  if (isRestored && cities) {
    const resolvedChoice = resolveCityChoice(cities, {
      savedChoice: choice,
      position,
      profileCityId,
    });
    if (resolvedChoice?.city !== choice?.city) setChoice(resolvedChoice);
  }

  useEffect(() => {
    async function restoreAndLocate(): Promise<void> {
      const preference = await loadCityPreference();
      setChoice(preference);
      setRoundedPosition(preference?.position ?? null);
      setIsRestored(true);

      // Only Home asks for the permission, so no dialog covers a screen that a link opened.
      const result = await readPositionIfPermitted();
      if (result.status === 'found') setPosition(result.position);
      if (result.status === 'denied') setRoundedPosition(null);
    }
    void restoreAndLocate();
  }, [setPosition]);

  useEffect(() => {
    if (choice) void storeCityPreference({ ...choice, position });
  }, [choice, position]);

  const city = choice?.city ?? null;
  const isManual = choice?.isManual ?? false;
  const value = useMemo(
    () => ({ city, isManual, selectCity, position, setPosition }),
    [city, isManual, selectCity, position, setPosition]
  );
  if (!isRestored) return null;

  return <CityContext.Provider value={value}>{children}</CityContext.Provider>;
}

export function useCity(): CityValue {
  return useRequiredContext(CityContext, 'CityProvider');
}
