import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REFUND_REASON_LABELS, REFUND_STATUS_APPEARANCES } from '../../constants/payments';
import type { Refund } from '../../types/api';
import { formatBusinessDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { AppText, Card, StatusBadge } from '../common';

interface RefundStatusCardProps {
  refund: Refund;
}

function describeProgress({ status, createdAt, processedAt }: Refund): string {
  const date = formatBusinessDate(processedAt ?? createdAt);
  switch (status) {
    case 'pending':
      return `Started on ${date}. Banks take 5 to 7 working days to return the money.`;
    case 'processed':
      return `Sent on ${date} to the account that the payment came from.`;
    case 'failed':
      return 'It has not gone through yet. Our team has been told and will send it again.';
  }
}

export function RefundStatusCard({ refund }: RefundStatusCardProps): ReactNode {
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View>
          <AppText variant="subheading">{formatRupees(refund.amountPaise)} refund</AppText>
          <AppText variant="caption" color="textSecondary">
            {REFUND_REASON_LABELS[refund.reason]}
          </AppText>
        </View>
        <StatusBadge {...REFUND_STATUS_APPEARANCES[refund.status]} />
      </View>
      <AppText variant="label" weight="semibold">
        {describeProgress(refund)}
      </AppText>
      {refund.gatewayRefundId !== null && (
        <AppText selectable variant="caption" color="textSecondary">
          Reference {refund.gatewayRefundId}
        </AppText>
      )}
    </Card>
  );
}
