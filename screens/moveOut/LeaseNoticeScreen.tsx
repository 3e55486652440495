import { useState, type ReactNode } from 'react';
import {
  ActionBar,
  Button,
  ConfirmDialog,
  EmptyView,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  SummarySkeleton,
} from '../../components/common';
import { NoticeEffects } from '../../components/moveOut/NoticeEffects';
import { useGiveNotice, useNoticePreview } from '../../hooks/useMoveOut';
import { getErrorMessage, hasErrorCode } from '../../services/errors';
import type { AppScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/dates';

interface NoticeActionBarProps {
  bookingId: string;
  endDate: string;
  onGiven: () => void;
}

function NoticeActionBar({ bookingId, endDate, onGiven }: NoticeActionBarProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const notice = useGiveNotice(bookingId);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <ActionBar offlineMessage="Reconnect to give notice.">
        <Button
          requiresConnection
          label="Give notice"
          onPress={() => setIsConfirming(true)}
          className="flex-1"
        />
      </ActionBar>
      <ConfirmDialog
        isOpen={isConfirming}
        title={`End the lease on ${formatDate(endDate, 'd MMM')}?`}
        message="We tell the other party at once. Notice cannot be taken back."
        confirmButton={{
          label: 'Yes, give notice',
          variant: 'destructive',
          requiresConnection: true,
          isLoading: notice.isPending,
          onPress: () => notice.mutate(endDate, { onSuccess: onGiven, onSettled: closeDialog }),
        }}
        cancelLabel="Keep the lease"
        onCancel={closeDialog}
      />
    </>
  );
}

export function LeaseNoticeScreen({ navigation, route }: AppScreenProps<'LeaseNotice'>): ReactNode {
  const { bookingId } = route.params;
  const previewQuery = useNoticePreview(bookingId);
  const openLease = (): void => navigation.popTo('BookingProgress', { bookingId });

  return (
    <Screen>
      <ScreenHeader title="End the lease early" />
      {hasErrorCode(previewQuery.error, 'notice_not_allowed') ? (
        <EmptyView
          illustration="noVisits"
          title="No notice is needed"
          message={getErrorMessage(previewQuery.error)}
          action={{ label: 'View the lease', onPress: openLease }}
        />
      ) : (
        <QueryView query={previewQuery} skeleton={<SummarySkeleton />}>
          {(preview) => (
            <>
              <ScrollContent onRefresh={previewQuery.refetch}>
                <NoticeEffects preview={preview} />
              </ScrollContent>
              <NoticeActionBar
                bookingId={bookingId}
                endDate={preview.endDate}
                onGiven={openLease}
              />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
