import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import type { WizardForm } from '../../hooks/useWizardForm';
import type { GeoPoint } from '../../types/api';
import { findCityAt } from '../../utils/cities';
import { Button, FieldFrame } from '../common';
import { LocationMap } from '../map/LocationMap';
import { PinPickerSheet } from './PinPickerSheet';

interface PinFieldProps {
  form: WizardForm;
}

/** The phone's position sets the pin without a map, so the step works offline and when tiles fail. */
export function PinField({ form }: PinFieldProps): ReactNode {
  const { locateDevice, isLocating } = useLocateDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { lat, lng, cityId } = form.values;
  const pin = lat === null || lng === null ? null : { lat, lng };
  const { label, error } = form.getFrameProps('lat');

  function setPin(point: GeoPoint): void {
    form.setValues({
      lat: point.lat,
      lng: point.lng,
      cityId: cityId ?? findCityAt(form.cities, point)?.id ?? null,
    });
  }

  async function setPinToDevicePosition(): Promise<void> {
    const position = await locateDevice();
    if (position) setPin(position);
  }

  return (
    <FieldFrame label={label} error={pin ? form.errors.lat : error}>
      {pin && (
        <LocationMap
          point={pin}
          isExact
          placeholderText="Pin saved"
          className="mb-1 h-36 rounded-card"
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          size="small"
          icon="locate"
          label="Use my location"
          isLoading={isLocating}
          onPress={setPinToDevicePosition}
          className="grow"
        />
        {form.city && (
          <Button
            variant="neutral"
            size="small"
            icon="map-outline"
            label={pin ? 'Move pin' : 'Pick on map'}
            onPress={() => setIsSheetOpen(true)}
            className="grow"
          />
        )}
      </View>
      {form.city && (
        <PinPickerSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          pin={form.errors.lat ? null : pin}
          cityCenter={form.city}
          onConfirm={setPin}
        />
      )}
    </FieldFrame>
  );
}
