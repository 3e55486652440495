import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Payment, PaymentType, PaymentView } from '../../types/api';
import { hasSeveralBookings } from '../../utils/payments';
import { AppText, Card, RowGroup, Section, TextLink } from '../common';
import { DueRow } from './DueRow';
import { HistoryRow } from './HistoryRow';

const SECTIONS = {
  upcoming: { title: 'Upcoming', Row: DueRow },
  history: { title: 'History', Row: HistoryRow },
};

interface PaymentSectionProps {
  view: PaymentView;
  type: PaymentType | undefined;
  /** The first few of `totalCount`. */
  payments: Payment[];
  totalCount: number;
  emptyMessage: string;
}

export function PaymentSection({
  view,
  type,
  payments,
  totalCount,
  emptyMessage,
}: PaymentSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const { title, Row } = SECTIONS[view];

  if (payments.length === 0) {
    return (
      <Section title={title}>
        <Card>
          <AppText color="textSecondary">{emptyMessage}</AppText>
        </Card>
      </Section>
    );
  }

  return (
    <Section
      title={title}
      trailing={
        totalCount > payments.length && (
          <TextLink
            label={`See all ${totalCount}`}
            accessibilityLabel={`See all ${totalCount} in ${title}`}
            onPress={() => navigation.navigate('PaymentList', { view, type })}
          />
        )
      }>
      <RowGroup>
        {payments.map((payment) => (
          <Row key={payment.id} payment={payment} showsHome={hasSeveralBookings(payments)} />
        ))}
      </RowGroup>
    </Section>
  );
}
