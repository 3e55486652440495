import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { GeoPoint } from '../../types/api';
import { createRegion } from '../../utils/mapRegions';
import { AppText, Button, Icon, Sheet } from '../common';
import { AppMap } from '../map/AppMap';

const STREET_SPAN_METERS = 500;
const CITY_SPAN_METERS = 14_000;
const MAP_HEIGHT_FRACTION = 0.48;
const PIN_SIZE = 44;

interface PinPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The current pin. Without one the map starts on the whole city. */
  pin: GeoPoint | null;
  cityCenter: GeoPoint;
  onConfirm: (pin: GeoPoint) => void;
}

/** The pin stays in the centre, and the owner moves the map under it. */
export function PinPickerSheet({
  isOpen,
  onClose,
  pin,
  cityCenter,
  onConfirm,
}: PinPickerSheetProps): ReactNode {
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const [movedPin, setMovedPin] = useState<GeoPoint | null>(null);

  function closeSheet(): void {
    setMovedPin(null);
    onClose();
  }

  function confirmPin(): void {
    if (movedPin) onConfirm(movedPin);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Place the pin"
      footer={
        <Button
          label="Confirm pin"
          disabled={!movedPin && !pin}
          onPress={confirmPin}
          className="flex-1"
        />
      }>
      <AppText color="textSecondary">
        Move and zoom the map until the pin is on your building.
      </AppText>
      <View style={{ height: mapHeight }}>
        <AppMap
          initialRegion={
            pin ? createRegion(pin, STREET_SPAN_METERS) : createRegion(cityCenter, CITY_SPAN_METERS)
          }
          onRegionChange={({ lat, lng }, isGesture) => isGesture && setMovedPin({ lat, lng })}
          placeholderText="Use your current location instead"
          className="flex-1 rounded-card">
          <View
            style={{ paddingBottom: PIN_SIZE }}
            className="pointer-events-none absolute inset-0 items-center justify-center">
            <Icon name="location-sharp" size={PIN_SIZE} color="primary" />
          </View>
        </AppMap>
      </View>
    </Sheet>
  );
}
