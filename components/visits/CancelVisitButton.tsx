import { useState, type ReactNode } from 'react';
import { useCancelVisit } from '../../hooks/useVisits';
import { getToday } from '../../services/serverClock';
import type { Visit } from '../../types/api';
import { showToast } from '../../utils/toast';
import { formatVisitStart } from '../../utils/visits';
import { Button, ConfirmDialog } from '../common';

interface CancelVisitButtonProps {
  visit: Visit;
}

export function CancelVisitButton({ visit }: CancelVisitButtonProps): ReactNode {
  const cancellation = useCancelVisit(visit.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelVisit(): void {
    cancellation.mutate(undefined, {
      onSuccess: () => showToast('success', 'Visit cancelled'),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Button
        requiresConnection
        variant="neutral"
        size="small"
        label="Cancel"
        onPress={() => setIsConfirming(true)}
        className="flex-1"
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Cancel this visit?"
        message={`${visit.property.title}\n${formatVisitStart(visit.startsAt, getToday())}`}
        confirmButton={{
          label: 'Cancel visit',
          variant: 'destructive',
          requiresConnection: true,
          isLoading: cancellation.isPending,
          onPress: cancelVisit,
        }}
        cancelLabel="Keep visit"
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
