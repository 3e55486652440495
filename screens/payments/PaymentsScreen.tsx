import type { ReactNode } from 'react';
import {
  EmptyView,
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  SummarySkeleton,
} from '../../components/common';
import { PaymentOverview } from '../../components/payments/PaymentOverview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaymentSummary } from '../../hooks/usePayments';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';

export function PaymentsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const summaryQuery = usePaymentSummary();
  const refreshQueries = useRefreshPrivateQueries();
  const latestLease = summaryQuery.data?.leases[0];

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="Payments"
        trailing={
          latestLease && (
            <IconButton
              icon="calendar-outline"
              label="Rent schedule"
              onPress={() =>
                navigation.navigate('RentSchedule', { bookingId: latestLease.bookingId })
              }
            />
          )
        }
      />
      <QueryView query={summaryQuery} skeleton={<SummarySkeleton />}>
        {(summary) => (
          <ScrollContent onRefresh={refreshQueries}>
            {summary.upcomingCount + summary.historyCount > 0 ? (
              <PaymentOverview summary={summary} />
            ) : (
              <EmptyView
                illustration="noPayments"
                title="No payments yet"
                message="Book a home, and your token, deposit and rent appear here with their receipts."
                action={{
                  label: 'Find a home',
                  onPress: () => navigation.navigate('Tabs', { screen: 'HomeTab' }),
                }}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
