import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MonthlyIncome } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { formatMonth } from '../../utils/months';
import { AppText, Card, StatusBadge } from '../common';
import { RentChart } from './RentChart';

function PaidCountBadge({ income }: { income: MonthlyIncome }): ReactNode {
  const { paidRentCount, unpaidRentCount } = income;
  const rentCount = paidRentCount + unpaidRentCount;
  if (rentCount === 0) return null;

  const label = `${paidRentCount} of ${rentCount} paid`;
  return unpaidRentCount === 0 ? (
    <StatusBadge label={label} tone="success" icon="checkmark-circle" />
  ) : (
    <StatusBadge label={label} tone="warning" icon="time" />
  );
}

interface RentChartCardProps {
  /** Oldest first. The last one is selected initially. */
  months: MonthlyIncome[];
}

export function RentChartCard({ months }: RentChartCardProps): ReactNode {
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const income = months.find(({ month }) => month === selectedMonth) ?? months.at(-1);
  if (!income) return null;

  return (
    <Card size="large" className="gap-5 p-4">
      <View>
        <View className="min-h-6 flex-row items-center gap-2">
          <AppText
            variant="caption"
            color="textSecondary"
            className="flex-1">{`Rent received in ${formatMonth(income.month, 'MMMM')}`}</AppText>
          <PaidCountBadge income={income} />
        </View>
        <AppText variant="display">{formatRupees(income.rentReceivedPaise)}</AppText>
      </View>
      <RentChart months={months} selectedMonth={income.month} onSelect={setSelectedMonth} />
    </Card>
  );
}
