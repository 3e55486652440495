import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PayoutSummary } from '../../types/api';
import type { LabelledAction } from '../../types/display';
import { formatRupees } from '../../utils/money';
import { AppText, Button, GradientFill } from '../common';

interface BalanceProps {
  label: string;
  amountPaise: number | undefined;
  variant: 'display' | 'subheading';
}

function Balance({ label, amountPaise, variant }: BalanceProps): ReactNode {
  const amount = amountPaise === undefined ? '–' : formatRupees(amountPaise);

  return (
    <View accessible aria-label={`${label}: ${amount}`}>
      <AppText variant="label" color="onBrand">
        {label}
      </AppText>
      <AppText variant={variant} color="onBrand">
        {amount}
      </AppText>
    </View>
  );
}

interface BalancesCardProps {
  /** Undefined until it has loaded. */
  summary: PayoutSummary | undefined;
  action?: LabelledAction;
}

export function BalancesCard({ summary, action }: BalancesCardProps): ReactNode {
  return (
    <View className="gap-2 overflow-hidden rounded-sheet px-5 py-4">
      <GradientFill gradient="brand" />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Balance variant="display" label="Payable to you" amountPaise={summary?.payablePaise} />
        {action && <Button variant="surface" size="small" {...action} />}
      </View>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Balance variant="subheading" label="Held" amountPaise={summary?.heldPaise} />
        <Balance variant="subheading" label="Paid out" amountPaise={summary?.paidOutPaise} />
      </View>
    </View>
  );
}
