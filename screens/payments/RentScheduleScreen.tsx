import type { ReactNode } from 'react';
import {
  EmptyView,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  SummarySkeleton,
} from '../../components/common';
import { DueRow } from '../../components/payments/DueRow';
import { OfflinePaymentNotice } from '../../components/payments/OfflinePaymentNotice';
import { RentProgressCard } from '../../components/payments/RentProgressCard';
import { useRentSchedule } from '../../hooks/usePayments';
import type { AppScreenProps } from '../../types/navigation';

export function RentScheduleScreen({ route }: AppScreenProps<'RentSchedule'>): ReactNode {
  const scheduleQuery = useRentSchedule(route.params.bookingId);

  return (
    <Screen>
      <ScreenHeader title="Rent schedule" />
      <QueryView query={scheduleQuery} skeleton={<SummarySkeleton />}>
        {(dues) => (
          <ScrollContent onRefresh={scheduleQuery.refetch}>
            {dues.length === 0 ? (
              <EmptyView
                illustration="noPayments"
                title="No rent yet"
                message="The schedule appears once both parties have signed the agreement."
              />
            ) : (
              <>
                <RentProgressCard dues={dues} />
                <OfflinePaymentNotice payments={dues} />
                <RowGroup>
                  {dues.map((due) => (
                    <DueRow key={due.id} payment={due} />
                  ))}
                </RowGroup>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
