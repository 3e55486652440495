import type { ReactNode } from 'react';
import { DecisionForm } from '../../components/admin/review/DecisionForm';
import { ReviewContent } from '../../components/admin/review/ReviewContent';
import { UnpublishForm } from '../../components/admin/review/UnpublishForm';
import {
  AppText,
  CoverSkeleton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { useListingReview } from '../../hooks/useVerification';
import type { ListingReview } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

export function ListingReviewScreen({ route }: AppScreenProps<'ListingReview'>): ReactNode {
  const reviewQuery = useListingReview(route.params);
  const queue = reviewQuery.data?.queue;

  function renderReview(review: ListingReview): ReactNode {
    if (review.canDecide) return <DecisionForm review={review} cityId={route.params.cityId} />;
    if (review.canUnpublish) return <UnpublishForm review={review} />;
    return (
      <ScrollContent onRefresh={reviewQuery.refetch}>
        <ReviewContent review={review} />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={reviewQuery.data?.canUnpublish ? 'Live listing' : 'Verify listing'}
        trailing={
          queue && (
            <AppText
              variant="label"
              color="textSecondary">{`${queue.position} of ${queue.length}`}</AppText>
          )
        }
      />
      <QueryView query={reviewQuery} skeleton={<CoverSkeleton />}>
        {renderReview}
      </QueryView>
    </Screen>
  );
}
