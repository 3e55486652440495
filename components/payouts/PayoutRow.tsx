import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Payout, PayoutDetail } from '../../types/api';
import { formatBusinessDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { getPayoutAppearance } from '../../utils/payouts';
import { AppText, ListRow, StatusBadge } from '../common';

interface PayoutRowProps {
  payout: Payout;
  viewerRole: PayoutDetail['role'];
}

export function PayoutRow({ payout, viewerRole }: PayoutRowProps): ReactNode {
  const navigation = useAppNavigation();
  const date = formatBusinessDate(payout.startedAt);
  const texts =
    viewerRole === 'admin'
      ? { title: payout.ownerName, subtitle: date }
      : { title: date, subtitle: `To ${payout.maskedAccountNumber ?? 'your bank'}` };

  return (
    <ListRow
      {...texts}
      trailing={
        <View className="items-end gap-1">
          <AppText variant="subheading">{formatRupees(payout.amountPaise)}</AppText>
          <StatusBadge {...getPayoutAppearance(payout.status, viewerRole)} />
        </View>
      }
      onPress={() => navigation.navigate('Payout', { payoutId: payout.id })}
    />
  );
}
