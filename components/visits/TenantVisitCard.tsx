import type { ReactNode } from 'react';
import { Notice } from '../common';
import type { Visit } from '../../types/api';
import { VisitCard } from './VisitCard';
import { TenantVisitActions } from './TenantVisitActions';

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
