import type { ReactNode } from 'react';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import { usePayDue } from '../../hooks/usePayDue';
import type { NextStep } from '../../types/api';
import type { IconName } from '../../types/display';
import { getTargetRoute } from '../../utils/notificationTargets';
import { Button, IconTile, ListRow, RowGroup } from '../common';

const CATEGORY_ICONS: Record<NextStep['category'], IconName> = {
  payment: 'time-outline',
  document: 'create-outline',
  visit: 'calendar-clear-outline',
};

interface NextStepRowProps {
  step: NextStep;
}

function NextStepRow({ step }: NextStepRowProps): ReactNode {
  const openPrivateRoute = useOpenPrivateRoute();
  const { isOffline } = useConnectivity();
  const { payDue, payingId } = usePayDue();
  const { paymentId } = step;
  const openTarget = (): void => openPrivateRoute(getTargetRoute(step));

  return (
    <ListRow
      leading={
        <IconTile
          icon={CATEGORY_ICONS[step.category]}
          tone={step.isOverdue ? 'danger' : 'warning'}
        />
      }
      title={step.title}
      subtitle={isOffline && paymentId ? `${step.subtitle}\nReconnect to pay` : step.subtitle}
      onPress={openTarget}
      action={
        <Button
          size="small"
          variant={step.category === 'visit' ? 'tonal' : 'primary'}
          label={step.actionLabel}
          accessibilityLabel={`${step.actionLabel}: ${step.title}`}
          requiresConnection={paymentId !== null}
          isLoading={payingId !== null}
          onPress={paymentId ? () => void payDue(paymentId) : openTarget}
        />
      }
    />
  );
}

interface NextStepListProps {
  steps: NextStep[];
}

export function NextStepList({ steps }: NextStepListProps): ReactNode {
  return (
    <RowGroup>
      {steps.map((step) => (
        <NextStepRow key={`${step.kind}:${step.targetId}`} step={step} />
      ))}
    </RowGroup>
  );
}
