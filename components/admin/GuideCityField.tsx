import type { ReactNode } from 'react';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useManagedCities } from '../../hooks/useManagedCities';
import { useSetGuideCity } from '../../hooks/useUserRoles';
import type { ManagedUser } from '../../types/api';
import { toCityOptions } from '../../utils/options';
import { showToast } from '../../utils/toast';
import { SelectField } from '../common';

interface GuideCityFieldProps {
  guide: ManagedUser;
  onChanged: (guide: ManagedUser) => void;
}

/** Saves a choice at once, and returns to the stored city if the save fails. */
export function GuideCityField({ guide, onChanged }: GuideCityFieldProps): ReactNode {
  const cities = useManagedCities().data?.items ?? [];
  const update = useSetGuideCity(guide.id);
  const { isOffline } = useConnectivity();

  function saveCity(cityId: string | null): void {
    if (isOffline) showToast('error', 'Reconnect to change their city.');
    else update.mutate(cityId, { onSuccess: onChanged });
  }

  return (
    <SelectField
      label="Shows homes in"
      hint="They are offered first for visits in this city."
      options={[{ value: null, label: 'Any city' }, ...toCityOptions(cities)]}
      value={update.isPending ? update.variables : guide.guideCityId}
      onChange={saveCity}
    />
  );
}
