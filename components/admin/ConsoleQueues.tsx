import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AdminSummary } from '../../types/api';
import { Section } from '../common';
import { QueueTile } from './QueueTile';

interface ConsoleQueuesProps {
  cityId: string | undefined;
  summary: AdminSummary;
}

export function ConsoleQueues({ cityId, summary }: ConsoleQueuesProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Section title="Queues">
      <View className="flex-row gap-2">
        <QueueTile
          icon="shield-checkmark-outline"
          tone="success"
          count={summary.pendingListingCount}
          subject="Listings"
          task="to verify"
          onPress={() => navigation.navigate('VerificationQueue', { cityId })}
        />
        <QueueTile
          icon="walk-outline"
          tone="info"
          count={summary.unassignedVisitCount}
          subject="Visits"
          task="to assign"
          onPress={() => navigation.navigate('VisitQueue', { cityId })}
        />
        <QueueTile
          icon="chatbubbles-outline"
          tone="warning"
          count={summary.openTicketCount}
          subject="Tickets"
          task="to answer"
          onPress={() => navigation.navigate('TicketQueue')}
        />
      </View>
    </Section>
  );
}
