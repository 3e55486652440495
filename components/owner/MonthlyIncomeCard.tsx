import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useMonthlyIncome } from '../../hooks/useOwner';
import { formatRupees } from '../../utils/money';
import { formatMonth, shiftMonth } from '../../utils/months';
import { AppText, Card, Divider, FigureRow, IconButton } from '../common';

interface MonthlyIncomeCardProps {
  month: string;
  onMonthChange: (month: string) => void;
}

function formatLoadedAmount(amountPaise: number | undefined): string {
  return amountPaise === undefined ? '–' : formatRupees(amountPaise);
}

export function MonthlyIncomeCard({ month, onMonthChange }: MonthlyIncomeCardProps): ReactNode {
  const { data: income, isFetching } = useMonthlyIncome(month);

  function changeMonth(monthOffset: number): void {
    const newMonth = shiftMonth(month, monthOffset);
    onMonthChange(newMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonth));
  }

  return (
    <Card className="px-4">
      <View className="-mx-3 flex-row items-center justify-between">
        <IconButton
          variant="plain"
          color="primary"
          icon="chevron-back"
          label="Previous month"
          onPress={() => changeMonth(-1)}
        />
        <AppText role="heading" variant="subheading">
          {formatMonth(month)}
        </AppText>
        <IconButton
          variant="plain"
          color="primary"
          icon="chevron-forward"
          label="Next month"
          onPress={() => changeMonth(1)}
        />
      </View>
      {(income || isFetching) && (
        <View className="gap-3 pb-3">
          <Divider />
          <FigureRow
            figures={[
              { label: 'Rent received', value: formatLoadedAmount(income?.rentReceivedPaise) },
              { label: 'Deposits', value: formatLoadedAmount(income?.depositsReceivedPaise) },
              { label: 'Still due', value: formatLoadedAmount(income?.unpaidPaise) },
            ]}
          />
        </View>
      )}
    </Card>
  );
}
