import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SettlementSummary } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { describeSettlementStep, getSettlementAppearance } from '../../utils/settlements';
import { AppText, Card, Divider, FigureRow, StatusBadge } from '../common';

interface SettlementSummaryCardProps {
  settlement: SettlementSummary;
}

export function SettlementSummaryCard({ settlement }: SettlementSummaryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { bookingId, amounts } = settlement;

  return (
    <Card onPress={() => navigation.navigate('Settlement', { bookingId })} className="gap-3 p-4">
      <View>
        <View className="flex-row gap-2 pb-1.5">
          <StatusBadge {...getSettlementAppearance(settlement)} />
          {settlement.isOverdue && <StatusBadge label="Overdue" tone="danger" icon="time" />}
        </View>
        <AppText weight="extrabold" numberOfLines={2}>
          {settlement.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeSettlementStep(settlement, 'admin')}
        </AppText>
      </View>
      <Divider />
      <FigureRow
        figures={[
          { label: 'Deposit', value: formatRupees(amounts.depositPaise) },
          { label: 'Balance', value: formatRupees(amounts.balancePaise) },
          { label: 'Due by', value: formatDate(settlement.dueDate, 'd MMM') },
        ]}
      />
    </Card>
  );
}
