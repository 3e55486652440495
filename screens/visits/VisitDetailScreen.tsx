import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { GuideAssignmentRow } from '../../components/visits/GuideAssignmentRow';
import { OutcomeButtons } from '../../components/visits/OutcomeButtons';
import { StaffVisitLinks } from '../../components/visits/StaffVisitLinks';
import { TenantVisitActions } from '../../components/visits/TenantVisitActions';
import { VisitDetailSkeleton } from '../../components/visits/VisitDetailSkeleton';
import { VisitFacts } from '../../components/visits/VisitFacts';
import { VisitHeading } from '../../components/visits/VisitHeading';
import { VisitPropertySummary } from '../../components/visits/VisitPropertySummary';
import { useVisit } from '../../hooks/useVisits';
import type { Visit } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

interface VisitActionsProps {
  visit: Visit;
}

function VisitActions({ visit }: VisitActionsProps): ReactNode {
  const isGuideTask = visit.role === 'guide' && visit.status === 'scheduled';

  return (
    <>
      {visit.role === 'tenant' && <TenantVisitActions visit={visit} />}
      {visit.canAssignGuide && <GuideAssignmentRow visit={visit} />}
      <StaffVisitLinks visit={visit} />
      {(isGuideTask || visit.canMarkOutcome) && <OutcomeButtons visit={visit} />}
    </>
  );
}

export function VisitDetailScreen({ navigation, route }: AppScreenProps<'VisitDetail'>): ReactNode {
  const visitQuery = useVisit(route.params.visitId);

  return (
    <Screen>
      <ScreenHeader title="Visit" />
      <QueryView
        query={visitQuery}
        skeleton={<VisitDetailSkeleton />}
        accessLostMessage="This visit is no longer yours. It may have gone to another guide.">
        {(visit) => (
          <ScrollContent key={visit.id} onRefresh={visitQuery.refetch}>
            <Card size="large" className="gap-3 p-4">
              <VisitHeading visit={visit} />
              <VisitPropertySummary property={visit.property} address={visit.location?.address} />
              {visit.cancelReason !== null && <Notice tone="muted" message={visit.cancelReason} />}
              <VisitActions visit={visit} />
            </Card>
            <VisitFacts visit={visit} />
            {visit.property.isAvailable && (
              <Button
                variant="neutral"
                icon="home-outline"
                label="View this home"
                onPress={() =>
                  navigation.navigate('ListingDetail', { propertyId: visit.property.id })
                }
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
