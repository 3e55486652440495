import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  EmptyView,
  ListSkeleton,
  Notice,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { FailedRefundCard } from '../../components/payments/FailedRefundCard';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useFailedRefunds } from '../../hooks/useFailedRefunds';

export function FailedRefundsScreen(): ReactNode {
  const refundsQuery = useFailedRefunds();
  const { isOffline } = useConnectivity();

  return (
    <Screen>
      <ScreenHeader title="Failed refunds" />
      <PagedList
        query={refundsQuery}
        skeleton={<ListSkeleton leading="none" />}
        header={
          <View className="pb-3">
            {isOffline ? (
              <Notice tone="warning" message="Reconnect to retry a refund." />
            ) : (
              <Notice message="Automatic retries have stopped. Fix the cause with Razorpay, then retry." />
            )}
          </View>
        }
        renderItem={(refund) => <FailedRefundCard refund={refund} />}
        emptyView={
          <EmptyView
            illustration="success"
            title="No failed refunds"
            message="A refund appears here if it keeps failing after its automatic retries."
          />
        }
      />
    </Screen>
  );
}
