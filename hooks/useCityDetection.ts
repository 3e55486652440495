import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useCity } from '../contexts/CityContext';
import { CITIES_QUERY } from '../services/cities';
import { requestPosition } from '../services/deviceLocation';
import { findCityAt } from '../utils/cities';

/** `unsupported` means that the phone is outside every active city. */
export type DetectionFailure = 'denied' | 'unavailable' | 'unsupported';

export interface CityDetection {
  /** Asks for the phone's position and selects the city there. */
  detectCity: () => Promise<void>;
  isDetecting: boolean;
  failure: DetectionFailure | null;
}

export function useCityDetection(onDetected?: () => void): CityDetection {
  const queryClient = useQueryClient();
  const { selectCity, setPosition } = useCity();
  const [isDetecting, setIsDetecting] = useState(false);
  const [failure, setFailure] = useState<DetectionFailure | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function detectCity(): Promise<void> {
    setIsDetecting(true);
    const [result, cities] = await Promise.all([
      requestPosition(),
      queryClient.ensureQueryData(CITIES_QUERY).catch(() => null),
    ]);
    // The user has picked a city or left the picker meanwhile.
    if (!isMountedRef.current) return;

    setIsDetecting(false);
    if (result.status !== 'found') return setFailure(result.status);
    setPosition(result.position);
    if (!cities) return;

    const city = findCityAt(cities, result.position);
    if (!city) return setFailure('unsupported');
    selectCity(city, 'detected');
    onDetected?.();
  }

  return { detectCity, isDetecting, failure };
}
