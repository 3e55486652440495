import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_STATUS_APPEARANCES } from '../../constants/listings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { OwnerOverview, PropertyStatus } from '../../types/api';
import { formatCount } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import {
  AppText,
  Card,
  ListRow,
  Notice,
  RemoteImage,
  RowGroup,
  Section,
  TextLink,
} from '../common';
import { IncomingPaymentRow } from './IncomingPaymentRow';
import { SignButton } from './SignButton';

interface OverviewSectionProps {
  overview: OwnerOverview;
}

export function ToSignSection({ overview: { agreementsToSign } }: OverviewSectionProps): ReactNode {
  if (agreementsToSign.length === 0) return null;

  return (
    <Section title="To sign" count={agreementsToSign.length}>
      <RowGroup>
        {agreementsToSign.map((agreement) => (
          <ListRow
            key={agreement.agreementId}
            leading={<RemoteImage image={agreement.cover} className="h-14 w-14 rounded-input" />}
            title={`${agreement.tenantFirstName} has signed`}
            subtitle={`${agreement.leaseMonths} months · ${agreement.homeTitle}`}
            action={<SignButton agreement={agreement} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function OverdueSection({ overview: { overdue } }: OverviewSectionProps): ReactNode {
  const navigation = useAppNavigation();
  if (overdue.paymentCount === 0) return null;

  return (
    <Section
      title="Overdue"
      count={overdue.paymentCount}
      trailing={
        <TextLink
          label="See all"
          accessibilityLabel="See all overdue payments"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'OwnerRent', params: { view: 'overdue' } })
          }
        />
      }>
      <RowGroup>
        {overdue.oldestPayments.map((payment) => (
          <IncomingPaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </Section>
  );
}

const COUNTED_STATUSES: PropertyStatus[] = ['verified', 'rented', 'pending'];

export function ListingCountsSection({
  overview: { listingCounts },
}: OverviewSectionProps): ReactNode {
  const navigation = useAppNavigation();

  function openListings(status: PropertyStatus): void {
    navigation.navigate('Tabs', { screen: 'OwnerListings', params: { status } });
  }

  return (
    <Section title="Your homes">
      {listingCounts.rejected > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={`${formatQuantity(listingCounts.rejected, 'listing needs', 'listings need')} changes.`}
          action={{ label: 'See why', onPress: () => openListings('rejected') }}
        />
      )}
      <View className="flex-row gap-2">
        {COUNTED_STATUSES.map((status) => (
          <Card key={status} onPress={() => openListings(status)} className="flex-1 p-3">
            <AppText variant="title" color={PROPERTY_STATUS_APPEARANCES[status].tone}>
              {formatCount(listingCounts[status])}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {PROPERTY_STATUS_APPEARANCES[status].label}
            </AppText>
          </Card>
        ))}
      </View>
    </Section>
  );
}
