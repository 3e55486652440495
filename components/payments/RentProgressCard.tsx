import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Payment } from '../../types/api';
import { formatRupees, sumAmounts } from '../../utils/money';
import { isOpenDue } from '../../utils/payments';
import { AppText, Card, FigureRow } from '../common';
import { RentProgressBar } from './RentProgressBar';

interface RentProgressCardProps {
  /** Every rent due of one lease. */
  dues: Payment[];
}

export function RentProgressCard({ dues }: RentProgressCardProps): ReactNode {
  const applicableDues = dues.filter((due) => due.voidedAt === null);
  const paidDues = applicableDues.filter((due) => due.status === 'paid');

  return (
    <Card size="large" className="gap-3 p-4">
      <View>
        <AppText variant="subheading">{dues[0]?.homeTitle}</AppText>
        <AppText variant="caption" color="textSecondary">
          {applicableDues.length === 0
            ? 'No rent is due on this booking'
            : `${paidDues.length} of ${applicableDues.length} months paid`}
        </AppText>
      </View>
      <RentProgressBar dues={applicableDues} />
      <FigureRow
        figures={[
          { label: 'Paid', value: formatRupees(sumAmounts(paidDues)) },
          { label: 'Remaining', value: formatRupees(sumAmounts(dues.filter(isOpenDue))) },
          { label: 'Total rent', value: formatRupees(sumAmounts(applicableDues)) },
        ]}
      />
    </Card>
  );
}
