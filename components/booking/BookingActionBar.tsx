import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePayDue } from '../../hooks/usePayDue';
import type { Booking } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { ActionBar, Button, Notice } from '../common';

interface BookingActionBarProps {
  booking: Booking;
}

function getDueName({ type, label, installmentNumber }: NonNullable<Booking['nextDue']>): string {
  if (installmentNumber !== null) return 'installment';
  return type === 'rent' ? label : type;
}

/** Renders nothing while the next step is not the viewer's. */
export function BookingActionBar({ booking }: BookingActionBarProps): ReactNode {
  const navigation = useAppNavigation();
  const { payDue, payingId } = usePayDue();
  const { agreementId, nextDue } = booking;

  if (booking.canSign && agreementId !== null) {
    return (
      <ActionBar>
        <Button
          icon="create-outline"
          label="Review and sign"
          onPress={() => navigation.navigate('Agreement', { agreementId })}
          className="flex-1"
        />
      </ActionBar>
    );
  }

  if (nextDue?.status === 'processing') {
    return (
      <ActionBar>
        <View className="flex-1">
          <Notice
            tone="info"
            icon="sync-outline"
            message={`We are confirming the payment of ${formatRupees(nextDue.amountPaise)} with the bank.`}
          />
        </View>
      </ActionBar>
    );
  }

  if (!booking.canPay || !nextDue) return null;

  return (
    <ActionBar offlineMessage="Reconnect to pay.">
      <Button
        requiresConnection
        label={`Pay ${getDueName(nextDue)} ${formatRupees(nextDue.amountPaise)}`}
        isLoading={payingId !== null}
        onPress={() => void payDue(nextDue.id)}
        className="flex-1"
      />
    </ActionBar>
  );
}
