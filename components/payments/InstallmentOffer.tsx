import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSplitDeposit } from '../../hooks/usePayments';
import type { Payment } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import {
  AppText,
  Button,
  DetailRow,
  Divider,
  IconTile,
  ListRow,
  Notice,
  OfflineNotice,
  RowGroup,
  Sheet,
} from '../common';

interface InstallmentOfferProps {
  payments: Payment[];
}

/** Renders nothing unless one of `payments` is a deposit that the viewer can split. */
export function InstallmentOffer({ payments }: InstallmentOfferProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const split = useSplitDeposit();
  const deposit = payments.find(({ installmentOffer }) => installmentOffer.length > 0);
  if (!deposit) return null;

  const { installmentOffer } = deposit;
  const title = `Pay in ${installmentOffer.length} installments`;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="layers-outline" />}
          title={title}
          subtitle="This deposit is above UPI’s daily limit"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        onClose={closeSheet}
        footer={
          <Button
            requiresConnection
            label="Split deposit"
            isLoading={split.isPending}
            onPress={() => split.mutate(deposit.id, { onSettled: closeSheet })}
            className="flex-1"
          />
        }>
        <AppText color="textSecondary">
          {`Each installment fits one day’s UPI limit. There is no fee, and your deadline moves by ${installmentOffer.length} days.`}
        </AppText>
        <View className="gap-2 rounded-card bg-surface-muted p-4">
          {installmentOffer.map(({ amountPaise, dueDate }, index) => (
            <DetailRow
              key={dueDate}
              label={`${index + 1}. Due ${formatDate(dueDate, 'EEE, d MMM')}`}
              value={formatRupees(amountPaise)}
            />
          ))}
          <Divider />
          <DetailRow isTotal label="Deposit due" value={formatRupees(deposit.amountPaise)} />
        </View>
        <Notice message="You can move in once all of them and the first rent are paid, so start early to keep your date. A split cannot be undone." />
        <OfflineNotice message="Reconnect to split the deposit." />
      </Sheet>
    </>
  );
}
