import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectivity } from '../../hooks/useConnectivity';
import type { Visit } from '../../types/api';
import { Button, Notice } from '../common';
import { CancelVisitButton } from './CancelVisitButton';
import { GuidePanel } from './GuidePanel';

interface TenantVisitActionsProps {
  visit: Visit;
}

function ChangeActions({ visit }: TenantVisitActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const { isOffline } = useConnectivity();

  if (!visit.canChange) {
    const advice = visit.guide ? ' Call your guide if you cannot make it.' : '';
    return <Notice message={`Changes close 2 hours before a visit.${advice}`} />;
  }

  return (
    <>
      <View className="flex-row gap-2">
        <CancelVisitButton visit={visit} />
        <Button
          requiresConnection
          variant="tonal"
          size="small"
          label="Reschedule"
          onPress={() =>
            navigation.navigate('VisitBooking', {
              propertyId: visit.property.id,
              visitId: visit.id,
            })
          }
          className="flex-1"
        />
      </View>
      {isOffline && <Notice message="Reconnect to change this visit." />}
    </>
  );
}

function FollowUpActions({ visit }: TenantVisitActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const propertyId = visit.property.id;
  if (!visit.canVisitAgain) return null;

  return (
    <View className="flex-row gap-2">
      <Button
        variant="tonal"
        size="small"
        label={visit.canBookProperty ? 'Visit again' : 'Book another visit'}
        onPress={() => navigation.navigate('VisitBooking', { propertyId })}
        className="flex-1"
      />
      {visit.canBookProperty && (
        <Button
          size="small"
          label="Book now"
          onPress={() => navigation.navigate('NewBooking', { propertyId })}
          className="flex-1"
        />
      )}
    </View>
  );
}

export function TenantVisitActions({ visit }: TenantVisitActionsProps): ReactNode {
  if (!visit.isActive) return <FollowUpActions visit={visit} />;

  return (
    <>
      <GuidePanel visit={visit} />
      <ChangeActions visit={visit} />
    </>
  );
}
