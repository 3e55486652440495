import type { ReactNode } from 'react';
import {
  EmptyView,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { SlotForm } from '../../components/visits/SlotForm';
import { SlotFormSkeleton } from '../../components/visits/SlotFormSkeleton';
import { TenantVisitCard } from '../../components/visits/TenantVisitCard';
import { useVisitAvailability } from '../../hooks/useVisits';
import type { VisitAvailability } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

export function VisitBookingScreen({
  navigation,
  route,
}: AppScreenProps<'VisitBooking'>): ReactNode {
  const { propertyId, visitId } = route.params;
  const availabilityQuery = useVisitAvailability(propertyId);

  function renderContent(availability: VisitAvailability): ReactNode {
    const { activeVisit, refusal, days } = availability;
    const earliestDay = days.find((day) => day.slots.length > 0);

    if (activeVisit && (activeVisit.id !== visitId || !activeVisit.canChange)) {
      return (
        <ScrollContent onRefresh={availabilityQuery.refetch}>
          <Notice
            tone="success"
            icon="checkmark-circle-outline"
            message="You have a visit booked for this home."
          />
          <TenantVisitCard visit={activeVisit} />
        </ScrollContent>
      );
    }
    if (!activeVisit && refusal) {
      const action =
        refusal.code === 'visit_limit_reached'
          ? {
              label: 'See my visits',
              onPress: () =>
                navigation.popTo('Tabs', { screen: 'Visits', params: { view: 'upcoming' } }),
            }
          : {
              label: 'Find other homes',
              onPress: () => navigation.popTo('Tabs', { screen: 'HomeTab' }),
            };
      return (
        <EmptyView
          illustration="noVisits"
          title="This visit can’t be booked"
          message={refusal.message}
          action={action}
        />
      );
    }
    if (!earliestDay) {
      return (
        <EmptyView
          illustration="noVisits"
          title="No free slots"
          message="Nothing is free in the next 14 days. New slots open every day."
          action={{
            label: 'Check again',
            isLoading: availabilityQuery.isFetching,
            onPress: availabilityQuery.refetch,
          }}
        />
      );
    }
    return (
      <SlotForm
        availability={availability}
        earliestDay={earliestDay}
        onRefresh={availabilityQuery.refetch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={visitId ? 'Reschedule visit' : 'Book a visit'} />
      <QueryView query={availabilityQuery} skeleton={<SlotFormSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
