import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyView, ScrollContent } from '../common';

interface UnavailableFormViewProps {
  bookingId: string;
}

/** Replaces a form of a record that the viewer cannot change. */
export function UnavailableFormView({ bookingId }: UnavailableFormViewProps): ReactNode {
  const navigation = useAppNavigation();
  // A form that has just been completed is still visible while its screen slides out.
  if (!useIsFocused()) return null;

  return (
    <ScrollContent>
      <EmptyView
        illustration="noVisits"
        title="This cannot be changed now"
        message="Open the move-in record to see where it stands."
        action={{
          label: 'Open record',
          onPress: () => navigation.popTo('MoveInRecord', { bookingId }),
        }}
      />
    </ScrollContent>
  );
}
