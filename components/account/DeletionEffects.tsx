import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DeletionPreview } from '../../types/api';
import { formatQuantity } from '../../utils/text';
import { Notice } from '../common';

interface DeletionEffectsProps {
  preview: DeletionPreview;
}

export function DeletionEffects({ preview }: DeletionEffectsProps): ReactNode {
  const { bookingCount, visitCount, listingCount } = preview;

  return (
    <View className="gap-3 pt-2">
      {bookingCount > 0 && (
        <Notice
          icon="wallet-outline"
          message={`We cancel your ${formatQuantity(bookingCount, 'booking')} and refund everything paid.`}
        />
      )}
      {visitCount > 0 && (
        <Notice
          icon="calendar-outline"
          message={`We cancel your ${formatQuantity(visitCount, 'upcoming visit')}.`}
        />
      )}
      {listingCount > 0 && (
        <Notice
          icon="home-outline"
          message={`We take down your ${formatQuantity(listingCount, 'listing')} and delete the photos.`}
        />
      )}
      <Notice
        icon="person-outline"
        message="We erase your name, phone, email, saved homes and tickets."
      />
      <Notice
        tone="muted"
        icon="document-text-outline"
        message="Signed agreements and payment records stay for the other party."
      />
    </View>
  );
}
