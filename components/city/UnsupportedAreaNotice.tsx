import type { ReactNode } from 'react';
import { useCity } from '../../contexts/CityContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCities } from '../../hooks/useCities';
import { findCityAt } from '../../utils/cities';
import { Notice } from '../common';

/** Says why Home shows the saved city while the phone is outside every active city. */
export function UnsupportedAreaNotice(): ReactNode {
  const navigation = useAppNavigation();
  const { city, isManual, position } = useCity();
  const { data: cities } = useCities();

  const isUnsupported = position && cities && !findCityAt(cities, position);
  if (!isUnsupported || isManual || !city) return null;

  return (
    <Notice
      tone="warning"
      message={`Not yet available here. Showing homes in ${city.name}.`}
      action={{ label: 'Change', onPress: () => navigation.navigate('CityPicker') }}
    />
  );
}
