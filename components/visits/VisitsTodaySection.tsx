import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisitList } from '../../hooks/useVisits';
import {
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  RowGroupSkeleton,
  Section,
  TextLink,
} from '../common';
import { VisitRow } from './VisitRow';

const MAX_ROW_COUNT = 10;

/** The part of the owner's Overview that lists today's visits to all of their homes. */
export function VisitsTodaySection(): ReactNode {
  const navigation = useAppNavigation();
  const visitsQuery = useVisitList({ role: 'owner', view: 'today', limit: MAX_ROW_COUNT });

  return (
    <Section
      title="Visits today"
      trailing={
        <TextLink
          label="See all"
          accessibilityLabel="See all visits"
          onPress={() => navigation.navigate('OwnerVisits')}
        />
      }>
      <QueryView
        isSection
        query={visitsQuery}
        skeleton={<RowGroupSkeleton rowCount={1} className="" />}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.map((visit) => (
                <VisitRow key={visit.id} visit={visit} />
              ))}
            </RowGroup>
          ) : (
            <RowGroup>
              <ListRow
                leading={<IconTile icon="calendar-clear-outline" tone="muted" />}
                title="No visits today"
                subtitle="We’ll notify you when someone books one"
              />
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
