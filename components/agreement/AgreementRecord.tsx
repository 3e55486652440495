import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getAgreementDownload } from '../../services/agreements';
import type { Agreement, BookingParty } from '../../types/api';
import { PARTY_LABELS } from '../../utils/bookings';
import { formatDateTime } from '../../utils/dates';
import {
  ActionBar,
  DownloadButton,
  IconTile,
  ListRow,
  MenuRow,
  Notice,
  RowGroup,
  ScrollContent,
  Section,
} from '../common';
import { AgreementSummaryCard } from './AgreementSummaryCard';

interface SignatureRowProps {
  agreement: Agreement;
  party: BookingParty;
}

function SignatureRow({ agreement, party }: SignatureRowProps): ReactNode {
  const signedAt = agreement[`${party}SignedAt`];
  const state = signedAt ? `Signed ${formatDateTime(signedAt, 'd MMM yyyy')}` : 'Not signed yet';

  return (
    <ListRow
      leading={
        <IconTile
          icon={signedAt ? 'checkmark' : 'time-outline'}
          tone={signedAt ? 'success' : 'warning'}
        />
      }
      title={agreement[`${party}SignName`] ?? agreement[`${party}Name`]}
      subtitle={`${PARTY_LABELS[party]} · ${state}`}
    />
  );
}

interface AgreementRecordProps {
  agreement: Agreement;
  onRefresh: () => Promise<unknown>;
}

/** An agreement that is not the viewer's to sign now. */
export function AgreementRecord({ agreement, onRefresh }: AgreementRecordProps): ReactNode {
  const navigation = useAppNavigation();
  const { bookingId, bookingStatus, status, signBy } = agreement;
  const openBooking = (): void => navigation.popTo('BookingProgress', { bookingId });

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {bookingStatus === 'cancelled' && (
          <Notice
            tone="warning"
            message="The booking was cancelled. This agreement is kept for your records."
          />
        )}
        {bookingStatus === 'agreement_signed' && agreement.role === 'tenant' && (
          <Notice
            tone="info"
            icon="wallet-outline"
            message="Next, pay what is due before you get the keys."
            action={{ label: 'See dues', onPress: openBooking }}
          />
        )}
        <Section title="Signatures">
          <RowGroup>
            <SignatureRow agreement={agreement} party="tenant" />
            <SignatureRow agreement={agreement} party="owner" />
          </RowGroup>
          {signBy !== null && (
            <Notice
              message={`The ${status === 'draft' ? 'tenant' : 'owner'} has until ${formatDateTime(signBy)} to sign. The PDF is ready after both signatures.`}
            />
          )}
        </Section>
        <Section title="Terms">
          <AgreementSummaryCard agreement={agreement} />
        </Section>
        <RowGroup>
          <MenuRow icon="key-outline" label="View booking" onPress={openBooking} />
        </RowGroup>
      </ScrollContent>
      <ActionBar offlineMessage="Reconnect to download the PDF.">
        <DownloadButton
          label="Download PDF"
          request={getAgreementDownload(agreement)}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
