import type { ReactNode } from 'react';
import type { Visit } from '../../types/api';
import { Notice } from '../common';
import { TenantVisitActions } from './TenantVisitActions';
import { VisitCard } from './VisitCard';

interface TenantVisitCardProps {
  visit: Visit;
}

export function TenantVisitCard({ visit }: TenantVisitCardProps): ReactNode {
  return (
    <VisitCard visit={visit}>
      {visit.cancelReason !== null && <Notice message={visit.cancelReason} />}
      <TenantVisitActions visit={visit} />
    </VisitCard>
  );
}
