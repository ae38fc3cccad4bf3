import { isActiveStatus } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { JourneySortField } from '@/api-client/queries/journeys';
import { LiveList } from '@/components/common/live-list';
import { SectionHeading } from '@/components/common/section-heading';
import { AssignedJourneyRow } from '@/components/jobs/assigned-journey-row';
import { NoticeCard } from '@/components/jobs/notice-card';
import { StageAlerts } from '@/components/trip/stage-alerts';
import { useFormatter } from '@/context/formatter-context';
import { useAssignedJourneys, useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useChangeNotices, useNoticeAcknowledgement } from '@/hooks/jobs/use-change-notices';
import { translate } from '@/locales/translate';
import { buildAssignedRows, type AssignedRow } from '@/utils/assigned-rows';
import { sortJourneys } from '@/utils/job-sorting';

export function AssignedScreen({ sortField }: { sortField: JourneySortField }) {
  const navigation = useNavigation();
  const { calendar, formatDay, formatMoney } = useFormatter();
  const { data: journeys, error } = useAssignedJourneys();
  const schedule = useSchedule();
  const notices = useChangeNotices();
  const acknowledgement = useNoticeAcknowledgement();
  const openJourney = useCallback((journeyId: string) => navigation.navigate('Journey', { journeyId }), [navigation]);

  const rows = useMemo(
    () => journeys && buildAssignedRows(journeys, notices, sortField, calendar),
    [journeys, notices, sortField, calendar],
  );
  const hasActiveTrip = schedule.some((journey) => isActiveStatus(journey.status));
  const nextJourney = hasActiveTrip ? undefined : sortJourneys(schedule, 'pickup_time')[0];

  function renderRow({ item: row }: { item: AssignedRow }) {
    switch (row.type) {
      case 'notice':
        return <NoticeCard notice={row.notice} acknowledgement={acknowledgement} />;
      case 'active_heading':
        return <SectionHeading title={translate('jobs.assigned.inProgress')} />;
      case 'day': {
        const total = formatMoney(row.totalFareMinor, row.firstJourney.currency);
        const detail = translate('jobs.assigned.dayTotal', { count: row.journeyCount, total });
        return <SectionHeading title={formatDay(row.firstJourney.pickup_time)} detail={detail} />;
      }
      case 'journey':
        return (
          <AssignedJourneyRow
            journey={row.journey}
            schedule={schedule}
            notice={notices.find((notice) => notice.journey_id === row.journey.id)}
            isNextToStart={row.journey.id === nextJourney?.id}
            hasDayHeading={row.hasDayHeading}
            onPress={openJourney}
          />
        );
    }
  }

  return (
    <LiveList<AssignedRow>
      key={sortField}
      items={rows}
      hasFailed={error !== undefined}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<StageAlerts isListHeader />}
      renderItem={renderRow}
      emptyState={{
        icon: 'calendar-outline',
        title: translate('jobs.empty.assigned'),
        body: translate('jobs.empty.assignedHelp'),
      }}
    />
  );
}
