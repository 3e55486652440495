import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { updateProfile } from '../services/account';
import { useSession } from './SessionContext';

/** Saves a manually chosen city to the signed-in user's profile, and returns the profile's city id. */
export function useProfileCitySync(manualCityId: string | null): string | null {
  const { user, setUser } = useSession();

  const saveCity = useEffectEvent(() => {
    if (!user || manualCityId === null || manualCityId === user.cityId) return;
    // The choice already holds on this phone. A failed request is repeated on reconnect and launch.
    updateProfile({ cityId: manualCityId }).then(setUser, () => undefined);
  });

  useEffect(() => {
    saveCity();
    return onlineManager.subscribe((isOnline) => isOnline && saveCity());
  }, [user?.id, manualCityId]);

  return user?.cityId ?? null;
}
