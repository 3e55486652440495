import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  ChipTabs,
  EmptyView,
  ListSkeleton,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/common';
import type { EmptyViewProps } from '../../components/common/EmptyView';
import { DueRow } from '../../components/payments/DueRow';
import { HistoryRow } from '../../components/payments/HistoryRow';
import { OfflinePaymentNotice } from '../../components/payments/OfflinePaymentNotice';
import { PAYMENT_TYPE_OPTIONS } from '../../constants/payments';
import { usePaymentList } from '../../hooks/usePayments';
import type { PaymentType } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';
import { hasSeveralBookings } from '../../utils/payments';

const UPCOMING_CONTENT = {
  title: 'Upcoming payments',
  Row: DueRow,
  describeEmptyList: (type?: PaymentType): EmptyViewProps => ({
    illustration: 'success',
    title: type ? `No ${type} due` : 'Nothing due',
    message: 'We remind you 3 days before each due date.',
  }),
};

const HISTORY_CONTENT = {
  title: 'Payment history',
  Row: HistoryRow,
  describeEmptyList: (type?: PaymentType): EmptyViewProps => ({
    illustration: 'noPayments',
    title: type ? `No ${type} paid yet` : 'No payments yet',
    message: 'A receipt appears here after each payment.',
  }),
};

export function PaymentListScreen({ route, navigation }: AppScreenProps<'PaymentList'>): ReactNode {
  const { view, type } = route.params;
  const { title, Row, describeEmptyList } =
    view === 'upcoming' ? UPCOMING_CONTENT : HISTORY_CONTENT;
  const paymentsQuery = usePaymentList(view, type);
  const payments = paymentsQuery.data?.items ?? [];
  const showsHome = hasSeveralBookings(payments);

  return (
    <Screen>
      <ScreenHeader title={title} />
      <View className="gap-2 px-gutter pb-2">
        <ChipTabs
          options={PAYMENT_TYPE_OPTIONS}
          value={type}
          onChange={(newType) => navigation.setParams({ type: newType })}
        />
        <OfflinePaymentNotice payments={payments} />
      </View>
      <PagedList
        query={paymentsQuery}
        skeleton={<ListSkeleton leading="icon" />}
        emptyView={<EmptyView {...describeEmptyList(type)} />}
        renderItem={(payment) => (
          <Card className="px-4">
            <Row payment={payment} showsHome={showsHome} />
          </Card>
        )}
      />
    </Screen>
  );
}
