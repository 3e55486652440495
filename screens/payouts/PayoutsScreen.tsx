import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  ListSkeleton,
  Notice,
  PagedRowGroup,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Skeleton,
} from '../../components/common';
import { BalancesCard } from '../../components/payouts/BalancesCard';
import { PayoutMenu } from '../../components/payouts/PayoutMenu';
import { PayoutRow } from '../../components/payouts/PayoutRow';
import { useOwnPayouts, usePayoutSummary } from '../../hooks/usePayouts';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';
import type { AppScreenProps } from '../../types/navigation';
import { formatRupees } from '../../utils/money';

function PayoutsSkeleton(): ReactNode {
  return (
    <View className="gap-3 px-gutter pt-1">
      <Skeleton className="h-[138px] rounded-sheet" />
      <ListSkeleton className="" />
    </View>
  );
}

export function PayoutsScreen({ navigation }: AppScreenProps<'Payouts'>): ReactNode {
  const summaryQuery = usePayoutSummary();
  const payoutsQuery = useOwnPayouts();
  const refreshQueries = useRefreshPrivateQueries();

  return (
    <Screen>
      <ScreenHeader title="Payouts" />
      <QueryView query={summaryQuery} skeleton={<PayoutsSkeleton />}>
        {(summary) => (
          <ScrollContent onRefresh={refreshQueries}>
            <View className="gap-3">
              <BalancesCard summary={summary} />
              {summary.account === null && (
                <Notice
                  tone="warning"
                  message="Add a bank account to be paid."
                  action={{ label: 'Add', onPress: () => navigation.navigate('PayoutDetails') }}
                />
              )}
              {summary.inTransitPaise > 0 && (
                <Notice
                  tone="info"
                  icon="time-outline"
                  message={`Paid out includes ${formatRupees(summary.inTransitPaise)} on its way.`}
                />
              )}
              {summary.overpaidPaise > 0 && (
                <Notice
                  tone="warning"
                  message={`${formatRupees(summary.overpaidPaise)} that we paid you was later refunded to your tenant. It is deducted from your next payouts.`}
                />
              )}
              <PayoutMenu summary={summary} />
            </View>
            <Section title="History">
              <PagedRowGroup
                query={payoutsQuery}
                renderItem={(payout) => <PayoutRow payout={payout} viewerRole="owner" />}
                emptyState={{
                  icon: 'wallet-outline',
                  title: 'No payouts yet',
                  message: 'Each transfer to your bank appears here.',
                }}
              />
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
