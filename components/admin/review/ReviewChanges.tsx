import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListingReview } from '../../../types/api';
import { formatBusinessDate } from '../../../utils/dates';
import { listListingChanges } from '../../../utils/listingReview';
import { formatQuantity } from '../../../utils/text';
import { AppText, Card, Icon, Notice, RemoteImage } from '../../common';

interface ReviewChangesProps {
  review: ListingReview;
}

/** What the owner has changed since the last approval. Renders nothing for a first submission. */
export function ReviewChanges({
  review: { listing, lastApproval },
}: ReviewChangesProps): ReactNode {
  if (listing.status !== 'pending' || !lastApproval) return null;

  const changes = listListingChanges(lastApproval.content, listing);
  const approvedPhotoIds = lastApproval.content.photos.map(({ id }) => id);
  const newPhotos = listing.photos.filter(({ id }) => !approvedPhotoIds.includes(id));
  const approvalDate = formatBusinessDate(lastApproval.approvedAt);
  if (changes.length === 0) {
    return (
      <Notice tone="info" message={`Nothing has changed since its approval on ${approvalDate}.`} />
    );
  }

  return (
    <Card className="gap-3 p-3">
      <Notice
        tone="warning"
        icon="git-compare-outline"
        message={`${formatQuantity(changes.length, 'change')} since approval on ${approvalDate}`}
      />
      {changes.map(({ label, before, after }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: was ${before}, now ${after}`}
          className="px-1">
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText color="textSecondary" className="shrink line-through">
              {before}
            </AppText>
            <Icon name="arrow-forward" size={14} color="textSecondary" />
            <AppText weight="extrabold" className="shrink">
              {after}
            </AppText>
          </View>
        </View>
      ))}
      {newPhotos.length > 0 && (
        <View className="gap-1 px-1">
          <AppText variant="caption" color="textSecondary">
            New photos
          </AppText>
          <View className="flex-row flex-wrap gap-2">
            {newPhotos.map((photo) => (
              <RemoteImage key={photo.id} image={photo} className="h-16 w-20 rounded-input" />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}
