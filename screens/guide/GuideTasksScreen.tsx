import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  BackButton,
  EmptyView,
  HeroHeader,
  PagedList,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
} from '../../components/common';
import { GuideTaskCard } from '../../components/visits/GuideTaskCard';
import { VisitListSkeleton } from '../../components/visits/VisitListSkeleton';
import { VisitRow } from '../../components/visits/VisitRow';
import { useVisitList } from '../../hooks/useVisits';
import { getToday } from '../../services/serverClock';
import { formatDate } from '../../utils/dates';

export function GuideTasksScreen(): ReactNode {
  const [period, setPeriod] = useState<'today' | 'upcoming'>('today');
  const todayQuery = useVisitList({ role: 'guide', view: 'assigned_until_today' });
  const upcomingQuery = useVisitList({ role: 'guide', view: 'assigned_after_today' });
  const markedVisits = useVisitList({ role: 'guide', view: 'marked_today' }).data?.items ?? [];

  const todayCount = (todayQuery.data?.firstPage?.totalCount ?? 0) + markedVisits.length;
  const progress = todayCount > 0 ? ` · ${markedVisits.length} of ${todayCount} done` : '';
  const markedSection = markedVisits.length > 0 && (
    <View className="py-5">
      <Section title="Done today">
        <RowGroup>
          {markedVisits.map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </RowGroup>
      </Section>
    </View>
  );

  return (
    <Screen>
      <View className="pb-3">
        <HeroHeader skylineBottom={64}>
          <View className="flex-row items-center gap-3">
            <BackButton />
            <View className="flex-1">
              <AppText role="heading" variant="title" color="onBrand">
                Guide tasks
              </AppText>
              <AppText
                variant="label"
                color="onBrand">{`${formatDate(getToday(), 'EEE, d MMM')}${progress}`}</AppText>
            </View>
          </View>
          <SegmentedControl
            options={[
              { value: 'today', label: 'Today', count: todayCount },
              { value: 'upcoming', label: 'Upcoming' },
            ]}
            value={period}
            onChange={setPeriod}
          />
        </HeroHeader>
      </View>
      <PagedList
        key={period}
        query={period === 'today' ? todayQuery : upcomingQuery}
        skeleton={<VisitListSkeleton />}
        renderItem={(visit) => <GuideTaskCard visit={visit} />}
        footer={period === 'today' && markedSection}
        emptyView={
          period === 'today' && markedSection ? (
            <View className="grow px-gutter pb-6">
              <EmptyView
                illustration="success"
                title="All done for today"
                message="Your next visits are under Upcoming."
              />
              {markedSection}
            </View>
          ) : (
            <EmptyView
              illustration="noVisits"
              title={period === 'today' ? 'No visits today' : 'No upcoming visits'}
              message="We’ll notify you when a visit is assigned to you."
            />
          )
        }
      />
    </Screen>
  );
}
