import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { NewBookingFlow } from '../../hooks/useNewBooking';
import type { BookingPreview } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import {
  ActionBar,
  Button,
  Card,
  DateField,
  Notice,
  ScrollContent,
  Section,
  StatusBadge,
} from '../common';
import { SecurePaymentNote } from '../payments/SecurePaymentNote';
import { BookingTerms } from './BookingTerms';
import { BreakdownCard } from './BreakdownCard';
import { HomeRow } from './HomeRow';
import { LeaseLengthPicker } from './LeaseLengthPicker';

function CostSection({ preview }: Pick<BookingFormProps, 'preview'>): ReactNode {
  return (
    <Section title="What you pay" trailing={<StatusBadge label="No brokerage" tone="success" />}>
      <BreakdownCard breakdown={preview.breakdown} />
      <Notice
        icon="time-outline"
        message={`Pay the token within ${preview.tokenWindowMinutes} minutes to confirm. It counts towards this total.`}
      />
      {preview.maintenancePaise > 0 && (
        <Notice
          icon="construct-outline"
          message={`Maintenance is ${formatRupees(preview.maintenancePaise)} a month, paid directly to the owner or society.`}
        />
      )}
    </Section>
  );
}

interface BookingFormProps {
  preview: BookingPreview;
  flow: NewBookingFlow;
}

export function BookingForm({ preview, flow }: BookingFormProps): ReactNode {
  const navigation = useAppNavigation();
  const [initialVersion] = useState(preview.propertyVersion);
  // During a submission, the pending booking is the one that this form has just made.
  const blockingBookingId = flow.isSubmitting ? null : preview.pendingBookingId;

  return (
    <>
      {preview.propertyVersion !== initialVersion && (
        <View className="px-gutter pb-2">
          <Notice
            isAlert
            tone="warning"
            message="The owner has just changed this listing. Check the new terms before you pay."
          />
        </View>
      )}
      {blockingBookingId !== null && (
        <View className="px-gutter pb-2">
          <Notice
            tone="warning"
            message="You have a booking that awaits its token. Pay for it or cancel it first."
            action={{
              label: 'View',
              onPress: () =>
                navigation.navigate('BookingProgress', { bookingId: blockingBookingId }),
            }}
          />
        </View>
      )}
      <ScrollContent onRefresh={flow.previewQuery.refetch}>
        <View className="gap-4">
          <Card className="p-2">
            <HomeRow cover={preview.cover} title={preview.title} location={preview.locality} />
          </Card>
          <LeaseLengthPicker
            options={preview.leaseMonthOptions}
            value={flow.choice.leaseMonths ?? preview.leaseMonths}
            onChange={(leaseMonths) => flow.changeChoice({ leaseMonths })}
          />
          <DateField
            label="Move-in date"
            value={preview.moveIn}
            minimumDate={preview.moveInRange.earliest}
            maximumDate={preview.moveInRange.latest}
            note={`Ends ${formatDate(preview.endDate)}`}
            onChange={(moveIn) => flow.changeChoice({ moveIn })}
          />
        </View>
        <CostSection preview={preview} />
        <BookingTerms preview={preview} />
      </ScrollContent>
      <ActionBar offlineMessage="Reconnect to book this home." footnote={<SecurePaymentNote />}>
        <Button
          requiresConnection
          label={`Pay token ${formatRupees(preview.breakdown.tokenPaise)}`}
          disabled={blockingBookingId !== null}
          isLoading={flow.isSubmitting || flow.previewQuery.isPlaceholderData}
          onPress={() => flow.bookAndPay(preview)}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
