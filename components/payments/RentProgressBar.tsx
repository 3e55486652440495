import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Payment } from '../../types/api';

const SEGMENT_CLASS_NAMES: Record<Payment['status'], string> = {
  paid: 'bg-success',
  overdue: 'bg-danger',
  processing: 'bg-primary-soft',
  failed: 'bg-border',
  due: 'bg-border',
};

interface RentProgressBarProps {
  dues: Payment[];
}

/** One segment for each month of a lease. */
export function RentProgressBar({ dues }: RentProgressBarProps): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {dues.map(({ id, status }) => (
        <View key={id} className={`h-1.5 flex-1 rounded-full ${SEGMENT_CLASS_NAMES[status]}`} />
      ))}
    </View>
  );
}
