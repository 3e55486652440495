import { openURL } from 'expo-linking';
import { formatPhone } from './text';
import { showToast } from './toast';

export function openDialer(phone: string): void {
  openURL(`tel:${phone}`).catch(() =>
    showToast('error', `This device cannot make calls. The number is ${formatPhone(phone)}.`)
  );
}
