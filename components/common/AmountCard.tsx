import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusAppearance } from '../../types/display';
import { formatRupees } from '../../utils/money';
import { AppText } from './AppText';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { Divider } from './Divider';
import { StatusBadge } from './StatusBadge';

/** Row values by label. A row whose value is null, false or empty is omitted. */
export type AmountDetails = Record<string, string | false | null>;

interface AmountCardProps {
  title: string;
  amountPaise: number;
  /** Greys out an amount that no longer counts. */
  isVoid: boolean;
  status: StatusAppearance;
  details: AmountDetails;
  /** Rows that follow `details`. */
  children?: ReactNode;
}

/** The receipt layout of a payment or a payout. */
export function AmountCard({
  title,
  amountPaise,
  isVoid,
  status,
  details,
  children,
}: AmountCardProps): ReactNode {
  return (
    <Card size="large" className="gap-4 p-4">
      <View className="items-center gap-1 pt-2">
        <AppText weight="bold" color="textSecondary" className="text-center">
          {title}
        </AppText>
        <AppText variant="display" color={isVoid ? 'textSecondary' : 'textPrimary'}>
          {formatRupees(amountPaise)}
        </AppText>
        <StatusBadge {...status} className="mt-1" />
      </View>
      <Divider />
      <View className="gap-2.5">
        {Object.entries(details).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null
        )}
        {children}
      </View>
    </Card>
  );
}
