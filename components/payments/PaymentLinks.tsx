import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PaymentDetail } from '../../types/api';
import { IconTile, ListRow, RowGroup } from '../common';

interface PaymentLinksProps {
  payment: PaymentDetail;
}

export function PaymentLinks({ payment }: PaymentLinksProps): ReactNode {
  const navigation = useAppNavigation();
  const { bookingId } = payment;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="home-outline" />}
        title={payment.homeTitle}
        subtitle={payment.locality}
        onPress={() => navigation.navigate('BookingProgress', { bookingId }, { pop: true })}
      />
      {payment.type === 'rent' && (
        <ListRow
          leading={<IconTile icon="calendar-outline" />}
          title="Rent schedule"
          onPress={() => navigation.navigate('RentSchedule', { bookingId }, { pop: true })}
        />
      )}
      {payment.isPayer && (
        <ListRow
          leading={<IconTile icon="help-circle-outline" />}
          title="Get help with this payment"
          onPress={() => navigation.navigate('NewTicket', { bookingId })}
        />
      )}
    </RowGroup>
  );
}
