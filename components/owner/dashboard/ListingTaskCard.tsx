import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LAST_STEP } from '../../../constants/listingWizard';
import type { Tone } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { useRelistListing } from '../../../hooks/useListingActions';
import type { AgreementToSign, PropertyDashboard } from '../../../types/api';
import type { IconName } from '../../../types/display';
import { formatBusinessDate } from '../../../utils/dates';
import { AppText, Button, Card, IconTile } from '../../common';
import { SignButton } from '../SignButton';

interface TaskCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

function TaskCard({ icon, tone, title, message, action }: TaskCardProps): ReactNode {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText weight="extrabold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      {action}
    </Card>
  );
}

function SignatureTaskCard({ agreement }: { agreement: AgreementToSign }): ReactNode {
  const { tenantFirstName, tenantSignedAt } = agreement;
  const signingDate = tenantSignedAt ? ` on ${formatBusinessDate(tenantSignedAt, 'd MMM')}` : '';

  return (
    <TaskCard
      icon="create-outline"
      tone="warning"
      title="Agreement to sign"
      message={`${tenantFirstName} signed${signingDate}`}
      action={<SignButton agreement={agreement} />}
    />
  );
}

interface ListingTaskCardProps {
  dashboard: PropertyDashboard;
}

/** What the listing is waiting for, if anything, with the owner's next action. */
export function ListingTaskCard({
  dashboard: { listing, agreementToSign },
}: ListingTaskCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { isOffline } = useConnectivity();
  const relisting = useRelistListing();

  function openWizard(): void {
    navigation.navigate('ListingWizard', { propertyId: listing.id });
  }

  switch (listing.status) {
    case 'draft':
      return (
        <TaskCard
          icon="create-outline"
          tone="info"
          title="Finish your listing"
          message={`Continue from step ${listing.nextStep} of ${LAST_STEP}`}
          action={<Button size="small" label="Continue" onPress={openWizard} />}
        />
      );
    case 'pending':
      return (
        <TaskCard
          icon="time-outline"
          tone="warning"
          title="We are verifying it"
          message="We notify you once it is checked."
        />
      );
    case 'rejected':
      return (
        <TaskCard
          icon="alert-circle-outline"
          tone="danger"
          title="It needs changes"
          message={listing.rejectReason ?? 'Edit it and submit it again.'}
          action={<Button size="small" label="Fix" onPress={openWizard} />}
        />
      );
    case 'archived':
      return (
        <TaskCard
          icon="archive-outline"
          tone="muted"
          title="Hidden from tenants"
          message={isOffline ? 'Reconnect to relist it.' : 'Relist it when it is free again.'}
          action={
            <Button
              requiresConnection
              size="small"
              label="Relist"
              isLoading={relisting.isPending}
              onPress={() => relisting.mutate(listing.id, { onSuccess: openWizard })}
            />
          }
        />
      );
    case 'verified':
    case 'rented':
      return agreementToSign && <SignatureTaskCard agreement={agreementToSign} />;
  }
}
