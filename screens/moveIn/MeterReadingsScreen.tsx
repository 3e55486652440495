import type { ReactNode } from 'react';
import { FormSkeleton, QueryView, Screen, ScreenHeader } from '../../components/common';
import { MeterReadingsForm } from '../../components/moveIn/MeterReadingsForm';
import { UnavailableFormView } from '../../components/moveIn/UnavailableFormView';
import { useMoveInRecord } from '../../hooks/useMoveInRecord';
import type { AppScreenProps } from '../../types/navigation';

export function MeterReadingsScreen({ route }: AppScreenProps<'MeterReadings'>): ReactNode {
  const { bookingId } = route.params;

  return (
    <Screen>
      <ScreenHeader title="Meter readings" />
      <QueryView query={useMoveInRecord(bookingId)} skeleton={<FormSkeleton />}>
        {(record) =>
          record.canEdit ? (
            <MeterReadingsForm record={record} />
          ) : (
            <UnavailableFormView bookingId={bookingId} />
          )
        }
      </QueryView>
    </Screen>
  );
}
