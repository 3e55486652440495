import type { ReactNode } from 'react';
import { QueryView, Screen, ScreenHeader, ScrollContent } from '../../components/common';
import { InstallmentOffer } from '../../components/payments/InstallmentOffer';
import { PaymentActionBar } from '../../components/payments/PaymentActionBar';
import { PaymentLinks } from '../../components/payments/PaymentLinks';
import { PaymentStateNotice } from '../../components/payments/PaymentStateNotice';
import { ReceiptCard } from '../../components/payments/ReceiptCard';
import { ReceiptSkeleton } from '../../components/payments/ReceiptSkeleton';
import { RefundStatusCard } from '../../components/payments/RefundStatusCard';
import { usePayment } from '../../hooks/usePayments';
import type { AppScreenProps } from '../../types/navigation';

/** A due in any state. Once it is paid, this is its receipt. */
export function PaymentReceiptScreen({ route }: AppScreenProps<'PaymentReceipt'>): ReactNode {
  const paymentQuery = usePayment(route.params.paymentId);

  return (
    <Screen>
      <ScreenHeader title={paymentQuery.data?.hasReceipt ? 'Receipt' : 'Payment'} />
      <QueryView query={paymentQuery} skeleton={<ReceiptSkeleton />}>
        {(payment) => (
          <>
            <ScrollContent onRefresh={paymentQuery.refetch}>
              <PaymentStateNotice payment={payment} />
              {payment.refunds.map((refund) => (
                <RefundStatusCard key={refund.id} refund={refund} />
              ))}
              <InstallmentOffer payments={[payment]} />
              <ReceiptCard payment={payment} />
              <PaymentLinks payment={payment} />
            </ScrollContent>
            <PaymentActionBar payment={payment} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
