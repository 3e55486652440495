import { createURL } from 'expo-linking';
import { Share } from 'react-native';
import type { ListingSummary } from '../types/api';
import { formatRupees } from './money';
import { showToast } from './toast';

/** Opens the phone's share sheet with a description of the home and its deep link. */
export function shareListing({ id, title, locality, rentPaise }: ListingSummary): void {
  // The link is part of the message because Android ignores the `url` option.
  const message = [
    title,
    `${locality} · ${formatRupees(rentPaise)} a month, with no brokerage on Chaabi`,
    createURL(`homes/${id}`),
  ].join('\n');

  Share.share({ title, message }).catch(() =>
    showToast('error', 'This device could not share the home.')
  );
}
