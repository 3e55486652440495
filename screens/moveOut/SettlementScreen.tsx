import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  SummarySkeleton,
} from '../../components/common';
import { DeductionCard } from '../../components/moveOut/DeductionCard';
import { SettlementActionBar } from '../../components/moveOut/SettlementActionBar';
import { SettlementBalanceCard } from '../../components/moveOut/SettlementBalanceCard';
import { SettlementBreakdown } from '../../components/moveOut/SettlementBreakdown';
import { SettlementHomeCard } from '../../components/moveOut/SettlementHomeCard';
import { SettlementLinks } from '../../components/moveOut/SettlementLinks';
import { SettlementNotices } from '../../components/moveOut/SettlementNotices';
import { SettlementTimeline } from '../../components/moveOut/SettlementTimeline';
import { TransferDetails } from '../../components/moveOut/TransferDetails';
import { useSettlement } from '../../hooks/useMoveOut';
import type { AppScreenProps } from '../../types/navigation';

export function SettlementScreen({ route }: AppScreenProps<'Settlement'>): ReactNode {
  const { bookingId } = route.params;
  const settlementQuery = useSettlement(bookingId);

  return (
    <Screen>
      <ScreenHeader title="Deposit settlement" />
      <QueryView query={settlementQuery} skeleton={<SummarySkeleton />}>
        {(settlement) => (
          <>
            <ScrollContent onRefresh={settlementQuery.refetch}>
              <View className="gap-3">
                <SettlementBalanceCard settlement={settlement} />
                <SettlementNotices settlement={settlement} />
                <TransferDetails settlement={settlement} />
                <SettlementHomeCard settlement={settlement} />
              </View>
              <SettlementBreakdown amounts={settlement.amounts} />
              {settlement.deductions.length > 0 && (
                <Section title="Deductions">
                  {settlement.deductions.map((deduction, index) => (
                    <DeductionCard key={index} bookingId={bookingId} deduction={deduction} />
                  ))}
                </Section>
              )}
              <SettlementTimeline settlement={settlement} />
              <SettlementLinks settlement={settlement} />
            </ScrollContent>
            <SettlementActionBar settlement={settlement} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
