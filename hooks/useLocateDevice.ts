import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useCity } from '../contexts/CityContext';
import { requestPosition } from '../services/deviceLocation';
import type { GeoPoint } from '../types/api';
import { showToast } from '../utils/toast';

interface DeviceLocator {
  /** Resolves to the precise position, or to null after a toast has told the user why not. */
  locateDevice: () => Promise<GeoPoint | null>;
  isLocating: boolean;
}

export function useLocateDevice(): DeviceLocator {
  const { setPosition } = useCity();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<GeoPoint | null> {
    setIsLocating(true);
    const result = await requestPosition();
    setIsLocating(false);

    if (result.status === 'found') {
      setPosition(result.position);
      return result.position;
    }
    if (result.status === 'denied') {
      showToast('error', 'Location is off for Chaabi.', {
        label: 'Settings',
        onPress: openSettings,
      });
    } else {
      showToast('error', 'We could not find your location. Check that location is turned on.');
    }
    return null;
  }

  return { locateDevice, isLocating };
}
