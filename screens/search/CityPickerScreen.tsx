import type { ReactNode } from 'react';
import { CityPicker } from '../../components/city/CityPicker';
import { Screen, ScreenHeader } from '../../components/common';
import { useCityDetection } from '../../hooks/useCityDetection';
import type { AppScreenProps } from '../../types/navigation';

export function CityPickerScreen({ navigation }: AppScreenProps<'CityPicker'>): ReactNode {
  const detection = useCityDetection(navigation.goBack);

  return (
    <Screen>
      <ScreenHeader title="Choose your city" />
      <CityPicker detection={detection} onSelected={navigation.goBack} />
    </Screen>
  );
}
