import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AdminSummary } from '../../types/api';
import { formatCount } from '../../utils/money';
import { formatDailySlotCounts } from '../../utils/slotTemplates';
import { formatQuantity } from '../../utils/text';
import { MenuRow, RowGroup, Section, StatusBadge } from '../common';

interface BacklogBadgeProps {
  count: number;
  /** Follows the count, such as "pending". */
  status: string;
  tone: Tone;
}

function BacklogBadge({ count, status, tone }: BacklogBadgeProps): ReactNode {
  return count > 0 && <StatusBadge label={`${formatCount(count)} ${status}`} tone={tone} />;
}

interface ConsoleMenuProps {
  cityId: string | undefined;
  summary: AdminSummary;
}

export function ConsoleMenu({ cityId, summary }: ConsoleMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const pendingPayoutCount = summary.payableOwnerCount + summary.startedPayoutCount;

  return (
    <>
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
            badge={<BacklogBadge count={pendingPayoutCount} status="pending" tone="warning" />}
            onPress={() => navigation.navigate('PayoutQueue')}
          />
          <MenuRow
            icon="exit-outline"
            label="Settlements"
            badge={<BacklogBadge count={summary.openSettlementCount} status="open" tone="info" />}
            onPress={() => navigation.navigate('SettlementQueue')}
          />
          <MenuRow
            icon="arrow-undo-outline"
            label="Failed refunds"
            badge={
              <BacklogBadge count={summary.failedRefundCount} status="to retry" tone="danger" />
            }
            onPress={() => navigation.navigate('FailedRefunds')}
          />
        </RowGroup>
      </Section>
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
    </>
  );
}
