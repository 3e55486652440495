import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { GeoPoint } from '../types/api';
import { formatPhone } from './text';
import { showToast } from './toast';

export function openDialer(phone: string): void {
  openURL(`tel:${phone}`).catch(() =>
    showToast('error', `This device cannot make calls. The number is ${formatPhone(phone)}.`)
  );
}

/** Opens the route to a point in the phone's maps app, or in its browser if it has none. */
export function openDirections({ lat, lng }: GeoPoint): void {
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  openURL(url).catch(() => showToast('error', 'This device cannot open maps.'));
}
