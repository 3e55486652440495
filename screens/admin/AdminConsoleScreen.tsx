import { useState, type ReactNode } from 'react';
import { ConsoleHero } from '../../components/admin/ConsoleHero';
import { ConsoleMenu } from '../../components/admin/ConsoleMenu';
import { ConsoleQueues } from '../../components/admin/ConsoleQueues';
import { ListSkeleton, QueryView, Screen, ScrollContent } from '../../components/common';
import { useAdminSummary } from '../../hooks/useAdminConsole';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';
import { UrgentVisitAlert } from '../../components/visits/UrgentVisitAlert';

export function AdminConsoleScreen(): ReactNode {
  const [cityId, setCityId] = useState<string>();
  const summaryQuery = useAdminSummary(cityId);
  const refreshQueries = useRefreshPrivateQueries();

  return (
    <Screen>
      <ScrollContent
        hero={<ConsoleHero cityId={cityId} onCityChange={setCityId} />}
        onRefresh={refreshQueries}>
        <QueryView query={summaryQuery} skeleton={<ListSkeleton className="" />}>
          {(summary) => (
            <>
              {summary.urgentVisit && <UrgentVisitAlert visit={summary.urgentVisit} />}
              <ConsoleQueues cityId={cityId} summary={summary} />
              <ConsoleMenu cityId={cityId} summary={summary} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
