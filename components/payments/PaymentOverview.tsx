import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PAYMENT_TYPE_OPTIONS } from '../../constants/payments';
import { usePaymentSummary } from '../../hooks/usePayments';
import type { PaymentSummary, PaymentType } from '../../types/api';
import { hasSeveralBookings } from '../../utils/payments';
import { ChipTabs, QueryView, RowGroupSkeleton } from '../common';
import { InstallmentOffer } from './InstallmentOffer';
import { NextDueCard } from './NextDueCard';
import { OfflinePaymentNotice } from './OfflinePaymentNotice';
import { PaymentSection } from './PaymentSection';
import { RentReceiptsSection } from './RentReceiptsSection';
import { RentScheduleLinks } from './RentScheduleLinks';

interface PaymentSectionsProps {
  summary: PaymentSummary;
  type?: PaymentType;
}

function PaymentSections({ summary, type }: PaymentSectionsProps): ReactNode {
  // Without a filter, the first upcoming due is already on the card above.
  const upcoming = type ? summary.upcoming : summary.upcoming.slice(1);
  const includesRent = type === undefined || type === 'rent';

  return (
    <>
      {(type || upcoming.length > 0) && (
        <PaymentSection
          view="upcoming"
          type={type}
          payments={upcoming}
          totalCount={summary.upcomingCount}
          emptyMessage={`No ${type} is due.`}
        />
      )}
      {includesRent && <RentReceiptsSection receiptYears={summary.receiptYears} />}
      <PaymentSection
        view="history"
        type={type}
        payments={summary.history}
        totalCount={summary.historyCount}
        emptyMessage="A receipt appears here after each payment."
      />
      {includesRent && <RentScheduleLinks leases={summary.leases} />}
    </>
  );
}

function FilteredSections({ type }: { type: PaymentType }): ReactNode {
  return (
    <QueryView
      isSection
      query={usePaymentSummary(type)}
      skeleton={<RowGroupSkeleton rowCount={3} className="" />}>
      {(summary) => <PaymentSections summary={summary} type={type} />}
    </QueryView>
  );
}

interface PaymentOverviewProps {
  /** The summary of all types. */
  summary: PaymentSummary;
}

export function PaymentOverview({ summary }: PaymentOverviewProps): ReactNode {
  const [type, setType] = useState<PaymentType>();

  return (
    <>
      <View className="-mb-1 gap-3">
        <NextDueCard payment={summary.nextDue} showsHome={hasSeveralBookings(summary.upcoming)} />
        <OfflinePaymentNotice payments={summary.upcoming} />
        <InstallmentOffer payments={summary.upcoming} />
        <ChipTabs options={PAYMENT_TYPE_OPTIONS} value={type} onChange={setType} />
      </View>
      {type ? <FilteredSections type={type} /> : <PaymentSections summary={summary} />}
    </>
  );
}
