import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AdminSummary } from '../../types/api';
import { formatDailySlotCounts } from '../../utils/slotTemplates';
import { formatQuantity } from '../../utils/text';
import { MenuRow, RowGroup, Section } from '../common';

interface ConsoleMenuProps {
  cityId: string | undefined;
  summary: AdminSummary;
}

export function ConsoleMenu({ cityId, summary }: ConsoleMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const pendingPayoutCount = summary.payableOwnerCount + summary.startedPayoutCount;

  return (
    <>
      <Section title="Manage">
        <RowGroup>
          <MenuRow
            icon="albums-outline"
            label="Collections"
            value={`${summary.activeCollectionCount} active`}
            onPress={() => navigation.navigate('ManagedCollections', { cityId })}
          />
          <MenuRow
            icon="time-outline"
            label="Slot templates"
            value={formatDailySlotCounts(summary.dailySlotCounts)}
            onPress={() => navigation.navigate('SlotTemplates', { cityId })}
          />
          <MenuRow
            icon="people-outline"
            label="Guides and roles"
            value={formatQuantity(summary.guideCount, 'guide')}
            onPress={() => navigation.navigate('UserRoles')}
          />
          <MenuRow
            icon="home-outline"
            label="Live listings"
            onPress={() => navigation.navigate('PublishedListings', { cityId })}
          />
          <MenuRow
            icon="map-outline"
            label="Cities"
            value={`${summary.activeCityCount} active`}
            onPress={() => navigation.navigate('ManagedCities')}
          />
          <MenuRow
            icon="reader-outline"
            label="Action log"
            onPress={() => navigation.navigate('AdminActionLog')}
          />
        </RowGroup>
      </Section>
      <Section title="Bookings and money">
        <RowGroup>
          <MenuRow
            icon="document-text-outline"
            label="All bookings"
            onPress={() => navigation.navigate('BookingSearch')}
          />
          <MenuRow
            icon="wallet-outline"
            label="Owner payouts"
            value={pendingPayoutCount > 0 ? `${pendingPayoutCount} pending` : 'None'}
            onPress={() => navigation.navigate('PayoutQueue')}
          />
          <MenuRow
            icon="exit-outline"
            label="Settlements"
            value={`${summary.openSettlementCount} open`}
            onPress={() => navigation.navigate('SettlementQueue')}
          />
          <MenuRow
            icon="arrow-undo-outline"
            label="Failed refunds"
            value={summary.failedRefundCount > 0 ? `${summary.failedRefundCount} to retry` : 'None'}
            onPress={() => navigation.navigate('FailedRefunds')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
