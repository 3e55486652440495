import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirmDepositReturn } from '../../hooks/useMoveOut';
import {
  acceptSettlement,
  closeSettlement,
  disputeSettlement,
  recordDepositReturn,
} from '../../services/moveOut';
import type { Settlement } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { Button, ConfirmDialog, FormTextField } from '../common';
import { UtrField } from '../payouts/UtrField';
import { SettlementFormButton } from './SettlementFormButton';

interface SettlementButtonProps {
  settlement: Settlement;
}

function describeCoveredArrears({ amounts: { coveredArrearsPaise } }: Settlement): string {
  if (coveredArrearsPaise === 0) return '';
  return ` The deposit pays ${formatRupees(coveredArrearsPaise)} of unpaid rent, which is then no longer due.`;
}

export function AcceptButton({ settlement }: SettlementButtonProps): ReactNode {
  const { bookingId, version } = settlement;
  const { arrearsPaise, balancePaise } = settlement.amounts;
  const form = useForm({ defaultValues: { upiId: '' } });

  return (
    <SettlementFormButton
      bookingId={bookingId}
      label="Accept"
      title="Accept this settlement?"
      message={`The amounts are final once you accept.${describeCoveredArrears(settlement)}`}
      submitLabel={`Accept ${formatRupees(balancePaise)}`}
      form={form}
      sendValues={({ upiId }) => acceptSettlement(bookingId, { version, arrearsPaise, upiId })}>
      {balancePaise > 0 && (
        <FormTextField
          control={form.control}
          name="upiId"
          label="Your UPI ID (optional)"
          placeholder="name@okbank"
          hint="Tells the owner where to send the balance."
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </SettlementFormButton>
  );
}

export function DisputeButton({
  settlement: { bookingId, version },
}: SettlementButtonProps): ReactNode {
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <SettlementFormButton
      bookingId={bookingId}
      variant="neutral"
      label="Dispute"
      title="Dispute this settlement"
      message="We open a support ticket for you. The owner sees your reason and can revise the proposal."
      submitLabel="Send dispute"
      form={form}
      sendValues={({ reason }) => disputeSettlement(bookingId, { version, reason })}>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label="What do you disagree with?"
      />
    </SettlementFormButton>
  );
}

export function RecordUtrButton({
  settlement: { bookingId, tenantName, amounts, utr },
}: SettlementButtonProps): ReactNode {
  const form = useForm({ defaultValues: { utr: utr ?? '' } });
  const label = utr === null ? 'Record the transfer' : 'Correct the UTR';

  return (
    <SettlementFormButton
      bookingId={bookingId}
      variant={utr === null ? 'primary' : 'outline'}
      label={label}
      title={label}
      message={`Once you have sent ${formatRupees(amounts.balancePaise)} to ${tenantName} from your bank or UPI app, enter the transfer’s UTR.`}
      submitLabel="Save UTR"
      form={form}
      sendValues={(values) => recordDepositReturn(bookingId, values)}>
      <UtrField control={form.control} name="utr" />
    </SettlementFormButton>
  );
}

export function ConfirmReturnButton({
  settlement: { bookingId, amounts, utr },
}: SettlementButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const confirmation = useConfirmDepositReturn(bookingId);

  return (
    <>
      <Button
        requiresConnection
        label="I have received it"
        onPress={() => setIsOpen(true)}
        className="flex-1"
      />
      <ConfirmDialog
        isOpen={isOpen}
        title={`Did ${formatRupees(amounts.balancePaise)} reach you?`}
        message={`Look for UTR ${utr} in your bank statement. Confirming completes the settlement.`}
        confirmButton={{
          label: 'Yes, I received it',
          requiresConnection: true,
          isLoading: confirmation.isPending,
          onPress: () => confirmation.mutate(),
        }}
        cancelLabel="Not yet"
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

export function CloseSettlementButton({ settlement }: SettlementButtonProps): ReactNode {
  const { bookingId, version } = settlement;
  const { arrearsPaise } = settlement.amounts;
  const form = useForm({ defaultValues: { note: '' } });

  return (
    <SettlementFormButton
      bookingId={bookingId}
      variant="outline"
      label="Close settlement"
      title="Close this settlement?"
      message={`Neither party can change it afterwards, and Chaabi moves no money.${describeCoveredArrears(settlement)}`}
      submitLabel="Close and notify both"
      form={form}
      sendValues={({ note }) => closeSettlement(bookingId, { version, arrearsPaise, note })}>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label="How was it resolved?"
        hint="The tenant and the owner see this."
      />
    </SettlementFormButton>
  );
}
