import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getToday } from '../../services/serverClock';
import type { Payment } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatPaymentTitle, getPaymentAppearance } from '../../utils/payments';
import { AppText, ListRow, StatusBadge } from '../common';
import { PayDueButton } from './PayDueButton';

interface DateTileProps {
  date: string;
  isUrgent: boolean;
}

function DateTile({ date, isUrgent }: DateTileProps): ReactNode {
  return (
    <View
      className={`min-h-10 min-w-10 items-center justify-center rounded-input px-1 ${isUrgent ? 'bg-danger-container' : 'bg-surface-muted'}`}>
      <AppText variant="label" weight="extrabold" color={isUrgent ? 'danger' : 'textPrimary'}>
        {formatDate(date, 'd')}
      </AppText>
      <AppText variant="micro" color={isUrgent ? 'danger' : 'textSecondary'} className="-mt-1">
        {formatDate(date, 'MMM')}
      </AppText>
    </View>
  );
}

interface DueRowProps {
  payment: Payment;
  /** For a list that mixes bookings. */
  showsHome?: boolean;
}

/** A due by its date, with a Pay button if the viewer can pay it and its status otherwise. */
export function DueRow({ payment, showsHome = false }: DueRowProps): ReactNode {
  const navigation = useAppNavigation();
  const title = formatPaymentTitle(payment, getToday());
  const appearance = getPaymentAppearance(payment);
  const isUrgent = appearance.tone === 'danger';
  const amount = formatRupees(payment.amountPaise);
  const summary = payment.canPay && isUrgent ? `${amount} · ${appearance.label}` : amount;

  return (
    <ListRow
      leading={<DateTile date={payment.dueDate} isUrgent={isUrgent} />}
      title={title}
      subtitle={showsHome ? `${summary}\n${payment.homeTitle}` : summary}
      trailing={<StatusBadge {...appearance} />}
      action={
        payment.canPay && (
          <PayDueButton
            paymentId={payment.id}
            variant="tonal"
            label="Pay"
            accessibilityLabel={`Pay ${title}`}
          />
        )
      }
      onPress={() => navigation.navigate('PaymentReceipt', { paymentId: payment.id })}
    />
  );
}
