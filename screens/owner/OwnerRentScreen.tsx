import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  EmptyView,
  Notice,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import type { EmptyViewProps } from '../../components/common/EmptyView';
import { IncomingPaymentRow } from '../../components/owner/IncomingPaymentRow';
import { MonthlyIncomeCard } from '../../components/owner/MonthlyIncomeCard';
import { useIncomingPayments, useOwnerOverview } from '../../hooks/useOwner';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';
import type { IncomeFilter } from '../../services/owners';
import { getToday } from '../../services/serverClock';
import type { TabScreenProps } from '../../types/navigation';
import { getKeys } from '../../utils/arrays';
import { formatRupees } from '../../utils/money';
import { toMonth } from '../../utils/months';

const EMPTY_VIEWS: Record<IncomeFilter['state'], EmptyViewProps> = {
  received: {
    illustration: 'noPayments',
    title: 'Nothing received',
    message: 'Rent and deposits appear under the month in which they are paid.',
  },
  unpaid: {
    illustration: 'noPayments',
    title: 'Nothing due',
    message: 'No unpaid rent or deposit falls in this month.',
  },
  overdue: {
    illustration: 'success',
    title: 'Nothing overdue',
    message: 'We remind your tenants before each due date.',
  },
};

export function OwnerRentScreen({ navigation, route }: TabScreenProps<'OwnerRent'>): ReactNode {
  const state = getKeys(EMPTY_VIEWS).find((view) => view === route.params?.view) ?? 'received';
  const [chosenMonth, setChosenMonth] = useState<string>();
  const month = chosenMonth ?? toMonth(getToday());
  const overdue = useOwnerOverview().data?.overdue;
  const paymentsQuery = useIncomingPayments(state === 'overdue' ? { state } : { state, month });
  const refreshQueries = useRefreshPrivateQueries();

  return (
    <Screen>
      <ScreenHeader variant="tab" title="Rent" />
      <View className="gap-3 px-gutter pb-2">
        <SegmentedControl<IncomeFilter['state']>
          options={[
            { value: 'received', label: 'Received' },
            { value: 'unpaid', label: 'Due' },
            { value: 'overdue', label: 'Overdue', count: overdue?.paymentCount },
          ]}
          value={state}
          onChange={(view) => navigation.setParams({ view })}
        />
        {state !== 'overdue' && <MonthlyIncomeCard month={month} onMonthChange={setChosenMonth} />}
        {state === 'overdue' && overdue && overdue.paymentCount > 0 && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            message={`${formatRupees(overdue.totalPaise)} is overdue in all.`}
          />
        )}
      </View>
      <PagedList
        key={`${state}:${month}`}
        query={paymentsQuery}
        onRefresh={refreshQueries}
        renderItem={(payment) => (
          <Card className="px-4">
            <IncomingPaymentRow payment={payment} />
          </Card>
        )}
        emptyView={<EmptyView {...EMPTY_VIEWS[state]} />}
      />
    </Screen>
  );
}
