import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DeletionPreview } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { Notice } from '../common';

interface DeletionEffectsProps {
  preview: DeletionPreview;
}

function describePayoutDue({ payoutDuePaise, hasPayoutAccount }: DeletionPreview): string {
  const amount = formatRupees(payoutDuePaise);
  return hasPayoutAccount
    ? `We still owe you ${amount}. We keep your payout details until it is paid, then erase them.`
    : `We still owe you ${amount}. Add a bank account in Payouts first, or we cannot send it.`;
}

function describeOutstandingMoney({
  unsettledDepositPaise,
  unpaidRentPaise,
}: DeletionPreview): string {
  const debts = [
    unsettledDepositPaise > 0 && `${formatRupees(unsettledDepositPaise)} of deposit is not settled`,
    unpaidRentPaise > 0 && `${formatRupees(unpaidRentPaise)} of rent is unpaid`,
  ];
  return `${debts.filter(Boolean).join(', and ')}. It stays owed, and we open a support ticket for the other party.`;
}

export function DeletionEffects({ preview }: DeletionEffectsProps): ReactNode {
  const { bookingCount, visitCount, listingCount } = preview;

  return (
    <View className="gap-3 pt-2">
      {preview.unsettledDepositPaise + preview.unpaidRentPaise > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={describeOutstandingMoney(preview)}
        />
      )}
      {preview.payoutDuePaise > 0 && (
        <Notice
          tone={preview.hasPayoutAccount ? 'warning' : 'danger'}
          icon="card-outline"
          message={describePayoutDue(preview)}
        />
      )}
      {bookingCount > 0 && (
        <Notice
          icon="wallet-outline"
          message={`We cancel your ${formatQuantity(bookingCount, 'booking')} and refund everything paid.`}
        />
      )}
      {visitCount > 0 && (
        <Notice
          icon="calendar-outline"
          message={`We cancel your ${formatQuantity(visitCount, 'upcoming visit')}.`}
        />
      )}
      {listingCount > 0 && (
        <Notice
          icon="home-outline"
          message={`We take down your ${formatQuantity(listingCount, 'listing')} and delete the photos.`}
        />
      )}
      <Notice
        icon="person-outline"
        message="We erase your name, phone, email, saved homes and tickets."
      />
      <Notice
        tone="muted"
        icon="document-text-outline"
        message="Signed agreements and payment records stay for the other party."
      />
    </View>
  );
}
