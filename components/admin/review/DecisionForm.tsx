import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useApproveListing, useRejectListing } from '../../../hooks/useVerification';
import { showFieldErrors } from '../../../services/formErrors';
import type { ListingReview, ReviewOutcome } from '../../../types/api';
import { showToast } from '../../../utils/toast';
import { ActionBar, Button, Notice, ScrollContent, UnsavedInputGuard } from '../../common';
import { ReasonField } from './ReasonField';
import { ReviewContent } from './ReviewContent';

interface DecisionFormProps {
  review: ListingReview;
  cityId: string | undefined;
}

/** Approves or rejects a pending listing, then opens the next one of the queue. */
export function DecisionForm({ review, cityId }: DecisionFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: propertyId, version } = review.listing;
  // A refetch, such as after a call to the owner, can replace the version that the admin has read.
  const [openedVersion] = useState(version);
  const approval = useApproveListing({ propertyId, cityId });
  const rejection = useRejectListing({ propertyId, cityId });
  const form = useForm({ defaultValues: { reason: '' } });

  function openNextListing({ nextPropertyId }: ReviewOutcome, message: string): void {
    showToast('success', message);
    if (nextPropertyId) navigation.replace('ListingReview', { propertyId: nextPropertyId, cityId });
    else navigation.popTo('VerificationQueue', { cityId });
  }

  function submitApproval(): void {
    approval.mutate(version, {
      onSuccess: (outcome) => openNextListing(outcome, 'Approved. The listing is live.'),
    });
  }

  const submitRejection = form.handleSubmit(({ reason }) =>
    rejection.mutate(
      { version, reason },
      {
        onSuccess: (outcome) => openNextListing(outcome, 'Rejected. The owner has your reason.'),
        onError: (error) => showFieldErrors(form, error),
      }
    )
  );

  return (
    <>
      {version !== openedVersion && (
        <View className="px-gutter pb-2">
          <Notice
            isAlert
            tone="warning"
            icon="alert-circle"
            message="The owner edited this listing after you opened it. Check it again."
          />
        </View>
      )}
      <ScrollContent>
        <ReviewContent review={review} />
        <ReasonField control={form.control} label="Reason (needed to reject)" />
      </ScrollContent>
      <ActionBar offlineMessage="Reconnect to approve or reject.">
        <Button
          requiresConnection
          variant="destructive"
          icon="close"
          label="Reject"
          disabled={approval.isPending}
          isLoading={rejection.isPending}
          onPress={submitRejection}
          className="flex-1"
        />
        <Button
          requiresConnection
          icon="checkmark"
          label="Approve"
          disabled={rejection.isPending}
          isLoading={approval.isPending}
          onPress={submitApproval}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedInputGuard hasUnsavedInput={form.formState.isDirty} />
    </>
  );
}
