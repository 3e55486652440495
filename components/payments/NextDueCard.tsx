import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getToday } from '../../services/serverClock';
import type { Payment } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { formatPaymentDate, getDueAppearance } from '../../utils/payments';
import { AppText, BrandCard, Button, StatusBadge } from '../common';
import { PayDueButton } from './PayDueButton';

interface NextDueCardProps {
  /** Null when nothing is due. */
  payment: Payment | null;
  /** For a tenant with dues on several bookings. */
  showsHome: boolean;
}

export function NextDueCard({ payment, showsHome }: NextDueCardProps): ReactNode {
  const navigation = useAppNavigation();
  const today = getToday();

  if (payment === null) {
    return (
      <BrandCard>
        <AppText variant="title" color="onBrand">
          Nothing due
        </AppText>
        <AppText variant="label" color="onBrand">
          You are all paid up.
        </AppText>
      </BrandCard>
    );
  }

  return (
    <BrandCard>
      <View className="flex-row items-center justify-between gap-2">
        <AppText weight="bold" color="onBrand">
          Next due
        </AppText>
        <StatusBadge variant="surface" {...getDueAppearance(payment, today)} />
      </View>
      <AppText variant="display" color="onBrand">
        {formatRupees(payment.amountPaise)}
      </AppText>
      <AppText variant="label" color="onBrand">
        {payment.label} · {formatPaymentDate(payment.dueDate, today, 'EEE, d MMM')}
      </AppText>
      {showsHome && (
        <AppText variant="caption" color="onBrand" numberOfLines={1} className="max-w-[75%]">
          {payment.homeTitle}
        </AppText>
      )}
      <View className="mt-3 min-w-[120px] self-start">
        {payment.canPay ? (
          <PayDueButton paymentId={payment.id} variant="surface" label="Pay now" />
        ) : (
          <Button
            variant="surface"
            size="small"
            label="View status"

            onPress={() => navigation.navigate('PaymentReceipt', { paymentId: payment.id })}
          />
        )}
      </View>
    </BrandCard>
  );
}
