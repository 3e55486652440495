import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Settlement } from '../../types/api';
import { MenuRow, RowGroup } from '../common';

interface SettlementLinksProps {
  settlement: Settlement;
}

export function SettlementLinks({
  settlement: { bookingId, propertyId, role, canRelist },
}: SettlementLinksProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      {canRelist && (
        <MenuRow
          icon="home-outline"
          label="List this home again"
          onPress={() => navigation.navigate('ListingWizard', { propertyId })}
        />
      )}
      <MenuRow
        icon="document-text-outline"
        label="Lease and payments"
        onPress={() => navigation.navigate('BookingProgress', { bookingId }, { pop: true })}
      />
      {role !== 'admin' && (
        <MenuRow
          icon="help-circle-outline"
          label="Get help"
          onPress={() => navigation.navigate('NewTicket', { bookingId })}
        />
      )}
    </RowGroup>
  );
}
