import { Fragment, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Visit } from '../../types/api';
import { Card, Touchable } from '../common';
import { VisitHeading } from './VisitHeading';
import { VisitPropertySummary } from './VisitPropertySummary';

interface VisitCardProps {
  visit: Visit;
  /** Defaults to the visit's day and time. */
  title?: string;
  /** The details and the actions of the viewer's role. */
  children: ReactNode;
}

export function VisitCard({ visit, title, children }: VisitCardProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Card size="large" testID="visit-card" className="gap-3 p-4">
      <Touchable
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        className="gap-3">
        <VisitHeading visit={visit} title={title} />
        <VisitPropertySummary property={visit.property} address={visit.location?.address} />
      </Touchable>
      {/* A list recycles this card for other visits, and an open dialog must not follow it. */}
      <Fragment key={visit.id}>{children}</Fragment>
    </Card>
  );
}
