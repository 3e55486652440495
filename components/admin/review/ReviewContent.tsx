import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FURNISHINGS, PROPERTY_TYPES } from '../../../constants/listings';
import type { ListingReview } from '../../../types/api';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { AppText, Card, FigureRow, Notice } from '../../common';
import { ReviewChanges } from './ReviewChanges';
import { ReviewDetails } from './ReviewDetails';
import { ReviewPhotos } from './ReviewPhotos';

interface ReviewContentProps {
  review: ListingReview;
}

export function ReviewContent({ review }: ReviewContentProps): ReactNode {
  const { listing, rejectReason } = review;
  const facts = [
    PROPERTY_TYPES[listing.type].label,
    FURNISHINGS[listing.furnishing].label,
    `Available from ${formatDate(listing.availableFrom, 'd MMM')}`,
  ];

  return (
    <View className="gap-3">
      <ReviewPhotos listing={listing} />
      <View className="gap-0.5">
        <AppText role="heading" variant="title">
          {listing.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
      </View>
      {listing.isOwnListing && (
        <Notice
          tone="info"
          message="This is your own listing, so another admin has to review it."
        />
      )}
      {rejectReason !== null && <Notice tone="danger" message={`Rejected: ${rejectReason}`} />}
      <ReviewChanges review={review} />
      <Card className="px-4 py-3">
        <FigureRow
          figures={[
            { label: 'Rent', value: formatRupees(listing.rentPaise) },
            { label: 'Deposit', value: formatRupees(listing.depositPaise) },
            { label: 'Token', value: formatRupees(listing.tokenPaise) },
            { label: 'Maint.', value: formatRupees(listing.maintenancePaise) },
          ]}
        />
      </Card>
      <ReviewDetails review={review} />
    </View>
  );
}
