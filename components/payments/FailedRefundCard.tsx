import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REFUND_REASON_LABELS } from '../../constants/payments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRetryRefund } from '../../hooks/useFailedRefunds';
import type { FailedRefund } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { AppText, Button, Card, Notice, StatusBadge } from '../common';

interface FailedRefundCardProps {
  refund: FailedRefund;
}

export function FailedRefundCard({ refund }: FailedRefundCardProps): ReactNode {
  const navigation = useAppNavigation();
  const retry = useRetryRefund();
  const amount = formatRupees(refund.amountPaise);

  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="heading">{amount}</AppText>
          <StatusBadge
            tone="danger"
            icon="close-circle"
            label={`Failed ${formatQuantity(refund.failureCount, 'time')}`}
          />
        </View>
        <AppText weight="bold">{refund.tenantName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {refund.homeTitle}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {REFUND_REASON_LABELS[refund.reason]} · {formatDateTime(refund.createdAt)}
        </AppText>
        <AppText selectable variant="caption" color="textSecondary">
          {refund.gatewayPaymentId}
        </AppText>
      </View>
      {refund.failureReason !== null && <Notice tone="muted" message={refund.failureReason} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="neutral"
          size="small"
          label="View payment"
          onPress={() => navigation.navigate('PaymentReceipt', { paymentId: refund.paymentId })}
          className="min-w-[48%] grow"
        />
        <Button
          requiresConnection
          size="small"
          icon="refresh"
          label="Retry"
          accessibilityLabel={`Retry the refund of ${amount} to ${refund.tenantName}`}
          isLoading={retry.isPending}
          onPress={() => retry.mutate(refund.id)}
          className="min-w-[48%] grow"
        />
      </View>
    </Card>
  );
}
