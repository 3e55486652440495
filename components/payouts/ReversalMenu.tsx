import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useReversePayout } from '../../hooks/usePayouts';
import { showFieldErrors } from '../../services/formErrors';
import type { PayoutDetail, PayoutReversal } from '../../types/api';
import type { LabelledIcon } from '../../types/display';
import { formatRupees } from '../../utils/money';
import { AppText, Button, FormTextField, MenuRow, OfflineNotice, RowGroup, Sheet } from '../common';

const REVERSALS: Record<PayoutReversal['status'], LabelledIcon & { warning: string }> = {
  failed: {
    label: 'Mark as failed',
    icon: 'alert-circle-outline',
    warning: 'Do this only if the bank rejected or returned the transfer.',
  },
  cancelled: {
    label: 'Cancel payout',
    icon: 'close-circle-outline',
    warning: 'Do this only if no transfer has been made.',
  },
};

interface ReversalMenuProps {
  payout: PayoutDetail;
}

interface ReversalRowProps extends ReversalMenuProps {
  status: PayoutReversal['status'];
}

function ReversalRow({ payout, status }: ReversalRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reversal = useReversePayout(payout.id);
  const form = useForm({ defaultValues: { reason: '' } });
  const { label, icon, warning } = REVERSALS[status];

  const submitForm = form.handleSubmit(({ reason }) =>
    reversal.mutate({ status, reason }, { onError: (error) => showFieldErrors(form, error) })
  );

  return (
    <>
      <MenuRow
        variant="destructive"
        icon={icon}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={`${label}?`}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            requiresConnection
            variant="destructive"
            label={label}
            isLoading={reversal.isPending}
            onPress={submitForm}
            className="flex-1"
          />
        }>
        <AppText color="textSecondary">
          {`${warning} ${formatRupees(payout.amountPaise)} becomes payable again.`}
        </AppText>
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="The owner will see this."
        />
        <OfflineNotice message="Reconnect to change this payout." />
      </Sheet>
    </>
  );
}

export function ReversalMenu({ payout }: ReversalMenuProps): ReactNode {
  if (!payout.canMarkFailed && !payout.canCancel) return null;

  return (
    <RowGroup>
      {payout.canMarkFailed && <ReversalRow payout={payout} status="failed" />}
      {payout.canCancel && <ReversalRow payout={payout} status="cancelled" />}
    </RowGroup>
  );
}
