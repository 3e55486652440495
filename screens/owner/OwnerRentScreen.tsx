import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Notice,
  PagedRowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  SegmentedControl,
} from '../../components/common';
import { IncomingPaymentRow } from '../../components/owner/IncomingPaymentRow';
import { MonthlyIncomeCard } from '../../components/owner/MonthlyIncomeCard';
import { BalancesCard } from '../../components/payouts/BalancesCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIncomingPayments, useOwnerOverview } from '../../hooks/useOwner';
import { usePayoutSummary } from '../../hooks/usePayouts';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';
import type { IncomeFilter } from '../../services/owners';
import { getToday } from '../../services/serverClock';
import type { TabScreenProps } from '../../types/navigation';
import { getKeys } from '../../utils/arrays';
import { formatRupees } from '../../utils/money';
import { toMonth } from '../../utils/months';

const EMPTY_STATES = {
  received: {
    icon: 'wallet-outline',
    title: 'Nothing received',
    message: 'Rent and deposits appear under the month in which they are paid.',
  },
  unpaid: {
    icon: 'wallet-outline',
    title: 'Nothing due',
    message: 'No unpaid rent or deposit falls in this month.',
  },
  overdue: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing overdue',
    message: 'We remind your tenants before each due date.',
  },
} as const;

export function OwnerRentScreen({ navigation, route }: TabScreenProps<'OwnerRent'>): ReactNode {
  const state = getKeys(EMPTY_STATES).find((view) => view === route.params?.view) ?? 'received';
  const [chosenMonth, setChosenMonth] = useState<string>();
  const month = chosenMonth ?? toMonth(getToday());
  const overdue = useOwnerOverview().data?.overdue;
  const paymentsQuery = useIncomingPayments(state === 'overdue' ? { state } : { state, month });
  const payoutSummary = usePayoutSummary().data;
  const appNavigation = useAppNavigation();
  const refreshQueries = useRefreshPrivateQueries();

  return (
    <Screen>
      <ScreenHeader variant="tab" title="Rent" />
      <ScrollContent onRefresh={refreshQueries}>
        <BalancesCard
          summary={payoutSummary}
          action={{ label: 'Payouts', onPress: () => appNavigation.navigate('Payouts') }}
        />
        <View className="gap-3">
          <SegmentedControl<IncomeFilter['state']>
            options={[
              { value: 'received', label: 'Received' },
              { value: 'unpaid', label: 'Due' },
              { value: 'overdue', label: 'Overdue', count: overdue?.paymentCount },
            ]}
            value={state}
            onChange={(view) => navigation.setParams({ view })}
          />
          {state !== 'overdue' && (
            <MonthlyIncomeCard month={month} onMonthChange={setChosenMonth} />
          )}
          {state === 'overdue' && overdue && overdue.paymentCount > 0 && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              message={`${formatRupees(overdue.totalPaise)} is overdue in total.`}
            />
          )}
          <PagedRowGroup
            query={paymentsQuery}
            // A retry also loads the totals, which have no error state of their own.
            onRetry={refreshQueries}
            renderItem={(payment) => <IncomingPaymentRow payment={payment} />}
            emptyState={EMPTY_STATES[state]}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
