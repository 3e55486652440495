import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Breakdown } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { AppText, Card, DetailRow, Divider } from '../common';

interface ShareRowProps {
  label: string;
  amountPaise: number;
  isDueNow?: boolean;
}

function ShareRow({ label, amountPaise, isDueNow = false }: ShareRowProps): ReactNode {
  const amount = formatRupees(amountPaise);

  return (
    <View accessible aria-label={`${label}: ${amount}`} className="flex-row items-center gap-2">
      <View
        className={`h-2.5 w-2.5 rounded-[3px] ${isDueNow ? 'bg-primary' : 'bg-primary-soft'}`}
      />
      <AppText
        variant="label"
        weight={isDueNow ? 'extrabold' : 'semibold'}
        color={isDueNow ? 'primary' : 'textSecondary'}
        className="flex-1">
        {label}
      </AppText>
      <AppText variant="label" weight="extrabold" color={isDueNow ? 'primary' : 'textPrimary'}>
        {amount}
      </AppText>
    </View>
  );
}

interface BreakdownCardProps {
  breakdown: Breakdown;
}

export function BreakdownCard({ breakdown }: BreakdownCardProps): ReactNode {
  const { rentPaise, depositPaise, tokenPaise, depositDuePaise, firstRentDuePaise } = breakdown;
  const isRentCredited = firstRentDuePaise < rentPaise;

  return (
    <Card className="gap-2.5 p-4">
      <DetailRow label="First month’s rent" value={formatRupees(rentPaise)} />
      <DetailRow label="Security deposit" value={formatRupees(depositPaise)} />
      <View className="gap-1.5 rounded-input bg-background p-3">
        <View aria-hidden className="mb-1 h-1.5 flex-row gap-[3px]">
          <View style={{ flex: tokenPaise }} className="min-w-1.5 rounded-full bg-primary" />
          <View
            style={{ flex: isRentCredited ? firstRentDuePaise : depositDuePaise }}
            className="rounded-full bg-primary-soft"
          />
        </View>
        <ShareRow isDueNow label="Token, due now" amountPaise={tokenPaise} />
        <ShareRow label="Deposit due after token" amountPaise={depositDuePaise} />
        {isRentCredited && (
          <ShareRow label="First rent after token" amountPaise={firstRentDuePaise} />
        )}
      </View>
      <Divider />
      <DetailRow isTotal label="Total before move-in" value={formatRupees(breakdown.totalPaise)} />
    </Card>
  );
}
