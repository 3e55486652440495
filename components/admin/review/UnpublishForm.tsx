import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUnpublishListing } from '../../../hooks/useVerification';
import { showFieldErrors } from '../../../services/formErrors';
import type { ListingReview } from '../../../types/api';
import { showToast } from '../../../utils/toast';
import { Notice, ScrollContent, SubmitBar } from '../../common';
import { ReasonField } from './ReasonField';
import { ReviewContent } from './ReviewContent';

interface UnpublishFormProps {
  review: ListingReview;
}

export function UnpublishForm({ review }: UnpublishFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { id, version, cityId } = review.listing;
  const unpublishing = useUnpublishListing(id);
  const form = useForm({ defaultValues: { reason: '' } });

  const submitForm = form.handleSubmit(({ reason }) =>
    unpublishing.mutate(
      { version, reason },
      {
        onSuccess: () => {
          showToast('success', 'Unpublished. The owner has your reason.');
          navigation.popTo('PublishedListings', { cityId });
        },
        onError: (error) => showFieldErrors(form, error),
      }
    )
  );

  return (
    <>
      <ScrollContent>
        <ReviewContent review={review} />
        <ReasonField control={form.control} label="Reason (needed to unpublish)" />
        <Notice message="The home leaves search, and its upcoming visits and any unpaid booking are cancelled. The owner can fix it and submit it again." />
      </ScrollContent>
      <SubmitBar
        variant="destructive"
        icon="eye-off-outline"
        label="Unpublish"
        isLoading={unpublishing.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to unpublish."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}
