import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MonthlyIncome } from '../../types/api';
import { getAxisStepPaise } from '../../utils/chartScale';
import { formatCompactRupees, formatRupees } from '../../utils/money';
import { formatMonth } from '../../utils/months';
import { AppText, GradientFill, Touchable } from '../common';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const STEP_COUNT = 2;

interface RentChartProps {
  months: MonthlyIncome[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export function RentChart({ months, selectedMonth, onSelect }: RentChartProps): ReactNode {
  const maxPaise = Math.max(...months.map((income) => income.rentReceivedPaise));
  const stepPaise = getAxisStepPaise(maxPaise, STEP_COUNT);
  const pointsPerPaisa = PLOT_HEIGHT / (stepPaise * STEP_COUNT);
  const gridAmounts = Array.from({ length: STEP_COUNT + 1 }, (_, index) => index * stepPaise);

  return (
    <View>
      {gridAmounts.map((amountPaise) => (
        <View
          key={amountPaise}
          aria-hidden
          style={{ top: PLOT_HEIGHT - amountPaise * pointsPerPaisa }}
          className="absolute -left-2 -right-2 -mt-2 h-4 flex-row items-center gap-2">
          <AppText
            variant="micro"
            color="textSecondary"
            allowFontScaling={false}
            className="min-w-9 text-right">
            {amountPaise === 0 ? '0' : formatCompactRupees(amountPaise)}
          </AppText>
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
      {/* Reaches into the card's padding, so that six columns are 44 wide on a small phone. */}
      <View role="radiogroup" aria-label="Rent received by month" className="-mr-4 ml-8 flex-row">
        {months.map(({ month, rentReceivedPaise }) => {
          const isSelected = month === selectedMonth;
          const height = Math.max(rentReceivedPaise * pointsPerPaisa, MIN_BAR_HEIGHT);
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatMonth(month)}: ${formatRupees(rentReceivedPaise)}`}
              onPress={() => onSelect(month)}
              className="flex-1 items-center gap-1.5">
              <View
                style={{ height, marginTop: PLOT_HEIGHT - height }}
                className="w-[26px] overflow-hidden rounded-t-tag bg-primary-soft">
                {isSelected && <GradientFill gradient="tabIcon" direction="upward" />}
              </View>
              <AppText variant="micro" color={isSelected ? 'primary' : 'textSecondary'}>
                {formatMonth(month, 'MMM')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
