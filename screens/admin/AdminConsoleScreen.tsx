import { useState, type ReactNode } from 'react';
import { ConsoleHero } from '../../components/admin/ConsoleHero';
import { ConsoleMenu } from '../../components/admin/ConsoleMenu';
import { ConsoleQueues } from '../../components/admin/ConsoleQueues';
import { ConsoleSkeleton } from '../../components/admin/ConsoleSkeleton';
import { NextToVerifySection } from '../../components/admin/NextToVerifySection';
import { SetupNotices } from '../../components/admin/SetupNotices';
import { QueryView, Screen, ScrollContent } from '../../components/common';
import { UrgentVisitAlert } from '../../components/visits/UrgentVisitAlert';
import { useAdminSummary } from '../../hooks/useAdminConsole';
import { useRefreshPrivateQueries } from '../../hooks/useRefreshPrivateQueries';

export function AdminConsoleScreen(): ReactNode {
  const [cityId, setCityId] = useState<string>();
  const summaryQuery = useAdminSummary(cityId);
  const refreshQueries = useRefreshPrivateQueries();

  return (
    <Screen>
      <ScrollContent
        hero={<ConsoleHero cityId={cityId} onCityChange={setCityId} />}
        onRefresh={refreshQueries}>
        <QueryView query={summaryQuery} skeleton={<ConsoleSkeleton />}>
          {(summary) => (
            <>
              {summary.urgentVisit && <UrgentVisitAlert visit={summary.urgentVisit} />}
              <SetupNotices summary={summary} />
              <ConsoleQueues cityId={cityId} summary={summary} />
              <NextToVerifySection cityId={cityId} />
              <ConsoleMenu cityId={cityId} summary={summary} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
