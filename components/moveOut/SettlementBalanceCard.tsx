import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Settlement } from '../../types/api';
import { formatRupees } from '../../utils/money';
import {
  describeSettlementStep,
  getBalanceLabel,
  getSettlementAppearance,
} from '../../utils/settlements';
import { AppText, BrandCard, StatusBadge } from '../common';

interface SettlementBalanceCardProps {
  settlement: Settlement;
}

export function SettlementBalanceCard({ settlement }: SettlementBalanceCardProps): ReactNode {
  return (
    <BrandCard>
      <View className="flex-row items-center justify-between gap-2">
        <AppText weight="bold" color="onBrand" className="shrink">
          {getBalanceLabel(settlement)}
        </AppText>
        <StatusBadge variant="surface" {...getSettlementAppearance(settlement)} />
      </View>
      <AppText variant="display" color="onBrand">
        {formatRupees(settlement.amounts.balancePaise)}
      </AppText>
      <AppText variant="label" color="onBrand" className="min-h-12 max-w-[58%]">
        {describeSettlementStep(settlement, settlement.role)}
      </AppText>
    </BrandCard>
  );
}
