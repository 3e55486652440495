import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useMarkVisitOutcome } from '../../hooks/useVisits';
import type { Visit, VisitOutcome } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { showToast } from '../../utils/toast';
import { AppText, Button, ConfirmDialog, Notice } from '../common';

const OUTCOME_LABELS: Record<VisitOutcome, string> = { completed: 'completed', no_show: 'no-show' };

interface OutcomeButtonsProps {
  visit: Visit;
}

/** For the guide of a scheduled visit, or an admin. The buttons work once the slot has ended. */
export function OutcomeButtons({ visit }: OutcomeButtonsProps): ReactNode {
  const marking = useMarkVisitOutcome(visit.id);
  const { isOffline } = useConnectivity();
  const [isConfirmingNoShow, setIsConfirmingNoShow] = useState(false);
  const buttonProps = {
    requiresConnection: true,
    size: 'small',
    disabled: !visit.canMarkOutcome,
    className: 'min-w-[48%] grow',
  } as const;

  function markOutcome(outcome: VisitOutcome): void {
    marking.mutate(outcome, {
      onSuccess: () => showToast('success', `Marked as ${OUTCOME_LABELS[outcome]}`),
      onSettled: () => setIsConfirmingNoShow(false),
    });
  }

  return (
    <View className="gap-2.5 border-t border-border pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="label">
          {visit.canMarkOutcome
            ? `Did ${visit.tenantName} visit the home?`
            : `With ${visit.tenantName}`}
        </AppText>
        {!visit.canMarkOutcome && (
          <AppText
            variant="caption"
            color="textSecondary">{`Mark after ${formatTime(visit.endsAt)}`}</AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          variant="neutral"
          icon="close"
          label="No-show"
          onPress={() => setIsConfirmingNoShow(true)}
        />
        <Button
          {...buttonProps}
          icon="checkmark"
          label="Completed"
          isLoading={marking.isPending && marking.variables === 'completed'}
          onPress={() => markOutcome('completed')}
        />
      </View>
      {isOffline && visit.canMarkOutcome && <Notice message="Reconnect to mark this visit." />}
      <ConfirmDialog
        isOpen={isConfirmingNoShow}
        title="Mark as a no-show?"
        message={`We will tell ${visit.tenantName} and the owner. This cannot be undone.`}
        confirmButton={{
          label: 'Mark no-show',
          variant: 'destructive',
          requiresConnection: true,
          isLoading: marking.isPending,
          onPress: () => markOutcome('no_show'),
        }}
        onCancel={() => setIsConfirmingNoShow(false)}
      />
    </View>
  );
}
