import type { ReactNode } from 'react';
import { AgreementRecord } from '../../components/agreement/AgreementRecord';
import { AgreementSkeleton } from '../../components/agreement/AgreementSkeleton';
import { SigningForm } from '../../components/agreement/SigningForm';
import { EmptyView, QueryView, Screen, ScreenHeader, StatusBadge } from '../../components/common';
import { useAgreement } from '../../hooks/useAgreement';
import { getErrorMessage, hasErrorCode } from '../../services/errors';
import type { AgreementStatus } from '../../types/api';
import type { StatusAppearance } from '../../types/display';
import type { AppScreenProps } from '../../types/navigation';

const STATUS_APPEARANCES: Record<AgreementStatus, StatusAppearance> = {
  draft: { label: 'Not signed', tone: 'warning', icon: 'time' },
  tenant_signed: { label: 'Tenant signed', tone: 'info' },
  fully_signed: { label: 'Fully signed', tone: 'success', icon: 'checkmark-circle' },
};

export function AgreementScreen({ route, navigation }: AppScreenProps<'Agreement'>): ReactNode {
  const query = useAgreement(route.params.agreementId);
  const isWithdrawn = hasErrorCode(query.error, 'booking_cancelled');

  return (
    <Screen>
      <ScreenHeader
        title="Agreement"
        trailing={
          query.data && !isWithdrawn && <StatusBadge {...STATUS_APPEARANCES[query.data.status]} />
        }
      />
      {isWithdrawn ? (
        <EmptyView
          illustration="noResults"
          title="Booking cancelled"
          message={getErrorMessage(query.error)}
          action={{ label: 'Back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryView query={query} skeleton={<AgreementSkeleton />}>
          {(agreement) =>
            agreement.canSign ? (
              <SigningForm agreement={agreement} />
            ) : (
              <AgreementRecord agreement={agreement} onRefresh={query.refetch} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
