import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useCompletePayout } from '../../hooks/usePayouts';
import { showFieldErrors } from '../../services/formErrors';
import type { PayoutDetail } from '../../types/api';
import { Card, Notice, ScrollContent, Section, SelectableValue, SubmitBar } from '../common';
import { PayoutCard } from './PayoutCard';
import { ReversalMenu } from './ReversalMenu';
import { UtrField } from './UtrField';

interface TransferFormProps {
  payout: PayoutDetail;
  onRefresh: () => Promise<unknown>;
}

/** An admin's view of a started payout: where to send it, and the UTR of that transfer. */
export function TransferForm({ payout, onRefresh }: TransferFormProps): ReactNode {
  const completion = useCompletePayout(payout.id);
  const form = useForm({ defaultValues: { utr: '' } });
  const { bankAccount } = payout;

  const submitForm = form.handleSubmit(({ utr }) =>
    completion.mutate(utr, { onError: (error) => showFieldErrors(form, error) })
  );

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <PayoutCard payout={payout} />
        {bankAccount ? (
          <Section title="Transfer to">
            <Card className="gap-2.5 p-4">
              <SelectableValue label="Account holder" value={bankAccount.holderName} />
              <View className="flex-row flex-wrap justify-between gap-2.5">
                <SelectableValue label="Account number" value={bankAccount.accountNumber} />
                <SelectableValue label="IFSC" value={bankAccount.ifsc} />
              </View>
            </Card>
          </Section>
        ) : (
          <Notice
            tone="warning"
            message={`${payout.adminName} is making this transfer. Check the bank statement before you change it.`}
          />
        )}
        <UtrField control={form.control} name="utr" />
        <ReversalMenu payout={payout} />
      </ScrollContent>
      <SubmitBar
        icon="checkmark"
        label="Mark as paid"
        isLoading={completion.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to record the UTR."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}
