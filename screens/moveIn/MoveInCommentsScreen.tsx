import type { ReactNode } from 'react';
import { FormSkeleton, QueryView, Screen, ScreenHeader } from '../../components/common';
import { CommentsForm } from '../../components/moveIn/CommentsForm';
import { UnavailableFormView } from '../../components/moveIn/UnavailableFormView';
import { useMoveInRecord } from '../../hooks/useMoveInRecord';
import type { AppScreenProps } from '../../types/navigation';

export function MoveInCommentsScreen({ route }: AppScreenProps<'MoveInComments'>): ReactNode {
  const { bookingId } = route.params;

  return (
    <Screen>
      <ScreenHeader title="Your comments" />
      <QueryView query={useMoveInRecord(bookingId)} skeleton={<FormSkeleton />}>
        {(record) =>
          record.canReview ? (
            <CommentsForm record={record} />
          ) : (
            <UnavailableFormView bookingId={bookingId} />
          )
        }
      </QueryView>
    </Screen>
  );
}
